import { defaultTreeAdapter, parse } from 'parse5';
import { BLOCK_TAGS, DISCARDED_TAGS, TAG_ALIASES } from './tags.js';

// parse5 scans its stack of open elements for each tag, so unbounded depth takes quadratic time.
const MAX_PARSER_DEPTH = 400;
const MAX_ELEMENT_COUNT = 100_000;
const TAG = /<\/?([a-z][a-z0-9:-]{0,40})(?:[\s/][^<>]*)?>/gi;

class HtmlLimitError extends Error {}

/** Returns a parse5 document, or null when `html` exceeds the depth or element limit. */
function parseWithinLimits(html) {
  let depth = 0;
  let elementCount = 0;
  const treeAdapter = {
    ...defaultTreeAdapter,
    createElement(...parameters) {
      elementCount += 1;
      if (elementCount > MAX_ELEMENT_COUNT) throw new HtmlLimitError();
      return defaultTreeAdapter.createElement(...parameters);
    },
    onItemPush() {
      depth += 1;
      if (depth > MAX_PARSER_DEPTH) throw new HtmlLimitError();
    },
    onItemPop() {
      depth -= 1;
    },
  };
  try {
    return parse(html, { treeAdapter, scriptingEnabled: false });
  } catch (error) {
    if (error instanceof HtmlLimitError) return null;
    throw error;
  }
}

/** Replaces block tags with line feeds, and removes the other tags that are not in `keptTags`. */
function flattenMarkup(html, keptTags) {
  const flatHtml = html.replace(/\s{2,}|[\t\r\n]/g, ' ').replace(TAG, (tag, tagName) => {
    const name = tagName.toLowerCase();
    if (keptTags.includes(name)) return tag;
    if (name === 'td' || name === 'th') return ' ';
    return name === 'br' || name === 'hr' || BLOCK_TAGS.has(TAG_ALIASES.get(name) ?? name) ? '\n' : '';
  });
  return flatHtml.replace(/\n[\n ]+/g, '\n');
}

function preserveLineFeeds(flatHtml) {
  return `<div style="white-space:pre-line">${flatHtml}`;
}

/** Returns a parse5 document. Markup beyond the limits loses structure, then links and images, never text. */
export function parseHtml(html) {
  return (
    parseWithinLimits(html) ??
    parseWithinLimits(preserveLineFeeds(flattenMarkup(html, [...DISCARDED_TAGS, 'a', 'img']))) ??
    parse(preserveLineFeeds(flattenMarkup(html, []).replaceAll('<', '&lt;')))
  );
}
