import { buildPushPayload, mayPushNow } from '@rovedesk/backend/domain/alerts.js';
import { useEffect, useRef } from 'react';
import { useServices } from '../../context/services';
import { useMember } from '../../hooks/useMember';
import { presentAlert } from '../../services/alerts/alertDelivery';

/** With no PushService, raises a notification for each unread alert that arrives while the app runs. */
export function useLocalNotifications({ records, isSynced }) {
  const { push, notifications } = useServices();
  const member = useMember();
  const baseline = useRef(null);

  useEffect(() => {
    if (push || !isSynced) return;
    // Reading an alert can bring an older one into the capped list, so ids alone do not tell what is new.
    baseline.current ??= {
      knownIds: new Set(records.map(({ id }) => id)),
      newestAt: records[0]?.createdAt ?? 0,
    };
    const { knownIds, newestAt } = baseline.current;
    for (const alert of records.filter(({ id, createdAt }) => !knownIds.has(id) && createdAt > newestAt)) {
      knownIds.add(alert.id);
      if (mayPushNow(member, alert, Date.now()))
        presentAlert(notifications, buildPushPayload(member.id, alert)).catch(console.warn);
    }
  }, [push, notifications, member, records, isSynced]);
}
