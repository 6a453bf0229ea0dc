export function PrefsEffects() {
  return null;
}
