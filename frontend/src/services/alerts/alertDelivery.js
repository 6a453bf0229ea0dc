import { ALERT_TYPES, getAlertCategory } from '@rovedesk/backend/domain/alerts.js';
import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { addSignOutHandler, waitForSession } from '../authState';
import { markAlertsRead, submitAlertAction } from './alertActions';
import { startRemovalDelivery, unregisterDevice } from './deviceRegistration';

/** `outcome` is the last `{ alert, action, error }` that the app has yet to show. */
export const alertResponseStore = createStore(() => ({ outcome: null }));

export function getAlertTypeLabel(type) {
  return t(type in ALERT_TYPES ? `alerts.types.${type}` : 'common.appName');
}

function waitForProfile({ recordCache, memberId }) {
  const isLoaded = () => [`members/${memberId}`, WORKSPACE_PATH].every((path) => recordCache.getRecord(path));
  if (isLoaded()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = recordCache.store.subscribe(() => {
      if (!isLoaded()) return;
      unsubscribe();
      resolve();
    });
  });
}

// A former member's pushes can arrive until the server learns of their sign-out.
async function getRecipientSession(alert) {
  const session = await waitForSession();
  if (!session || session.memberId !== alert.memberId) return null;
  await waitForProfile(session);
  return session;
}

/** Shows the push payload `alert` as a notification, if its recipient is the signed-in member. */
export async function presentAlert(notifications, alert) {
  const session = await getRecipientSession(alert);
  if (!session || (await notifications.getPermission()) !== 'granted') return;
  const member = session.recordCache.getRecord(`members/${session.memberId}`);
  await notifications.present({
    alert,
    category: getAlertCategory(member, alert),
    subtitle: getAlertTypeLabel(alert.type),
  });
}

async function handleResponse(notifications, response) {
  const { alert, action } = response;
  const session = await getRecipientSession(alert);
  if (!session) return;
  try {
    const isQueued = action !== 'open' && (await submitAlertAction(session, response));
    alertResponseStore.setState({ outcome: { alert, action: isQueued ? action : 'open', error: null } });
    // A test alert has no record.
    if (alert.type in ALERT_TYPES) await markAlertsRead(session, [alert]);
  } catch (error) {
    alertResponseStore.setState({ outcome: { alert, action, error } });
  }
  await notifications.dismiss(alert.id);
  // A background task ends when this function returns.
  await session.outbox.drain();
}

/** Connects pushes and notification responses to the session. Android runs it with no screen mounted. */
export function startAlertDelivery({ firebase, push, notifications }) {
  notifications.start((response) => handleResponse(notifications, response));
  push?.onReceive((alert) => presentAlert(notifications, alert));
  startRemovalDelivery(firebase);
  addSignOutHandler(async (session) => {
    alertResponseStore.setState({ outcome: null });
    await Promise.all([
      unregisterDevice(session),
      notifications.disableRemotePushes(),
      notifications.dismissAll(),
      notifications.setBadgeCount(0),
    ]);
  });
}
