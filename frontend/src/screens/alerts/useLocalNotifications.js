import { buildPushPayload, mayPushNow } from '@rovedesk/backend/domain/alerts.js';
import { useEffect, useRef } from 'react';
import { useServices } from '../../context/services';
import { useMember } from '../../hooks/useMember';
import { presentAlert } from '../../services/alerts/alertDelivery';

// An app that resumes or reconnects receives every missed alert in one snapshot.
const MAX_BATCH_NOTIFICATION_COUNT = 3;

/** With no PushService, raises notifications for the unread alerts that arrive while the app runs. */
export function useLocalNotifications({ records, isSynced }) {
  const { push, notifications } = useServices();
  const member = useMember();
  const baseline = useRef(null);

  useEffect(() => {
    if (push || !isSynced) return;
    // Reading an alert can bring an older one into the capped list, so ids alone do not tell what is new.
    baseline.current ??= { knownIds: new Set(), newestAt: records[0]?.createdAt ?? 0 };
    const { knownIds, newestAt } = baseline.current;
    const newAlerts = records.filter(({ id, createdAt }) => !knownIds.has(id) && createdAt > newestAt);
    for (const { id } of newAlerts) knownIds.add(id);

    const deliverableAlerts = newAlerts
      .filter((alert) => mayPushNow(member, alert, Date.now()))
      .sort((left, right) => Number(right.urgent) - Number(left.urgent) || right.createdAt - left.createdAt);
    for (const alert of deliverableAlerts.slice(0, MAX_BATCH_NOTIFICATION_COUNT)) {
      presentAlert(notifications, buildPushPayload(member.id, alert)).catch(console.warn);
    }
  }, [push, notifications, member, records, isSynced]);
}
