import { ATTRIBUTION_VERB, DATE_OPENERS } from './vocabulary.js';

const MAX_WRAPPED_LINE_COUNT = 4;
const MAX_ATTRIBUTION_LENGTH = 320;
const ADDRESS = /[\w.+-]@[\w-]+\.\w/;
const BRACKETED_ADDRESS = /[<(] ?(?:mailto:)?[\w.+=-]+@[\w-]+\.\w/;
const YEAR = /(?<!\d)(?:19|20)\d\d(?!\d)/;
const DATE = new RegExp(`${YEAR.source}|\\d[./-]\\d{1,2}[./-]\\d\\d|\\d:\\d\\d`);
// Clients write a date with a time or with commas, unlike the author's "At 10:32 the console wrote:".
const CLIENT_DATE = /\d\d\D{1,12}\d{1,2}[:.h]\d\d|\d.*[,，]|[,，].*\d{4}/;
const OPENER_AND_DAY = `${DATE_OPENERS} ?(?:[\\p{L}-]+[.,]{0,2} ){0,3}`;
const WEEKDAY = '(?:[\\p{L}-]+\\.?, |\\p{Ll}{2,4}\\.? )(?:\\p{L}+ )?';
const DATE_START = new RegExp(`^[- ]*(?:${OPENER_AND_DAY}|${WEEKDAY})?\\d`, 'u');
// New words and the attribution on one line: "Room 4. On 5 Jan ..."
const EMBEDDED_DATE_START = new RegExp(`[^- ][- ]*${DATE_OPENERS} (?:[\\p{L}-]+[.,]{0,2} ){0,3}\\d`, 'u');
const AUTHOR_START = /^(?:[^\s.!?,]+ ){0,5}[<(]?[\w.+-]+@/;
// "Sam Ortiz wrote:" in a client's own form, as opposed to the author's "The vendor wrote:".
const BARE_NAME = /^(?:\p{Lu}\S* ){2,4}\p{Ll}[\p{Ll} ]{3,10}:$/u;
const DASHED_LINE = /^-{3,}[^-].*--$/;
// A mailbox with a display name, which a log line that ends in an address lacks.
const FINAL_MAILBOX = /(?:\p{Lu}[^\s\p{Lu}]*|"|@[\w.-]+) < ?[\w.+-]+@[\w.-]+ ?> ?[:：]?$/u;
const FINAL_COLON = /[:：]$/;

function classifyText(text) {
  if (text.length > MAX_ATTRIBUTION_LENGTH) return null;
  const hasAddress = ADDRESS.test(text);
  const hasColon = FINAL_COLON.test(text);
  const isDashed = DASHED_LINE.test(text);
  if (!hasAddress && !hasColon && !isDashed) return null;

  const hasVerb = ATTRIBUTION_VERB.test(text) || (hasAddress && hasColon && text.startsWith('Quoting '));
  const hasDate = DATE.test(text);
  const endsWithMailbox = FINAL_MAILBOX.test(text);
  // In a language whose verb is unknown, a year and a bracketed address still identify the line.
  const hasMailbox = BRACKETED_ADDRESS.test(text);
  if (!hasVerb && !(hasMailbox && YEAR.test(text) && (hasColon || endsWithMailbox))) return null;

  const hasEmbeddedStart = EMBEDDED_DATE_START.test(text);
  const startsWithDate = hasDate && DATE_START.test(text) && !hasEmbeddedStart;
  const startsWithAuthor = (AUTHOR_START.test(text) || isDashed) && !hasEmbeddedStart;
  const isFoldable = (hasVerb || endsWithMailbox) && (startsWithDate || startsWithAuthor);
  return {
    hasVerb,
    startsWithDate,
    isFoldable,
    hasEmbeddedStart,
    hasDetails:
      hasMailbox ||
      (hasAddress && (startsWithDate || /^\S+@/.test(text))) ||
      isDashed ||
      (hasDate && CLIENT_DATE.test(text)),
    isBareName: BARE_NAME.test(text),
    isConclusive: isFoldable && hasDate && hasAddress && (hasVerb || hasColon),
  };
}

/** Returns `text` joined with `line`, or null when `line` cannot be its wrapped continuation. */
function joinContinuation(text, firstLine, line) {
  if (!line || line.followsBlank || !(DATE_START.test(text) || AUTHOR_START.test(text))) return null;
  // A wrap before the closing bracket of an address looks like a quote mark.
  if (line.isQuoted && /<[^<>]*@[^<>]*$/.test(text)) return `${text}> ${line.text}`;
  if (line.isQuoted !== firstLine.isQuoted || classifyText(line.text)?.startsWithDate) return null;
  return `${text} ${line.text}`;
}

/**
 * Matches an attribution ("On DATE, AUTHOR wrote:") that starts at `lines[startIndex]` and may be wrapped.
 * Returns null or a match that ends before `endIndex`. `isFoldable` is false when its line may also hold
 * new words. `isConclusive` means that history follows even without quote marks.
 */
export function matchAttribution(lines, startIndex) {
  let { text } = lines[startIndex];
  let match = null;
  for (
    let endIndex = startIndex + 1;
    text && endIndex <= startIndex + MAX_WRAPPED_LINE_COUNT;
    endIndex += 1
  ) {
    const classification = classifyText(text);
    if (classification) match = { ...classification, endIndex };
    if (classification?.hasVerb || /[:：!?]$|\p{L}{4}\.$/u.test(text.slice(-5))) break;
    text = joinContinuation(text, lines[startIndex], lines[endIndex]);
  }
  return match;
}
