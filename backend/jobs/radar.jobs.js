import { queryExpiredSuppressions, SUPPRESSION_FIELDS } from '../domain/queries/radar.js';
import { getAutomaticStatusFields, shouldAlertForRadarItem } from '../domain/radar.js';
import { alertCriticalItems } from '../services/radar.js';
import { checkDates, checkSlas } from '../services/radarChecks.js';

/** Clears each expired `field`, and sends the alerts that it held back. A monitor may never repeat them. */
async function endSuppressions({ store, transact, now }, field) {
  const query = queryExpiredSuppressions({ field, now });
  if ((await store.find(query, { select: [] })).length === 0) return;

  await transact(async (context) => {
    const criticalItems = [];
    for (const item of await context.store.find(query)) {
      const hasMuteEnded = item.status === 'muted' && item.mutedUntil <= now;
      const fields = { [field]: null, ...(hasMuteEnded && getAutomaticStatusFields('open', now)) };
      context.store.update(`radarItems/${item.id}`, fields);
      if (shouldAlertForRadarItem(item, { ...item, ...fields }, now)) criticalItems.push(item);
    }
    await alertCriticalItems(context, criticalItems);
  });
}

async function endExpiredSuppressions(scope) {
  for (const field of SUPPRESSION_FIELDS) await endSuppressions(scope, field);
}

export const radarJobs = { handlers: {}, sweepTasks: [checkSlas, checkDates, endExpiredSuppressions] };
