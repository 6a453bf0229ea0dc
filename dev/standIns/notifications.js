export function createDevNotifications() {
  return null;
}
