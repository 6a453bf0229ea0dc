import { matchAttribution } from './attribution.js';
import { matchHeaderBlock, RULE_LINE } from './headerBlock.js';
import {
  findColoredAnswers,
  hasAnswerBelow,
  hasInlineAnswerNotice,
  hasTaggedAnswer,
  isSignatureBlock,
} from './inlineAnswers.js';
import { FORWARD_SEPARATOR, FORWARD_SUBJECT, REPLY_SEPARATOR, REPLY_SUBJECT } from './vocabulary.js';

const NO_HISTORY = { range: null, answerRuns: [] };
const ENDS_WITH_COLON = /[:：]$/;

function findIndexFrom(lines, startIndex, predicate) {
  let index = startIndex;
  while (index < lines.length && !predicate(lines[index], index)) index += 1;
  return index;
}

function haveCommonWord(firstSubject, secondSubject) {
  const getWords = (subject) =>
    subject
      .slice(0, 300)
      .toLowerCase()
      .match(/[\p{L}\d]{3,}/gu) ?? [];
  const words = new Set(getWords(firstSubject));
  return words.size === 0 || getWords(secondSubject).some((word) => words.has(word));
}

/** A header block is pasted when the author leads into it, or when it is not about the mail replied to. */
function isPastedBlock({ fields, hasSeparator }, previousLine, headers) {
  if (ENDS_WITH_COLON.test(previousLine?.text ?? '')) return true;
  return (
    !hasSeparator && headers.inReplyTo.length > 0 && !haveCommonWord(fields.subject ?? '', headers.subject)
  );
}

/**
 * Matches a quote at `lines[index]`. It spans `startIndex` to `endIndex`, and the quoted message starts at
 * `contentIndex`. A quote without quote marks has no visible end, so it runs to the last line.
 */
function matchQuote(lines, index, headers) {
  const block = matchHeaderBlock(lines, index);
  const intro = block ?? matchAttribution(lines, index);
  const line = lines[index];
  if (block && isPastedBlock(block, lines[index - 1], headers)) {
    return { isHistory: false, endIndex: findIndexFrom(lines, block.endIndex, ({ isQuoted }) => !isQuoted) };
  }
  const isSeparator = REPLY_SEPARATOR.test(line.text);
  if (!intro && !line.isQuoted && !isSeparator) return null;

  const contentIndex = intro?.endIndex ?? (isSeparator ? index + 1 : index);
  const usesPipes = intro?.startsWithDate && lines[contentIndex]?.text.startsWith('|');
  const hasQuoteMark = ({ isQuoted, text }) => isQuoted || (usesPipes && text.startsWith('|'));
  const markedEndIndex = findIndexFrom(lines, contentIndex, (candidate) => !hasQuoteMark(candidate));
  const isMarked = line.isQuoted || markedEndIndex > contentIndex;
  if (!isMarked && !block && !intro?.isConclusive) return null;

  // "The vendor wrote:" is the author's own sentence, unless a client's markup follows a bare name.
  const isAttributed =
    intro?.hasDetails || (intro && lines[contentIndex]?.isInBlockquote && intro.isBareName);
  return {
    isHistory:
      Boolean(block || isSeparator || isAttributed) && !ENDS_WITH_COLON.test(lines[index - 1]?.text ?? ''),
    isMarked,
    introIndex: index,
    author:
      block?.fields.from ??
      lines
        .slice(index, contentIndex)
        .map(({ text }) => text)
        .join(' '),
    startIndex: intro?.isFoldable === false && !line.isQuoted ? contentIndex : index,
    contentIndex,
    endIndex: isMarked ? markedEndIndex : lines.length,
  };
}

/** Returns the last quote in `lines` if it is history, or null. */
function findLastQuote(lines, headers) {
  let lastQuote = null;
  let hasSeenHistory = false;
  let index = 0;
  while (index < lines.length) {
    const line = lines[index];
    // Forwarded text is new to the ticket.
    if (FORWARD_SEPARATOR.test(line.text)) return null;
    const quote = line.text ? matchQuote(lines, index, headers) : null;
    if (quote) {
      // A client splits its blockquote around inline answers. A ">" line may be a shell prompt instead.
      const isRemainder =
        hasSeenHistory &&
        quote.isMarked &&
        line.isInBlockquote &&
        !ENDS_WITH_COLON.test(lines[index - 1].text);
      lastQuote = quote.isHistory || isRemainder ? quote : null;
      hasSeenHistory ||= quote.isHistory;
    }
    index = quote?.endIndex ?? index + 1;
  }
  return lastQuote;
}

/** Returns the lines of the newest message in `quote`. Inline answers in older ones are not new. */
function getNewestMessageLines(lines, { contentIndex, endIndex }) {
  const olderMessageIndex = findIndexFrom(
    lines,
    contentIndex,
    (_line, index) =>
      index === endIndex || matchHeaderBlock(lines, index) || matchAttribution(lines, index)?.startsWithDate,
  );
  return lines.slice(contentIndex, olderMessageIndex);
}

function isReply({ subject, inReplyTo, references }) {
  if (FORWARD_SUBJECT.test(subject)) return false;
  return REPLY_SUBJECT.test(subject) || inReplyTo.length > 0 || references.length > 0;
}

/**
 * Finds the trailing history of a reply. Returns `range`, the `{ startIndex, endIndex }` of the lines to
 * fold, or null when any of them may be new; and `answerRuns`, the inline answers marked only by colour.
 */
export function findHistory(lines, headers) {
  const quote = isReply(headers) ? findLastQuote(lines, headers) : null;
  if (!quote || quote.startIndex === quote.endIndex) return NO_HISTORY;

  const { from } = headers;
  const newLines = lines
    .slice(0, quote.introIndex)
    .filter(({ isQuoted, text }) => !isQuoted && !RULE_LINE.test(text));
  const messageLines = getNewestMessageLines(lines, quote);
  const trailingLines = lines.slice(quote.endIndex);
  const answerRuns = findColoredAnswers(newLines, messageLines);
  const isOnlyGreeting = newLines.length === 1 && newLines[0].text.endsWith(',');
  const mayHideNewText =
    newLines.length === 0 ||
    isOnlyGreeting ||
    answerRuns.length > 0 ||
    hasInlineAnswerNotice(newLines) ||
    hasTaggedAnswer(messageLines, from) ||
    (!quote.isMarked && hasAnswerBelow(messageLines, quote.author, from));
  const isTrailing = trailingLines.length === 0 || isSignatureBlock(trailingLines, from);

  const { startIndex, endIndex } = quote;
  return { range: isTrailing && !mayHideNewText ? { startIndex, endIndex } : null, answerRuns };
}
