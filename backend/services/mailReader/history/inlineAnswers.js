import { isChromatic, isRed } from '../markup/colors.js';
import { FOOTER_START, INLINE_ANSWER_NOTICE, SIGN_OFF } from './vocabulary.js';

const NAME_TAG = /[[(<](\p{L}[\p{L} .]{0,30})[\])>:]|(?:^|[?.] )(\p{L}{2,20}) ?(?::|>+) ?\S/gu;
const ARROW_ANSWER = /\? ?(?:[-=]{1,2}>|→|>>) ?\S/;
const WARNING_BANNER = /^\W*(?:caution|warning|external|achtung|attention)\b/i;

function getSenderNames(from) {
  const words =
    (from?.name ?? '')
      .toLowerCase()
      .split(',')
      .reverse()
      .join(' ')
      .match(/\p{L}+/gu) ?? [];
  return new Set(
    words.length > 1 ? [words[0], words.join(' '), words.map(([initial]) => initial).join('')] : words,
  );
}

function isSignatureStart({ text, runs }) {
  return text === '--' || SIGN_OFF.test(text) || FOOTER_START.test(text) || Boolean(runs[0]?.isSignature);
}

/** Tells whether the lines after a quote are only a signature or footer. */
export function isSignatureBlock(lines, from) {
  const firstLine = lines.find(({ text }) => text);
  if (!firstLine) return false;
  return (
    isSignatureStart(firstLine) ||
    /^[-_=—*]{2,}$/.test(firstLine.text) ||
    getSenderNames(from).has(firstLine.text.toLowerCase())
  );
}

function getStyleKey(run) {
  if (run.isHighlighted) return 'highlight';
  return isChromatic(run.color) ? run.color.hex : 'plain';
}

/**
 * Returns the runs of `messageLines` in the colours that seem to be answers: a colour that starts after
 * a question, or that is red, highlighted or used in `newLines`. Signatures are colourful and are skipped.
 */
export function findColoredAnswers(newLines, messageLines) {
  const getRuns = (lines) => lines.flatMap((line) => line.runs).filter((run) => !run.isDecorative);
  const signatureIndex = messageLines.findIndex((line, index) => index > 1 && isSignatureStart(line));
  const contentLines = messageLines
    .slice(0, signatureIndex < 0 ? undefined : signatureIndex)
    .filter(({ text }) => !WARNING_BANNER.test(text));
  const runs = getRuns(contentLines);
  if (runs.every((run) => getStyleKey(run) === 'plain')) return [];

  const isAnnounced = hasInlineAnswerNotice(newLines);
  const authorKeys = new Set(getRuns(newLines.slice(0, 1)).map(getStyleKey));
  const lineStartRuns = new Set(contentLines.map((line) => line.runs[0]));
  const answerKeys = new Set();
  runs.forEach((run, index) => {
    const key = getStyleKey(run);
    if (key === 'plain' || key === getStyleKey(runs[0]) || key === getStyleKey(runs[index - 1])) return;
    const promptEndings = lineStartRuns.has(run) ? '?？' : '?？.:!-–';
    const followsPrompt = promptEndings.includes(runs[index - 1].text.trimEnd().at(-1));
    const isSentence = /[.!]$/.test(run.text.trimEnd());
    if (
      isAnnounced ||
      followsPrompt ||
      isSentence ||
      isRed(run.color) ||
      run.isHighlighted ||
      authorKeys.has(key)
    ) {
      answerKeys.add(key);
    }
  });
  return runs.filter((run) => answerKeys.has(getStyleKey(run)));
}

export function hasInlineAnswerNotice(newLines) {
  // Adjacent lines are joined, because plain text wraps in the middle of a sentence.
  return newLines.some(({ text }, index) =>
    INLINE_ANSWER_NOTICE.test(`${text} ${newLines[index + 1]?.text ?? ''}`),
  );
}

/** Tells whether `messageLines` hold an answer tagged "[Dana]", "DW:" or with an arrow after a question. */
export function hasTaggedAnswer(messageLines, from) {
  const senderNames = getSenderNames(from);
  return messageLines.some(
    ({ text }) =>
      ARROW_ANSWER.test(text) ||
      [...text.matchAll(NAME_TAG)].some(([, bracketed, prefixed]) =>
        senderNames.has((bracketed ?? prefixed).toLowerCase()),
      ),
  );
}

/** Tells whether the sender signed below a message that `introText` attributes to someone else. */
export function hasAnswerBelow(messageLines, introText, from) {
  const senderNames = getSenderNames(from);
  const isOwnMessage = [from?.address, from?.name].some(
    (value) => value && introText.toLowerCase().includes(value.toLowerCase()),
  );
  return !isOwnMessage && messageLines.slice(1).some(({ text }) => senderNames.has(text.toLowerCase()));
}
