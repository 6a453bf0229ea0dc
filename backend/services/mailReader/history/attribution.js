import { ATTRIBUTION_VERB, DATE_OPENERS } from './vocabulary.js';

const MAX_WRAPPED_LINE_COUNT = 3;
const MAX_ATTRIBUTION_LENGTH = 320;
const ADDRESS = /[\w.+-]@[\w-]+\.\w/;
const DATE = /(?<!\d)(?:19|20)\d\d(?!\d)|\d[./-]\d{1,2}[./-]\d\d|\d:\d\d/;
const DATE_START = new RegExp(
  `^[- ]*(?:${DATE_OPENERS} ?(?:[\\p{L}-]+[.,]{0,2} ){0,3}|(?:[\\p{L}-]+\\.?, |\\p{Ll}{2,4}\\.? )(?:\\p{L}+ )?)?\\d`,
  'u',
);
// New words and the attribution on one line: "Yes please. On 5 Jan ..."
const EMBEDDED_DATE_START = new RegExp(`[^- ][- ]*${DATE_OPENERS} (?:[\\p{L}-]+[.,]{0,2} ){0,3}\\d`, 'u');
const AUTHOR_START = /^(?:[^\s.!?,]+ ){0,5}[<(]?[\w.+-]+@/;
const ENDS_WITH_MAILBOX = /@[\w.-]+ ?(?:>+ ?[:：]?|\)?[:：])$/;
const BARE_NAME = /^(?:\p{Lu}\S* ){2,4}\p{Ll}[\p{Ll} ]{3,10}:$/u;
const SENDER_CLAUSE = /\d (?:from|от) .*>:$/;

function classifyText(text) {
  if (text.length > MAX_ATTRIBUTION_LENGTH) return null;
  const hasAddress = ADDRESS.test(text);
  const hasColon = /[:：]$/.test(text);
  if (!hasAddress && !hasColon) return null;

  const hasVerb = ATTRIBUTION_VERB.test(text);
  const hasDate = DATE.test(text);
  if (
    !hasVerb &&
    !(hasAddress && ((hasDate && (hasColon || ENDS_WITH_MAILBOX.test(text))) || text.startsWith('Quoting ')))
  )
    return null;

  const startsWithDate = hasDate && DATE_START.test(text) && !EMBEDDED_DATE_START.test(text);
  return {
    hasVerb,
    hasDetails: hasDate || hasAddress,
    startsWithDate,
    isBareName: BARE_NAME.test(text),
    isFoldable:
      (hasVerb || ENDS_WITH_MAILBOX.test(text)) && (startsWithDate || (!hasDate && AUTHOR_START.test(text))),
    // Without quote marks after it, only a complete attribution shows that history follows.
    isConclusive: startsWithDate && hasAddress && (hasVerb || SENDER_CLAUSE.test(text)),
  };
}

/**
 * Matches an attribution ("On DATE, AUTHOR wrote:") that starts at `lines[startIndex]` and may be wrapped.
 * Returns null or `{ endIndex, hasDetails, isFoldable, isConclusive }`. It is not foldable when its line
 * may also hold new words.
 */
export function matchAttribution(lines, startIndex) {
  let text = '';
  let match = null;
  for (let index = startIndex; index < startIndex + MAX_WRAPPED_LINE_COUNT; index += 1) {
    const line = lines[index];
    if (index > startIndex) {
      const isContinuation = line && !line.followsBlank && line.isQuoted === lines[startIndex].isQuoted;
      if (!isContinuation || !DATE_START.test(text) || classifyText(line.text)?.startsWithDate) break;
    }
    text = text ? `${text} ${line.text}` : line.text;
    const classification = classifyText(text);
    if (classification) match = { ...classification, endIndex: index + 1 };
    if (classification?.hasVerb || /[:：!?]$|\p{L}{3}\.$/u.test(text.slice(-4))) break;
  }
  return match;
}
