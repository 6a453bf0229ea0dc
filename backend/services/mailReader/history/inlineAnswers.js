import { isChromatic, isRed } from '../markup/colors.js';
import { getSenderNames, removeSignature } from './signature.js';
import { INLINE_ANSWER_NOTICE } from './vocabulary.js';

const NAME_TAG = /[[(<](\p{L}[\p{L} .]{0,30})[\])>:]|(?:^|[?.] )(\p{L}{2,20}) ?(?::|>+) ?\S/gu;
const ARROW_ANSWER = /(?:^|\? ?)(?:[-=]{1,2}>|→) ?\S|\? ?>> ?\S/;
const SHORT_ANSWER = /\? (?:[-–] \S|\*\S|(?:[Yy]es|[Nn]o|Ja|Nein|Oui|Non)\b|\p{Lu}{2}[\p{Lu}\d ,.!'-]*$)/u;
const WARNING_BANNER = /^\W*(?:caution|warning|external|achtung|attention)\b/i;

const getRuns = (lines) => lines.flatMap((line) => line.runs).filter((run) => !run.isDecorative);
const endsWithAny = (run, characters) => characters.includes(run.text.trimEnd().at(-1));

function getColorKey(run) {
  if (run.isHighlighted) return 'highlight';
  return isChromatic(run.color) ? run.color.hex : 'plain';
}

/** Returns the runs of `line` that change colour or weight directly after a question. */
function findRestyledRuns(line) {
  return getRuns([line]).filter((run, index, runs) => {
    const previousRun = runs[index - 1];
    if (!previousRun || !endsWithAny(previousRun, '?？')) return false;
    return getColorKey(run) !== getColorKey(previousRun) || (run.isEmphasized && !previousRun.isEmphasized);
  });
}

/**
 * Returns the runs of the quoted `messageLines` whose style suggests an answer. A second colour does when
 * it is announced, red, the author's own, or starts an answer-like run. Signatures are skipped.
 */
export function findStyledAnswers(newLines, messageLines) {
  const contentLines = removeSignature(messageLines).filter(({ text }) => !WARNING_BANNER.test(text));
  const runs = getRuns(contentLines);
  const isAnnounced = hasInlineAnswerNotice(newLines);
  const authorKeys = new Set(['highlight', ...getRuns(newLines.slice(0, 1)).map(getColorKey)]);
  const lineStartRuns = new Set(contentLines.map((line) => line.runs[0]));

  const answerStartRuns = runs.filter((run, index) => {
    const key = getColorKey(run);
    if (key === 'plain' || key === getColorKey(runs[0]) || key === getColorKey(runs[index - 1])) return false;
    const followsPrompt = endsWithAny(runs[index - 1], lineStartRuns.has(run) ? '?？' : '?？.:!-–');
    return isAnnounced || followsPrompt || endsWithAny(run, '.!') || isRed(run.color) || authorKeys.has(key);
  });
  const answerKeys = new Set(answerStartRuns.map(getColorKey));
  return runs
    .filter((run) => answerKeys.has(getColorKey(run)))
    .concat(contentLines.flatMap(findRestyledRuns));
}

export function hasInlineAnswerNotice(newLines) {
  // Adjacent lines are joined, because plain text wraps in the middle of a sentence.
  return newLines.some(({ text }, index) =>
    INLINE_ANSWER_NOTICE.test(`${text} ${newLines[index + 1]?.text ?? ''}`),
  );
}

/** Tells whether `messageLines` hold an answer tagged "[Dana]", "DW:" or "-->", or appended to a question. */
export function hasTaggedAnswer(messageLines, from) {
  const senderNames = getSenderNames(from);
  const isSenderTag = ([, bracketed, prefixed]) => senderNames.has((bracketed ?? prefixed).toLowerCase());
  return messageLines.some(
    ({ text }) =>
      ARROW_ANSWER.test(text) || SHORT_ANSWER.test(text) || [...text.matchAll(NAME_TAG)].some(isSenderTag),
  );
}

/** Tells whether the sender signed below a quoted message whose `author` is someone else. */
export function hasAnswerBelow(messageLines, author, from) {
  const senderNames = getSenderNames(from);
  const isOwnMessage = [from?.address, from?.name].some(
    (value) => value && author.toLowerCase().includes(value.toLowerCase()),
  );
  return !isOwnMessage && messageLines.slice(1).some(({ text }) => senderNames.has(text.toLowerCase()));
}

/** Tells whether one blank line splits the ">" lines in two. The second part may be a shell transcript. */
export function hasDetachedQuote(messageLines) {
  return (
    messageLines.slice(2).filter((line) => line.isQuoted && !line.isInBlockquote && line.followsBlank)
      .length === 1
  );
}
