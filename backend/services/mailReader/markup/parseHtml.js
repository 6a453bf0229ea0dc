import { defaultTreeAdapter, parse } from 'parse5';
import { BLOCK_TAGS, DISCARDED_TAGS, TAG_ALIASES, VOID_TAGS } from './tags.js';

// parse5 scans its stack of open elements for each tag, so unbounded depth takes quadratic time.
const MAX_PARSER_DEPTH = 400;
const MAX_ELEMENT_COUNT = 300_000;
const TAG = /<(\/?)([a-z][a-z0-9:-]{0,40})(?:[\s/][^<>]*)?>/gi;

class HtmlLimitError extends Error {}

function parseWithinLimits(html, maxElementCount) {
  let depth = 0;
  let elementCount = 0;
  const treeAdapter = {
    ...defaultTreeAdapter,
    onItemPush() {
      depth += 1;
      elementCount += 1;
      if (depth > MAX_PARSER_DEPTH || elementCount > maxElementCount) throw new HtmlLimitError();
    },
    onItemPop() {
      depth -= 1;
    },
  };
  return parse(html, { treeAdapter, scriptingEnabled: false });
}

function flattenTag(tag, closingSlash, tagName) {
  const name = tagName.toLowerCase();
  if (VOID_TAGS.has(name) || DISCARDED_TAGS.has(name) || name === 'a') return tag;
  if (name === 'td' || name === 'th') return ' ';
  return BLOCK_TAGS.has(TAG_ALIASES.get(name) ?? name) && !(closingSlash && name === 'tr') ? '<br>' : '';
}

/** Returns a parse5 document. Markup that exceeds the limits loses its structure and keeps its text. */
export function parseHtml(html) {
  const attempts = [
    () => parseWithinLimits(html, MAX_ELEMENT_COUNT),
    () => parseWithinLimits(html.replace(TAG, flattenTag), Infinity),
  ];
  for (const attemptParse of attempts) {
    try {
      return attemptParse();
    } catch (error) {
      if (!(error instanceof HtmlLimitError)) throw error;
    }
  }
  return parse(html.replace(TAG, ' ').replaceAll('<', '&lt;'));
}
