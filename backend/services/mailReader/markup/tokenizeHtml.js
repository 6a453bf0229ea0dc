import { buildAttributes, parseClassColors, parseStyle } from './attributes.js';
import { isChromatic, isNearWhite, parseColor } from './colors.js';
import { parseHtml } from './parseHtml.js';
import { BLOCK_TAGS, DISCARDED_TAGS, INLINE_TAGS, TABLE_PART_TAGS, TAG_ALIASES, VOID_TAGS } from './tags.js';
import { LINE_BREAK_TOKEN, splitPreformattedText } from './tokenizeText.js';

// The app's renderer recurses, and each level is a native view. A table's parts may add three levels.
const MAX_OUTPUT_DEPTH = 32;
const SIGNATURE_CONTAINER = /\b(?:gmail_signature|moz-signature|AppleMailSignature|signature)\b/i;
const EMPHASIS_TAGS = new Set(['b', 'strong', 'i', 'em']);

function resolveTag(tagName, source, style) {
  // GMX and WEB.DE mark their quotes with this attribute.
  if (tagName === 'div' && source.name === 'quote') return 'blockquote';
  if (tagName === 'span' || tagName === 'font') {
    if (style.get('text-decoration')?.includes('line-through')) return 's';
    if (/^(?:bold|[6-9]00)/.test(style.get('font-weight'))) return 'b';
    if (style.get('font-style') === 'italic') return 'i';
  }
  return TAG_ALIASES.get(tagName) ?? tagName;
}

/** Returns the properties that the children of an element inherit. */
function deriveContext(parent, tag, source, style) {
  const colorValue = style.get('color') ?? parent.classColors.get(source.class) ?? source.color;
  const context = { ...parent, color: parseColor(colorValue) ?? parent.color };
  const background = parseColor(style.get('background-color') ?? style.get('background') ?? source.bgcolor);
  if (background && BLOCK_TAGS.has(tag)) {
    // A near-white page gives way to the app's own card, which follows the theme.
    context.background = isNearWhite(background) && !parent.background ? null : background;
  } else if (background) {
    context.isHighlighted = isChromatic(background);
  }
  if (tag === 'pre' || style.has('white-space')) {
    context.isPreformatted = tag === 'pre' || /^(?:pre|break-spaces)/.test(style.get('white-space'));
  }
  if ((tag === 'a' && source.href) || /^h\d$/.test(tag)) context.isDecorative = true;
  if (EMPHASIS_TAGS.has(tag)) context.isEmphasized = true;
  if (SIGNATURE_CONTAINER.test(`${source.class} ${source.id}`)) context.isSignature = true;
  if (tag === 'table') context.isTableKept = parent.depth < MAX_OUTPUT_DEPTH;
  return context;
}

function appendText(tokens, value, context) {
  const { color, background, isHighlighted, isEmphasized, isDecorative, isSignature } = context;
  const lines = context.isPreformatted
    ? splitPreformattedText(value)
    : [value.replace(/[ \t\r\n\f]{2,}|[\t\r\n\f]/g, ' ')];
  lines.forEach((text, index) => {
    if (index > 0) tokens.push(LINE_BREAK_TOKEN);
    tokens.push({
      type: 'text',
      text,
      color,
      background,
      isHighlighted,
      isEmphasized,
      isDecorative,
      isSignature,
    });
  });
}

/** Appends the start of `element`. Returns its children's context and its end token, or null to skip them. */
function enterElement(tokens, element, parent) {
  const source = Object.fromEntries(element.attrs.map(({ name, value }) => [name, value]));
  const style = parseStyle(source.style);
  if (element.tagName === 'style') {
    for (const [className, color] of parseClassColors(element.childNodes[0]?.value ?? '')) {
      parent.classColors.set(className, color);
    }
  }
  if (DISCARDED_TAGS.has(element.tagName) || style.get('display') === 'none') return null;

  const tag = resolveTag(element.tagName, source, style);
  const context = deriveContext(parent, tag, source, style);
  if (VOID_TAGS.has(tag)) {
    const attributes = buildAttributes(tag, source, style, null);
    if (tag === 'img' && !attributes.src) appendText(tokens, attributes.alt ?? '', context);
    else tokens.push({ type: 'void', tag, attributes });
    return null;
  }
  if (!BLOCK_TAGS.has(tag) && !INLINE_TAGS.has(tag)) {
    // Some clients leave `<name@host>` unescaped, and it parses as an element.
    if (tag.includes('@')) appendText(tokens, `<${tag}>`, context);
    return { context };
  }

  const isKept = TABLE_PART_TAGS.has(tag) ? parent.isTableKept : parent.depth < MAX_OUTPUT_DEPTH;
  if (!isKept && BLOCK_TAGS.has(tag)) {
    appendToken(tokens, LINE_BREAK_TOKEN);
    return { context, endToken: LINE_BREAK_TOKEN };
  }
  const attributes = buildAttributes(tag, source, style, context.background);
  const isRedundant = element.tagName === 'body' && Object.keys(attributes).length === 0;
  // A link keeps its target at any depth, unless it is inside another link.
  if (tag === 'a' ? !attributes.href || parent.isInLink : !isKept || isRedundant) return { context };

  context.depth += 1;
  context.isInLink ||= tag === 'a';
  tokens.push({ type: 'open', tag, attributes });
  return { context, endToken: { type: 'close', tag } };
}

/** Appends `token`, merging the consecutive line breaks that stand for flattened blocks. */
function appendToken(tokens, token) {
  if (token !== tokens.at(-1)) tokens.push(token);
}

/**
 * Converts `html` to a flat, balanced list of `open`, `close`, `void` and `text` tokens of allowed tags.
 * A text token carries its source colours, which history detection reads and the output omits.
 */
export function tokenizeHtml(html) {
  const tokens = [];
  const rootContext = { depth: 0, color: null, background: null, classColors: new Map() };
  const stack = [{ children: parseHtml(html).childNodes.values(), context: rootContext }];
  while (stack.length > 0) {
    const { children, context, endToken } = stack.at(-1);
    const node = children.next().value;
    if (!node) {
      stack.pop();
      if (endToken) appendToken(tokens, endToken);
    } else if (node.nodeName === '#text') {
      appendText(tokens, node.value, context);
    } else if (node.tagName) {
      const frame = enterElement(tokens, node, context);
      if (frame)
        stack.push({ children: node.childNodes.values(), context: frame.context, endToken: frame.endToken });
    }
  }
  return tokens;
}
