import { RULE_LINE } from './headerBlock.js';
import {
  findStyledAnswers,
  hasAnswerBelow,
  hasDetachedQuote,
  hasInlineAnswerNotice,
  hasTaggedAnswer,
} from './inlineAnswers.js';
import { findLastQuote, getNewestMessageLines } from './quotes.js';
import { isSignatureBlock, removeSignature } from './signature.js';
import { FORWARD_SUBJECT, REPLY_SUBJECT } from './vocabulary.js';

const NO_HISTORY = { range: null, answerRuns: [] };
const MAIL_DOMAIN = /@(?:[\w-]+\.)*([\w-]+\.[\w-]+)/;
const GREETING = /^(?:\S+ ){0,2}\S+,$/;

/** Tells whether a threaded reply quotes someone who is not on it. The ticket has not seen that text. */
function isFromThirdParty(author, { inReplyTo, from, to, cc }) {
  const getDomain = (text = '') => MAIL_DOMAIN.exec(text.slice(0, 320).toLowerCase())?.[1];
  const authorDomain = getDomain(author);
  if (!authorDomain || inReplyTo.length === 0 || to.length === 0) return false;
  if (from && author.toLowerCase().includes(from.address)) return false;
  return ![...to, ...cc].some((mailbox) => getDomain(mailbox?.address) === authorDomain);
}

function isReply({ subject, inReplyTo, references }, lines) {
  // "VS:" is a reply in Finnish, but a forward in Danish and Norwegian, whose From label is "Fra".
  if (/^vs:/i.test(subject) && lines.some(({ text }) => text.startsWith('Fra:'))) return false;
  if (FORWARD_SUBJECT.test(subject)) return false;
  return REPLY_SUBJECT.test(subject) || inReplyTo.length > 0 || references.length > 0;
}

/** With only a greeting and a signature above it, the quote holds whatever the author has to say. */
function hasOwnContent(newLines) {
  return removeSignature(newLines).some(({ text }, index) => index > 0 || !GREETING.test(text));
}

/** Oversized text is one token that keeps its line feeds, so its lines cannot be classified. */
function hasUnsplitText(lines) {
  return lines.some(({ runs }) => runs.some(({ text }) => text.includes('\n')));
}

/**
 * Finds the trailing history of a reply. Returns `range`, the `{ startIndex, endIndex }` of the lines to
 * fold, or null when any of them may be new; and `answerRuns`, the inline answers marked only by style.
 */
export function findHistory(lines, headers) {
  if (!isReply(headers, lines) || hasUnsplitText(lines)) return NO_HISTORY;
  const quote = findLastQuote(lines, headers);
  if (!quote) return NO_HISTORY;

  const { from } = headers;
  const { startIndex, endIndex, newTextEndIndex, author, isMarked } = quote;
  const newLines = lines
    .slice(0, newTextEndIndex)
    .filter(({ isQuoted, text }) => !isQuoted && !RULE_LINE.test(text));
  const messageLines = getNewestMessageLines(lines, quote);
  const answerRuns = findStyledAnswers(newLines, messageLines);
  const isTrailing = endIndex === lines.length || isSignatureBlock(lines.slice(endIndex), from);
  const mayHideNewText =
    !hasOwnContent(newLines) ||
    isFromThirdParty(author, headers) ||
    answerRuns.length > 0 ||
    hasInlineAnswerNotice(newLines) ||
    hasTaggedAnswer(messageLines, from) ||
    (isMarked ? hasDetachedQuote(messageLines) : hasAnswerBelow(messageLines, author, from));

  return { range: isTrailing && !mayHideNewText ? { startIndex, endIndex } : null, answerRuns };
}
