export function ComposerEffects() {
  return null;
}
