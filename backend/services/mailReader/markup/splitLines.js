import { BLOCK_TAGS } from './tags.js';

const CELL_TAGS = new Set(['td', 'th']);
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
// Patterns see only the two ends of a long line, which bounds their cost.
const MAX_LINE_END_LENGTH = 300;

function normalizeLineText(rawText) {
  const text = rawText.trim();
  const boundedText =
    text.length > 2 * MAX_LINE_END_LENGTH
      ? `${text.slice(0, MAX_LINE_END_LENGTH)} … ${text.slice(-MAX_LINE_END_LENGTH)}`
      : text;
  return boundedText
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

function buildLine(tokens, { startIndex, isInBlockquote, followsBlank, followsRule }, endIndex) {
  const lineTokens = tokens.slice(startIndex, endIndex);
  const textTokens = lineTokens.filter((token) => token.type === 'text');
  const prefixedText = normalizeLineText(textTokens.map((token) => token.text).join(''));
  if (!prefixedText && !lineTokens.some((token) => token.tag === 'img')) return null;

  const text = prefixedText.replace(/^>[> ]*/, '');
  const runs = textTokens.filter((token) => token.text.trim());
  const isQuoted = isInBlockquote || text !== prefixedText;
  return { text, runs, startIndex, endIndex, isQuoted, isInBlockquote, followsBlank, followsRule };
}

/**
 * Returns the non-blank visual lines of `tokens`. A line's `text` has no ">" prefix, its `runs` are its
 * text tokens, and it spans `startIndex` (with the tags that open before it) up to `endIndex`.
 */
export function splitLines(tokens) {
  const lines = [];
  let blockquoteDepth = 0;
  let openingIndex = 0;
  // The first line of a table row starts with the row, so that leading empty cells stay with it.
  let rowIndex = null;
  let pending = { followsBlank: false, followsRule: false };

  function endLine(endIndex, tag) {
    const line = pending.startIndex === undefined ? null : buildLine(tokens, pending, endIndex);
    if (line) {
      line.startIndex = rowIndex ?? line.startIndex;
      rowIndex = null;
      lines.push(line);
    }
    pending = {
      followsBlank: !line && (pending.followsBlank || tag === 'br' || pending.startIndex !== undefined),
      followsRule: tag === 'hr' || (!line && pending.followsRule),
    };
  }

  tokens.forEach((token, index) => {
    const { type, tag } = token;
    const isWhitespace = type === 'text' && (token.text === ' ' || token.text === '');
    if (tag === 'br' || tag === 'hr' || (BLOCK_TAGS.has(tag) && !CELL_TAGS.has(tag))) {
      endLine(index, tag);
      if (tag === 'blockquote') blockquoteDepth += type === 'open' ? 1 : -1;
    } else if ((type === 'text' && !isWhitespace) || tag === 'img') {
      pending.startIndex ??= openingIndex;
      pending.isInBlockquote = blockquoteDepth > 0;
    }
    if (tag === 'tr') rowIndex = type === 'open' ? (rowIndex ?? openingIndex) : null;
    if (type !== 'open' && !isWhitespace) openingIndex = index + 1;
  });
  endLine(tokens.length);
  return lines;
}
