import { BLOCK_TAGS } from './tags.js';

/** Returns the visible text of `tokens`, with a line for each block and a space between table cells. */
export function renderText(tokens) {
  const lines = [];
  let line = '';
  for (const { type, tag, text } of tokens) {
    if (type === 'text') {
      line += line ? text : text.replace(/^ /, '');
    } else if (tag === 'td' || tag === 'th') {
      if (type === 'close' && line) line += ' ';
    } else if (tag === 'br' || (line && (tag === 'hr' || BLOCK_TAGS.has(tag)))) {
      lines.push(line.trimEnd());
      line = '';
    }
  }
  lines.push(line);
  return lines
    .join('\n')
    .replace(/ {2,}/g, ' ')
    .replaceAll('\u00A0', ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
