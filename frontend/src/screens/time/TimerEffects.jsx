export function TimerEffects() {
  return null;
}
