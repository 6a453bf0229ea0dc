export function createLockScreenTimer() {
  return null;
}
