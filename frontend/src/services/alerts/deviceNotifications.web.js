/** The browser's notifications, which have no buttons. The permission is also `unsupported` here. */
export function createDeviceNotifications() {
  const notificationsByAlertId = new Map();
  let handleResponse = null;

  function start(responseHandler) {
    handleResponse = responseHandler;
  }

  async function getPermission() {
    if (!('Notification' in window)) return 'unsupported';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  }

  async function present({ alert }) {
    const notification = new Notification(alert.title, {
      body: alert.body,
      tag: alert.id,
      requireInteraction: alert.urgent,
    });
    notification.addEventListener('click', () => {
      window.focus();
      handleResponse({ alert, action: 'open' });
    });
    notification.addEventListener('close', () => notificationsByAlertId.delete(alert.id));
    notificationsByAlertId.set(alert.id, notification);
  }

  return {
    start,
    getPermission,
    requestPermission: () => Notification.requestPermission(),
    present,
    dismiss: async (alertId) => notificationsByAlertId.get(alertId)?.close(),
    dismissAll: async () => notificationsByAlertId.forEach((notification) => notification.close()),
    disableRemotePushes: async () => {}, // A browser shows only what passes through `present`.
    setBadgeCount: async (count) => navigator.setAppBadge?.(count),
  };
}
