import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useServices } from '../../context/services';
import { addForegroundListener } from '../../services/foregroundListener';

const permissionStore = createStore(() => ({ permission: null }));

async function refreshPermission(notifications) {
  permissionStore.setState({ permission: await notifications.getPermission() });
}

/** `permission` is `null` until it has been read, and is read again on return from the system settings. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const { permission } = useStore(permissionStore);

  useEffect(() => {
    refreshPermission(notifications);
    return addForegroundListener(() => refreshPermission(notifications));
  }, [notifications]);

  async function requestPermission() {
    await notifications.requestPermission();
    await refreshPermission(notifications);
  }

  return { permission, requestPermission };
}
