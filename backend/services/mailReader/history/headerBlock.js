import { HEADER_LABELS, REPLY_SEPARATOR } from './vocabulary.js';

export const RULE_LINE = /^[-_=—*]{5,}$/;

const MAX_BLOCK_LINE_COUNT = 20;
const MAX_CONTINUATION_LINE_COUNT = 3;
const LABELLED_LINE = /^\*?([^:：*]{1,24})\*?[:：]\*?(.*)$/;

function parseHeaderLine(line) {
  const match = line && LABELLED_LINE.exec(line.text);
  if (!match) return null;
  const label = match[1].trim();
  const field = HEADER_LABELS.find(({ pattern }) => pattern.test(label))?.field;
  return field ? { field, value: match[2].trim() } : null;
}

function collectFields(lines, firstIndex) {
  const fields = {};
  let endIndex = firstIndex;
  let lastField = null;
  const limitIndex = Math.min(lines.length, firstIndex + MAX_BLOCK_LINE_COUNT);
  for (let index = firstIndex; index < limitIndex; index += 1) {
    const header = parseHeaderLine(lines[index]);
    if (header) {
      if (header.field !== 'other' && header.field in fields) break;
      fields[header.field] = header.value;
      lastField = header.field;
      endIndex = index + 1;
    } else if (!lastField || lines[index].followsBlank || index - endIndex >= MAX_CONTINUATION_LINE_COUNT) {
      break;
    } else if (lastField === 'from') {
      fields.from += ` ${lines[index].text}`;
    }
  }
  return { fields, endIndex };
}

/** A leave request or an itinerary has From, To and Date lines too, so those alone are not enough. */
function describesMail(fields, hasSeparator) {
  const fieldCount = ['sent', 'date', 'to', 'subject'].filter((field) => field in fields).length;
  if (fieldCount < 2) return false;
  if (/\d/.test(fields.sent ?? '')) return true;
  const hasTimestamp = /\d[:.h]\d\d/.test(fields.date ?? '');
  if (fields.from.includes('@')) return hasTimestamp || hasSeparator || fieldCount >= 3;
  return 'subject' in fields && hasTimestamp;
}

/**
 * Matches the From/Sent/To/Subject block that Outlook and others write above history, with its separator,
 * at `lines[startIndex]`. Returns null or `{ endIndex, fields, hasSeparator }`.
 */
export function matchHeaderBlock(lines, startIndex) {
  const { text, followsRule } = lines[startIndex];
  const hasReplySeparator = REPLY_SEPARATOR.test(text);
  const hasSeparatorLine = hasReplySeparator || RULE_LINE.test(text);
  const hasSeparator = hasSeparatorLine || followsRule;
  const { fields, endIndex } = collectFields(lines, startIndex + (hasSeparatorLine ? 1 : 0));
  if (!fields.from) return null;
  // Clients do not quote trace headers; people paste them.
  const precedingLines = lines.slice(Math.max(0, startIndex - MAX_CONTINUATION_LINE_COUNT), startIndex);
  if ('trace' in fields || precedingLines.some((line) => parseHeaderLine(line)?.field === 'trace'))
    return null;

  if (!hasReplySeparator && !describesMail(fields, hasSeparator)) return null;
  return { endIndex, fields, hasSeparator };
}
