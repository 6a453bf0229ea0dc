export const LINE_BREAK_TOKEN = { type: 'void', tag: 'br', attributes: {} };

const URL_PATTERN = /(?<![\w@.])(?:https?:\/\/|www\.)[\w[][^\s<>"]*/gi;
const CLOSING_BRACKETS = { ')': '(', ']': '[' };

/** Replaces the spaces that HTML would collapse with no-break spaces. */
export function preserveSpaces(line) {
  return line.replaceAll('\t', '    ').replace(/^ | (?= )/g, '\u00A0');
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

function appendLine(tokens, line) {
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
  for (const line of text.split(/\r\n|[\r\n]/)) {
    appendLine(tokens, preserveSpaces(line));
    tokens.push(LINE_BREAK_TOKEN);
  }
  return tokens;
}
