export function createDevDeviceAuthentication() {
  return null;
}
