export function createDeviceNotifications() {
  return null;
}
