import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { useHasStartScreenOpened } from '../../hooks/useHasStartScreenOpened';
import { useIsOffline } from '../../hooks/useIsOffline';
import { alertResponseStore } from '../../services/alerts/alertDelivery';
import { registerDevice } from '../../services/alerts/deviceRegistration';
import { AlertReadMarker } from './AlertReadMarker';
import { useLocalNotifications } from './useLocalNotifications';
import { useNotificationPermission } from './useNotificationPermission';
import { useUnreadAlerts } from './useUnreadAlerts';

/** Registers at start and on every reconnect, which also retries a failure and follows a changed token. */
function useDeviceRegistration() {
  const session = useSession();
  const { push } = useServices();
  const { permission } = useNotificationPermission();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (push && permission === 'granted' && !isOffline) registerDevice(session, push).catch(console.warn);
  }, [session, push, permission, isOffline]);
}

/** Keeps the icon's badge right, and removes the notification of an alert read here or elsewhere. */
function useNotificationCleanup({ records }) {
  const { notifications } = useServices();
  const previousIds = useRef([]);

  useEffect(() => {
    const ids = records.map(({ id }) => id);
    const readIds = previousIds.current.filter((id) => !ids.includes(id));
    previousIds.current = ids;
    for (const id of readIds) notifications.dismiss(id).catch(console.warn);
    notifications.setBadgeCount(ids.length).catch(console.warn);
  }, [notifications, records]);
}

function useResponseOutcome() {
  const { t } = useTranslation();
  const { connection, liveQueries } = useSession();
  const toaster = useToaster();
  const { outcome } = useStore(alertResponseStore);
  const canNavigate = useHasStartScreenOpened();

  const showOutcome = useEffectEvent(({ alert, action, error }) => {
    const openAlert = () => router.navigate(alert.path);
    if (error) {
      toaster.showError(error);
    } else if (action === 'open') {
      // The push may be newer than anything that a dropped listener has delivered.
      if (connection.isOffline()) connection.reconnect();
      liveQueries.restartAll();
      openAlert();
    } else {
      toaster.show({
        message: t(`alerts.outcomes.${action}`),
        actions: [{ label: t('alerts.openTicket'), onPress: openAlert }],
      });
    }
  });

  useEffect(() => {
    if (!outcome || !canNavigate) return;
    alertResponseStore.setState({ outcome: null });
    showOutcome(outcome);
  }, [outcome, canNavigate]);
}

export function AlertEffects() {
  const pathname = usePathname();
  const unreadAlerts = useUnreadAlerts();
  useDeviceRegistration();
  useLocalNotifications(unreadAlerts);
  useNotificationCleanup(unreadAlerts);
  useResponseOutcome();
  return pathname !== '/alerts' && <AlertReadMarker path={pathname} />;
}
