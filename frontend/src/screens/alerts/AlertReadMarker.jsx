import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../../context/session';
import { markAlertsRead } from '../../services/alerts/alertActions';
import { useUnreadAlerts } from './useUnreadAlerts';

/** Marks the alerts that point at `path` as read when it opens, and again once the server's list has loaded. */
export function AlertReadMarker({ path }) {
  const session = useSession();
  const { records, isSynced } = useUnreadAlerts();

  const markPathRead = useEffectEvent(() => {
    const alerts = records.filter((alert) => alert.path === path);
    if (alerts.length > 0) markAlertsRead(session, alerts);
  });

  useEffect(() => markPathRead(), [path, isSynced]);
  return null;
}
