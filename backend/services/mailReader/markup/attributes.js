import { unescape as decodePercentEscapes } from 'node:querystring';
import { truncateText } from '../../../domain/messages.js';
import { getReadableForeground } from './colors.js';
import { BLOCK_TAGS } from './tags.js';

// A tag cannot be split, so an unbounded attribute could push a message over the document limit.
const MAX_URL_LENGTH = 4000;
const MAX_ALT_LENGTH = 1000;
const NUMERIC_ATTRIBUTES = {
  img: ['width', 'height'],
  td: ['colspan', 'rowspan'],
  th: ['colspan', 'rowspan'],
  ol: ['start'],
};

/** Returns the declarations of a `style` attribute as a Map of lower-case properties and values. */
export function parseStyle(styleText = '') {
  const declarations = new Map();
  for (const declaration of styleText.toLowerCase().split(';')) {
    const colonIndex = declaration.indexOf(':');
    if (colonIndex < 0) continue;
    const value = declaration.slice(colonIndex + 1).replace('!important', '');
    declarations.set(declaration.slice(0, colonIndex).trim(), value.trim());
  }
  return declarations;
}

/** Returns `[className, color]` for each rule of `styleSheet` that colours a plain class selector. */
export function parseClassColors(styleSheet) {
  return styleSheet.split('}').flatMap((rule) => {
    const [selector, declarations] = rule.split('{', 2);
    const className = /\.([\w-]{1,80})$/.exec(selector.trim())?.[1];
    const color = className && parseStyle(declarations).get('color');
    return color ? [[className, color]] : [];
  });
}

function normalizeUrl(value = '') {
  if (value.length > MAX_URL_LENGTH) return '';
  return value
    .trim()
    .replace(/[\t\r\n]/g, '')
    .replace(/^\/\//, 'https://')
    .replace(/^[a-z]+:/i, (scheme) => scheme.toLowerCase());
}

function buildStyle(tag, source, style, background) {
  const declarations = [];
  // The pair is repeated on descendants, so that the app's link or quote colour never lands on it.
  if (background) {
    declarations.push(`background-color:${background.hex}`, `color:${getReadableForeground(background)}`);
  }
  const alignment = style.get('text-align') ?? (tag === 'table' ? '' : source.align?.toLowerCase());
  if (BLOCK_TAGS.has(tag) && ['left', 'center', 'right'].includes(alignment)) {
    declarations.push(`text-align:${alignment}`);
  }
  return declarations.join(';');
}

/** Returns the output attributes of `tag`, given its `source` attributes, `style` and effective `background`. */
export function buildAttributes(tag, source, style, background) {
  const attributes = {};
  if (tag === 'a') {
    const href = normalizeUrl(source.href);
    if (/^(?:https?:\/\/|mailto:|tel:)/.test(href)) attributes.href = href;
  }
  if (tag === 'img') {
    const src = normalizeUrl(source.src);
    if (/^https?:\/\/./.test(src)) attributes.src = src;
    if (/^cid:./.test(src)) attributes.src = decodePercentEscapes(src).replace(/[<>]/g, '');
    if (source.alt) attributes.alt = truncateText(source.alt, MAX_ALT_LENGTH);
  }
  for (const name of NUMERIC_ATTRIBUTES[tag] ?? []) {
    const match = /^(\d{1,4})(?:px)?$/.exec(source[name] ?? style.get(name) ?? '');
    if (match) attributes[name] = match[1];
  }
  if (BLOCK_TAGS.has(tag) && source.dir?.toLowerCase() === 'rtl') attributes.dir = 'rtl';

  const styleText = buildStyle(tag, source, style, background);
  if (styleText) attributes.style = styleText;
  return attributes;
}
