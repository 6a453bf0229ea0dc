import { getAlertReadPatches } from '../domain/alerts.js';
import { queryUnreadAlerts } from '../domain/queries/alerts.js';
import { enqueueJob } from './jobQueue.js';

/** Marks one page of a member's alerts as read, and leaves any further pages to a job. */
export async function markAlertsRead({ store, now }, { memberId, createdUntil }) {
  const query = queryUnreadAlerts({ memberId, createdUntil });
  const alertIds = (await store.find(query)).map((alert) => alert.id);
  store.applyPatches(getAlertReadPatches(memberId, alertIds, now));
  if (alertIds.length === query.limit) enqueueJob(store, 'alert.markRead', { memberId, createdUntil });
}
