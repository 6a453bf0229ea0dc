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
    const text = escapeHtml(token.text);
    return markedRuns.has(token) ? `<mark>${text}</mark>` : text;
  }
  const attributes = Object.entries(token.attributes).map(
    ([name, value]) => ` ${name}="${escapeHtml(value)}"`,
  );
  return `<${token.tag}${attributes.join('')}>`;
}

/** Serialises balanced `tokens`. sanitize-html runs last, so its allowlist holds whatever the tokens are. */
export function renderHtml(tokens, markedRuns) {
  return sanitizeHtml(tokens.map((token) => serializeToken(token, markedRuns)).join(''), SANITIZE_OPTIONS);
}
