export function createDevLockScreenTimer() {
  return null;
}
