export function createDeviceAuthentication() {
  return null;
}
