// The browser's implementation. iOS and Android each have their own file.

/** True when reading the clipboard would not open a permission prompt. */
export async function canReadClipboard() {
  return (await navigator.permissions.query({ name: 'clipboard-read' })).state === 'granted';
}

/** Returns no cancel function: a hidden tab keeps its timers, so it needs nothing more. */
export function scheduleBackgroundClear() {
  return null;
}
