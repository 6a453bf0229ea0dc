export const LINE_BREAK_TOKEN = { type: 'void', tag: 'br', attributes: {} };

const MAX_LINE_COUNT = 50_000;
const MAX_LINKED_LINE_LENGTH = 100_000;
const URL_PATTERN = /(?<![\w@.])(?:https?:\/\/|www\.)[\w[][^\s<>"]{0,4000}/gi;
const CLOSING_BRACKETS = { ')': '(', ']': '[' };

/** Replaces the spaces that HTML would collapse with no-break spaces. */
function preserveSpaces(text) {
  return text
    .replaceAll('\t', '    ')
    .replace(/ {2,}/g, (spaces) => `${'\u00A0'.repeat(spaces.length - 1)} `)
    .replace(/^ /gm, '\u00A0');
}

/**
 * Returns the lines of preformatted `text`, with their indentation preserved. Beyond MAX_LINE_COUNT it
 * returns one string that keeps its line feeds, since tokens for each line would exhaust memory.
 */
export function splitPreformattedText(text) {
  const spacedText = preserveSpaces(text.replace(/\r\n?/g, '\n'));
  const lines = spacedText.split('\n', MAX_LINE_COUNT + 1);
  return lines.length > MAX_LINE_COUNT ? [spacedText.replace(/\n{3,}/g, '\n\n')] : lines;
}

function trimUrl(candidate) {
  const openedBrackets = Object.keys(CLOSING_BRACKETS).filter((key) =>
    candidate.includes(CLOSING_BRACKETS[key]),
  );
  const isPunctuation = (character) =>
    ".,;:!?'*)]".includes(character) && !openedBrackets.includes(character);
  let length = candidate.length;
  while (isPunctuation(candidate[length - 1])) length -= 1;
  return candidate.slice(0, length);
}

function appendLinkedLine(tokens, line) {
  let offset = 0;
  for (const match of line.matchAll(URL_PATTERN)) {
    const url = trimUrl(match[0]);
    tokens.push(
      { type: 'text', text: line.slice(offset, match.index) },
      { type: 'open', tag: 'a', attributes: { href: /^www/i.test(url) ? `https://${url}` : url } },
      { type: 'text', text: url },
      { type: 'close', tag: 'a' },
    );
    offset = match.index + url.length;
  }
  if (offset < line.length) tokens.push({ type: 'text', text: line.slice(offset) });
}

/** Converts a text/plain body to the tokens that tokenizeHtml returns, with its URLs linked. */
export function tokenizeText(text) {
  const tokens = [];
  for (const line of splitPreformattedText(text)) {
    if (line.length > MAX_LINKED_LINE_LENGTH) tokens.push({ type: 'text', text: line });
    else appendLinkedLine(tokens, line);
    tokens.push(LINE_BREAK_TOKEN);
  }
  return tokens;
}
