import escapeHtml from 'escape-html';
import sanitizeHtml from 'sanitize-html';
import { BLOCK_TAGS, INLINE_TAGS, VOID_TAGS } from './tags.js';

const HEX_COLOR = /^#[0-9a-f]{6}$/;
const SANITIZE_OPTIONS = {
  allowedTags: [...BLOCK_TAGS, ...INLINE_TAGS, ...VOID_TAGS],
  allowedAttributes: {
    '*': ['style', 'dir'],
    a: ['href'],
    img: ['src', 'alt', 'width', 'height'],
    ol: ['start'],
    td: ['colspan', 'rowspan'],
    th: ['colspan', 'rowspan'],
  },
  allowedStyles: {
    '*': { color: [HEX_COLOR], 'background-color': [HEX_COLOR], 'text-align': [/^(?:left|center|right)$/] },
  },
  allowedSchemes: ['http', 'https', 'mailto', 'tel'],
  allowedSchemesByTag: { img: ['http', 'https', 'cid'] },
  allowProtocolRelative: false,
};

function serializeToken(token, markedRuns) {
  if (token.type === 'close') return `</${token.tag}>`;
  if (token.type === 'text') {
    const text = escapeHtml(token.text).replaceAll('\n', '<br />');
    return markedRuns.has(token) ? `<mark>${text}</mark>` : text;
  }
  const attributes = Object.entries(token.attributes).map(
    ([name, value]) => ` ${name}="${escapeHtml(value)}"`,
  );
  return `<${token.tag}${attributes.join('')}${token.type === 'void' ? ' /' : ''}>`;
}

/** Serialises balanced `tokens`, with the text tokens in `markedRuns` wrapped in `<mark>`. */
export function renderHtml(tokens, markedRuns) {
  const html = tokens.map((token) => serializeToken(token, markedRuns)).join('');
  // Escaped text has nothing to sanitise. For any markup, sanitize-html's allowlist has the last word.
  return tokens.every(({ type }) => type === 'text') ? html : sanitizeHtml(html, SANITIZE_OPTIONS);
}
