// These functions read stored mail HTML only. It is sanitised, so its tags are balanced and lower-case,
// and every "<" or ">" outside a tag is escaped.

const TAG_OR_TEXT = /<(\/?)(\w+)[^>]*>|[^<]+/g;
// A run ends at a space where there is one, and never inside an entity or a surrogate pair.
const TAG_OR_BOUNDED_TEXT =
  /<(\/?)(\w+)[^>]*>|[^<]{1,500}(?: |(?=<)|$)|(?:&#?\w+;|[^<][\uDC00-\uDFFF]?){1,500}/g;
const VOID_TAGS = new Set(['br', 'hr', 'img']);
const INLINE_TAGS = new Set('a b strong i em u s sub sup small code mark'.split(' '));
const LINE_END_TAGS = new Set('br div p blockquote pre table ul ol dl li'.split(' '));
// Splitting these would misalign columns or restart numbering.
const INDIVISIBLE_TAGS = new Set(['table', 'ol', 'li']);
const CHARACTERS_BY_ENTITY = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&nbsp;': '\u00A0',
};
const LINE_LENGTH = 40;

function decodeText(html) {
  return html.replace(/&#?\w+;/g, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity);
}

export function encodeText(text) {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/** Returns `{ source, isTag, text }` for each tag and text run. A tag that separates words has a space as `text`. */
export function listHtmlParts(html) {
  return Array.from(html.matchAll(TAG_OR_TEXT), ([source, , tagName]) => {
    if (!tagName) return { source, isTag: false, text: decodeText(source) };
    return { source, isTag: true, text: INLINE_TAGS.has(tagName) ? '' : ' ' };
  });
}

export function extractText(html) {
  return listHtmlParts(html)
    .map(({ text }) => text)
    .join('');
}

/**
 * Splits `html` into balanced fragments. A fragment ends at the first line end after about `lineCount`
 * lines on a phone, and anywhere once it would exceed `maxLength` characters.
 */
export function splitHtml(html, { maxLength, lineCount = Infinity }) {
  const fragments = [];
  const openTags = [];
  let fragment = '';
  let fragmentLineCount = 0;
  let hasContent = false;

  function endFragment() {
    const closingTags = openTags.map(({ tagName }) => `</${tagName}>`).reverse();
    if (hasContent) fragments.push(fragment + closingTags.join(''));
    fragment = openTags.map(({ source }) => source).join('');
    fragmentLineCount = 0;
    hasContent = false;
  }

  for (const [source, closingSlash, tagName] of html.matchAll(TAG_OR_BOUNDED_TEXT)) {
    if (!closingSlash && fragment.length + source.length > maxLength) endFragment();
    if (closingSlash) openTags.pop();
    else if (tagName && !VOID_TAGS.has(tagName)) openTags.push({ tagName, source });

    const isLineEnd = tagName === 'br' || (Boolean(closingSlash) && LINE_END_TAGS.has(tagName));
    fragmentLineCount += tagName ? Number(isLineEnd) : source.length / LINE_LENGTH;
    hasContent ||= tagName ? tagName === 'img' || tagName === 'hr' : source.trim() !== '';
    const isBoundary =
      isLineEnd &&
      fragmentLineCount >= lineCount &&
      !openTags.some((tag) => INDIVISIBLE_TAGS.has(tag.tagName));
    fragment += source;
    if (isBoundary) endFragment();
  }
  endFragment();
  return fragments;
}
