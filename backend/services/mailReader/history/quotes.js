import { matchAttribution } from './attribution.js';
import { matchHeaderBlock } from './headerBlock.js';
import { FORWARD_SEPARATOR, REPLY_SEPARATOR } from './vocabulary.js';

// A phrase that ends in a colon, which an emoji code such as ":tada:" is not.
const LEAD_IN = /(?<!:[\w+-]{1,30})[:：]$/;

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
  if (LEAD_IN.test(previousLine?.text ?? '')) return true;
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
  if (!isMarked && !block && !isSeparator && !intro?.isConclusive) return null;

  // "The vendor wrote:" is the author's own sentence, unless a client's markup follows a bare name.
  const isAttributed =
    intro?.hasDetails || (intro && lines[contentIndex]?.isInBlockquote && intro.isBareName);
  return {
    isHistory: Boolean(block || isSeparator || isAttributed) && !LEAD_IN.test(lines[index - 1]?.text ?? ''),
    isMarked,
    newTextEndIndex: intro?.hasEmbeddedStart ? contentIndex : index,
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
export function findLastQuote(lines, headers) {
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
        hasSeenHistory && quote.isMarked && line.isInBlockquote && !LEAD_IN.test(lines[index - 1].text);
      lastQuote = quote.isHistory || isRemainder ? quote : null;
      hasSeenHistory ||= quote.isHistory;
    }
    index = quote?.endIndex ?? index + 1;
  }
  return lastQuote;
}

/** Returns the lines of the newest message in `quote`. Inline answers in older ones are not new. */
export function getNewestMessageLines(lines, { contentIndex, endIndex }) {
  const olderMessageIndex = findIndexFrom(
    lines,
    contentIndex,
    (_line, index) =>
      index === endIndex || matchHeaderBlock(lines, index) || matchAttribution(lines, index)?.startsWithDate,
  );
  return lines.slice(contentIndex, olderMessageIndex);
}
