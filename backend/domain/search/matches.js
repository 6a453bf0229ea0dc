import { foldForSearch, isUnspacedScript, listCompactForms, splitWords } from './terms.js';

const ENDS_IN_WORD_CHARACTER = /[\p{L}\p{N}\p{M}]$/u;
const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/;
const SNIPPET_LEAD_LENGTH = 30;
const SNIPPET_LENGTH = 140;

/** Returns the folded `text` and `toSourceIndex`, which maps its indexes back, since folding changes lengths. */
function foldWithIndexes(text) {
  if (!NON_ASCII_CHARACTER.test(text))
    return { foldedText: text.toLowerCase(), toSourceIndex: (index) => index };
  const sourceIndexes = [];
  let foldedText = '';
  let sourceIndex = 0;
  for (const character of text) {
    foldedText += NON_ASCII_CHARACTER.test(character) ? foldForSearch(character) : character.toLowerCase();
    while (sourceIndexes.length < foldedText.length) sourceIndexes.push(sourceIndex);
    sourceIndex += character.length;
  }
  return { foldedText, toSourceIndex: (index) => sourceIndexes[index] ?? text.length };
}

function isWordStart(foldedText, { start }) {
  const precedingText = foldedText.slice(Math.max(0, start - 2), start);
  return (
    !ENDS_IN_WORD_CHARACTER.test(precedingText) || isUnspacedScript(foldedText.slice(start - 1, start + 1))
  );
}

function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}

/**
 * Returns the ordered, disjoint `{ start, end }` ranges of `text` that match a word of `queryText`. A match
 * begins a word unless `matching` is `substring`.
 */
export function findMatchRanges(text, queryText, matching = 'prefix') {
  const { foldedText, toSourceIndex } = foldWithIndexes(text);
  // Words and compact forms hold only letters and digits, so they need no escaping.
  const compactPatterns = listCompactForms(queryText).map((form) => [...form].join('[ ()./:_-]{0,2}'));
  const findRanges = (pattern) =>
    Array.from(foldedText.matchAll(new RegExp(pattern, 'g')), (match) => ({
      start: match.index,
      end: match.index + match[0].length,
    }));
  const isAccepted = (range) => matching === 'substring' || isWordStart(foldedText, range);

  const [wholePattern, phoneTailPattern] = compactPatterns;
  const ranges = [
    ...[...splitWords(queryText), wholePattern].filter(Boolean).flatMap(findRanges).filter(isAccepted),
    ...(phoneTailPattern ? findRanges(phoneTailPattern) : []),
  ];
  return mergeRanges(ranges)
    .map(({ start, end }) => ({ start: toSourceIndex(start), end: toSourceIndex(end) }))
    .filter(({ start, end }) => start < end);
}

/**
 * Splits `text` into `{ text, matchIndex }` runs, where `matchIndex` indexes `ranges` or is `null`.
 * `offset` is the index of `text` in the longer text that `ranges` refer to.
 */
export function splitByRanges(text, ranges, offset = 0) {
  const runs = [];
  let index = 0;
  ranges.forEach((range, matchIndex) => {
    const start = Math.max(range.start - offset, 0);
    const end = Math.min(range.end - offset, text.length);
    if (start >= end) return;
    runs.push(
      { text: text.slice(index, start), matchIndex: null },
      { text: text.slice(start, end), matchIndex },
    );
    index = end;
  });
  runs.push({ text: text.slice(index), matchIndex: null });
  return runs.filter((run) => run.text);
}

/** Returns one line of `text` that starts shortly before its first match. */
export function buildSnippet(text, queryText, matching) {
  const line = text.replace(/\s+/g, ' ').trim();
  const matchStart = findMatchRanges(line, queryText, matching)[0]?.start ?? 0;
  const leadStart = Math.max(0, matchStart - SNIPPET_LEAD_LENGTH);
  const start = leadStart === 0 ? 0 : leadStart + line.slice(leadStart, matchStart).indexOf(' ') + 1;
  const end = start + SNIPPET_LENGTH;
  const excerpt = line.slice(start, end).replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, '');
  return `${start > 0 ? '…' : ''}${excerpt}${end < line.length ? '…' : ''}`;
}
