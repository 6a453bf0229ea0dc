import { isRed } from './colors.js';

/**
 * Returns the text tokens to wrap in `<mark>`. Text colours are dropped because they may be unreadable in
 * the app's theme, so the mark preserves the ones that carry meaning: highlights, red among other text,
 * and `answerRuns`.
 */
export function findMarkedRuns(lines, answerRuns) {
  const runs = lines.flatMap((line) => line.runs).filter((run) => !run.isDecorative && !run.isSignature);
  const isAllRed = runs.every((run) => isRed(run.color));
  const emphasizedRuns = runs.filter((run) => run.isHighlighted || (!isAllRed && isRed(run.color)));
  return new Set([...emphasizedRuns, ...answerRuns].filter((run) => !run.background));
}
