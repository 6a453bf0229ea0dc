import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createStore } from 'zustand/vanilla';
import { NotificationTray } from './NotificationTray';

const PERMISSION_STORAGE_KEY = 'rovedesk-dev/notificationPermission';

/** Draws notifications in the page, with the buttons that a phone shows and a browser does not. */
export function createDevNotifications() {
  const store = createStore(() => ({ notifications: [] }));

  async function dismiss(alertId) {
    store.setState(({ notifications }) => ({
      notifications: notifications.filter(({ alert }) => alert.id !== alertId),
    }));
  }

  function start(handleResponse) {
    const container = document.body.appendChild(document.createElement('div'));
    const props = { store, onResponse: handleResponse, onDismiss: dismiss };
    createRoot(container).render(createElement(NotificationTray, props));

    // `#launchAlert=JSON` stands for a tap on a notification that starts a closed app.
    const launchAlert = new URLSearchParams(window.location.hash.slice(1)).get('launchAlert');
    if (launchAlert) handleResponse({ alert: JSON.parse(launchAlert), action: 'open' });
  }

  return {
    start,
    getPermission: async () => localStorage.getItem(PERMISSION_STORAGE_KEY) ?? 'undetermined',
    requestPermission: async () => localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted'),
    present: async (notification) =>
      store.setState(({ notifications }) => ({ notifications: [notification, ...notifications] })),
    dismiss,
    dismissAll: async () => store.setState({ notifications: [] }),
    disableRemotePushes: async () => {},
    setBadgeCount: async () => {},
  };
}
