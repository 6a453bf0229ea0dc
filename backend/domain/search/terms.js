import { foldText } from '../text.js';

const MAX_TERM_LENGTH = 32;
const MAX_QUERY_TERM_COUNT = 12;
// The last seven digits are the same in the national and international forms of a phone number.
const PHONE_TAIL_LENGTH = 7;
const MIN_PARTIAL_IDENTIFIER_LENGTH = 3;

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, which have no spaces between words or particles.
const UNSPACED_RANGES =
  '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3040-\\u30FF\\u3400-\\u9FFF\\uAC00-\\uD7AF';
const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED_RANGES}]`);
const SCRIPT_RUN = new RegExp(`[${UNSPACED_RANGES}]+|[^${UNSPACED_RANGES}]+`, 'g');
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const IDENTIFIER = /[a-z\d]+(?:[-.:/_][a-z\d]+)*/g;
const DIGIT_GROUPS = /\d+(?:[ ().-]{1,2}\d+){0,6}/g;
const PHONE_QUERY = /^[\d\s()+./-]+$/;
// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_SPELLINGS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Folds case and accents. Recomposing keeps a Hangul syllable or a voiced kana as one character. */
export function foldForSearch(text) {
  return foldText(text)
    .normalize()
    .replace(/[ßæœøłđıς]/g, (letter) => LETTER_SPELLINGS[letter]);
}

export function isUnspacedScript(text) {
  return UNSPACED_CHARACTER.test(text);
}

/** Returns the folded words of `text`. A run of an unspaced script is one word. */
export function splitWords(text) {
  return (foldForSearch(text).match(WORD) ?? []).flatMap((word) =>
    isUnspacedScript(word) ? word.match(SCRIPT_RUN) : word,
  );
}

function limitTerm(word) {
  return word.length > MAX_TERM_LENGTH ? [...word].slice(0, MAX_TERM_LENGTH).join('') : word;
}

function listCharacterPairs(word) {
  return Array.from({ length: word.length - 1 }, (_, index) => word.slice(index, index + 2));
}

function listPrefixes(term) {
  const characters = [...term];
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Returns serials, IP addresses and phone numbers without their punctuation. */
function listCompactTerms(text) {
  const foldedText = foldForSearch(text);
  const identifiers = (foldedText.match(IDENTIFIER) ?? []).filter((identifier) => /\d/.test(identifier));
  const numbers = (foldedText.match(DIGIT_GROUPS) ?? []).map((groups) => groups.replace(/\D/g, ''));
  return [
    ...identifiers.map((identifier) => limitTerm(identifier.replace(/[^a-z\d]/g, ''))),
    ...numbers
      .filter(({ length }) => length >= PHONE_TAIL_LENGTH)
      .map((digits) => digits.slice(-PHONE_TAIL_LENGTH)),
  ];
}

function listWordTerms(text) {
  const wordTerms = splitWords(text).flatMap((word) =>
    isUnspacedScript(word) ? [...word, ...listCharacterPairs(word)] : limitTerm(word),
  );
  return [...wordTerms, ...listCompactTerms(text)];
}

function listPrefixTerms(text) {
  return listWordTerms(text).flatMap(listPrefixes);
}

function listSubstringTerms(text) {
  const characters = [...limitTerm(splitWords(text).join(''))];
  const substrings = characters.flatMap((_, index) => listPrefixes(characters.slice(index).join('')));
  return [
    ...listPrefixTerms(text),
    ...substrings.filter(({ length }) => length >= MIN_PARTIAL_IDENTIFIER_LENGTH),
  ];
}

const TERM_LISTERS = { word: listWordTerms, prefix: listPrefixTerms, substring: listSubstringTerms };

/** Returns the distinct terms by which `text` is found. `matching` is `word`, `prefix` or `substring`. */
export function listIndexTerms({ text, matching }) {
  return [...new Set(TERM_LISTERS[matching](text))];
}

/** Returns the forms of a query that may be one serial or phone number, punctuated in any way. */
export function listCompactForms(queryText) {
  const compactText = splitWords(queryText).join('');
  if (PHONE_QUERY.test(queryText))
    return [...new Set([compactText, compactText.slice(-PHONE_TAIL_LENGTH)])].filter(Boolean);
  return /\d/.test(compactText) && !/\s/.test(queryText.trim()) ? [compactText] : [];
}

/** Returns alternative lists of terms. A record matches when it has every term of one list. */
export function listQueryAlternatives(queryText) {
  const wordTerms = splitWords(queryText).flatMap((word) =>
    isUnspacedScript(word) && word.length > 1 ? listCharacterPairs(word) : limitTerm(word),
  );
  if (wordTerms.length === 0) return [];
  const compactTerms = listCompactForms(queryText)
    .map(limitTerm)
    .filter((term) => term !== wordTerms.join(' '));
  return [[...new Set(wordTerms)].slice(0, MAX_QUERY_TERM_COUNT), ...compactTerms.map((term) => [term])];
}

/** Returns the ticket number that the whole query is, as in `4625` or `#4625`, or `null`. */
export function parseTicketNumber(queryText) {
  const match = /^\[?#?(\d{1,9})\]?$/.exec(queryText.trim());
  return match && Number(match[1]);
}
