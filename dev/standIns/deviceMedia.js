export function createDeviceMediaStandIn() {
  return null;
}
