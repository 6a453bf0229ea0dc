export function createDevicePushStandIn() {
  return null;
}
