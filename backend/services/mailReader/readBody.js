import { findHistory } from './history/findHistory.js';
import { findMarkedRuns } from './markup/findMarkedRuns.js';
import { renderHtml } from './markup/renderHtml.js';
import { renderText } from './markup/renderText.js';
import { sliceTokens } from './markup/sliceTokens.js';
import { splitLines } from './markup/splitLines.js';
import { tokenizeHtml } from './markup/tokenizeHtml.js';
import { LINE_BREAK_TOKEN, tokenizeText } from './markup/tokenizeText.js';
import { normalizeText } from './normalizeText.js';

// The optional group is the rest of a terminal colour code, such as "[31m" after ESC.
const CONTROL_CHARACTERS = /[^\P{Cc}\t\n\r\f](?:\[[\d;]{0,30}m)?/gu;

/** Removes terminal colour codes and control characters. */
function cleanText(text) {
  return normalizeText(text).replace(CONTROL_CHARACTERS, '');
}

/** Prefers the HTML alternative, unless it shows nothing. */
function tokenizeBody({ html, text }) {
  const htmlTokens = tokenizeHtml(cleanText(html).trim());
  const htmlLines = splitLines(htmlTokens);
  if (htmlLines.length > 0) return { tokens: htmlTokens, lines: htmlLines };
  const tokens = tokenizeText(cleanText(text));
  return { tokens, lines: splitLines(tokens) };
}

/** Returns the tokens of consecutive `lines`, without the blank space around them. */
function selectLines(tokens, lines) {
  return lines.length > 0 ? sliceTokens(tokens, lines[0].startIndex, lines.at(-1).endIndex) : [];
}

/** Splits a decoded `{ html, text }` body into sanitised new content and sanitised trailing history. */
export function readBody(content, headers) {
  const { tokens, lines } = tokenizeBody(content);
  const { range, answerRuns } = findHistory(lines, headers);
  const { startIndex, endIndex } = range ?? { startIndex: lines.length, endIndex: lines.length };
  const newTokens = selectLines(tokens, lines.slice(0, startIndex));
  const signatureTokens = selectLines(tokens, lines.slice(endIndex));
  const bodyTokens =
    signatureTokens.length > 0 ? newTokens.concat(LINE_BREAK_TOKEN, signatureTokens) : newTokens;
  const quotedTokens = selectLines(tokens, lines.slice(startIndex, endIndex));
  const markedRuns = findMarkedRuns(lines, answerRuns);
  const imageSources = tokens.filter(({ tag }) => tag === 'img').map(({ attributes }) => attributes.src);
  const contentIdSources = imageSources.filter((source) => source.startsWith('cid:'));

  return {
    bodyHtml: renderHtml(bodyTokens, markedRuns),
    quotedHtml: renderHtml(quotedTokens, markedRuns),
    bodyText: renderText(bodyTokens),
    hasRemoteImages: imageSources.length > contentIdSources.length,
    inlineContentIds: new Set(contentIdSources.map((source) => source.slice('cid:'.length))),
  };
}
