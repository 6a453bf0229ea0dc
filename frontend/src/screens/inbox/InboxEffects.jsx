export function InboxEffects() {
  return null;
}
