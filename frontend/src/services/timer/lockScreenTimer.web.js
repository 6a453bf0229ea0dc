/** A browser has no lock screen. The timer bar shows the running timer there. */
export function createLockScreenTimer() {
  return { show: async () => {}, hide: async () => {}, setStopHandler: () => {} };
}
