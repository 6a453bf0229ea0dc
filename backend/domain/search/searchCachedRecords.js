import {
  describeMatch,
  findBestPassage,
  getPassageTerms,
  listMessagePassages,
  listNotePassages,
  listRecordPassages,
} from './passages.js';
import { SEARCH_TYPES } from './searchTypes.js';
import { listQueryAlternatives, parseTicketNumber } from './terms.js';

// Cached records are immutable, so each is tokenised once however many keys are typed.
const indexesByRecord = new WeakMap();

function getRecordIndex(record, listPassages) {
  if (!indexesByRecord.has(record)) {
    const passages = listPassages(record);
    indexesByRecord.set(record, { passages, terms: new Set(passages.flatMap(getPassageTerms)) });
  }
  return indexesByRecord.get(record);
}

function listIndexes(collections, type, record) {
  const recordIndex = getRecordIndex(record, () => listRecordPassages(type, record));
  if (!SEARCH_TYPES[type].hasThread) return [recordIndex];
  const listChildren = (name) => Object.values(collections[`tickets/${record.id}/${name}`] ?? {});
  return [
    recordIndex,
    ...listChildren('messages').map((message) => getRecordIndex(message, listMessagePassages)),
    ...listChildren('notes').map((note) => getRecordIndex(note, listNotePassages)),
  ];
}

function searchType(collections, type, { text, limit }) {
  const alternatives = listQueryAlternatives(text);
  const ticketNumber = parseTicketNumber(text);
  const getRank = ({ record }) =>
    ticketNumber && record.number === ticketNumber ? Number.MAX_SAFE_INTEGER : (record.createdAt ?? 0);
  const hasTerms = (indexes, terms) => terms.every((term) => indexes.some((index) => index.terms.has(term)));

  const hits = Object.values(collections[SEARCH_TYPES[type].collection] ?? {})
    .map((record) => ({ record, indexes: listIndexes(collections, type, record) }))
    .filter(({ indexes }) => alternatives.some((terms) => hasTerms(indexes, terms)))
    .sort((left, right) => getRank(right) - getRank(left));
  const results = hits.slice(0, limit).map(({ record, indexes }) => {
    const passages = indexes.flatMap((index) => index.passages);
    return { record, match: describeMatch(findBestPassage(passages, alternatives), text) };
  });
  return { type, results, hasMore: hits.length > limit };
}

/** Answers the search command from `collections[collection][id]`, with the server's matching rules. */
export function searchCachedRecords(collections, { types, ...input }) {
  const groups = types.map((type) => searchType(collections, type, input));
  return { groups: groups.filter(({ results }) => results.length > 0) };
}
