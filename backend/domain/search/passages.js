import { extractText } from '../mailHtml.js';
import { buildSnippet } from './matches.js';
import { SEARCH_TYPES } from './searchTypes.js';
import { listIndexTerms } from './terms.js';

// A passage is one searchable text of a record: `{ field, text, matching }`. One from a ticket's thread
// also has the `sourceId` of its message or note, and its `authorName` or `authorId`.

const MAX_PASSAGE_LENGTH = 500_000;

/** The number of latest messages, and of latest notes, that search covers in one ticket. */
export const MAX_SEARCHED_THREAD_LENGTH = 1000;

export function listRecordPassages(type, record) {
  return Object.entries(SEARCH_TYPES[type].fields)
    .filter(([field]) => record[field])
    .map(([field, { matching, getText = (value) => value }]) => ({
      field,
      matching,
      text: [getText(record[field])].flat().filter(Boolean).join(', '),
    }));
}

export function listMessagePassages(message) {
  const textsByField = {
    mail: extractText(message.bodyHtml),
    history: extractText(message.quotedHtml),
    attachment: message.attachments.map(({ fileName }) => fileName).join(', '),
  };
  return Object.entries(textsByField).map(([field, text]) => ({
    field,
    matching: 'word',
    text: text.slice(0, MAX_PASSAGE_LENGTH).replace(/\s+/g, ' ').trim(),
    sourceId: message.id,
    authorName: message.fromName || message.from,
    authorId: message.authorId,
  }));
}

export function listNotePassages({ id, text, authorId }) {
  return [{ field: 'note', matching: 'word', text, sourceId: id, authorName: null, authorId }];
}

/** Returns the terms of a passage, or of a stored one that has `terms` in place of its text. */
export function getPassageTerms(passage) {
  return passage.terms?.split(' ') ?? listIndexTerms(passage);
}

/** Returns the first passage that has the largest share of the terms of one of the query's `alternatives`. */
export function findBestPassage(passages, alternatives) {
  const scores = passages.map((passage) => {
    const passageTerms = new Set(getPassageTerms(passage));
    const getShare = (terms) => terms.filter((term) => passageTerms.has(term)).length / terms.length;
    return Math.max(...alternatives.map(getShare));
  });
  return passages[scores.indexOf(Math.max(...scores))];
}

/** Returns the `match` of a search result: where the query matched, and the text around it. */
export function describeMatch({ field, text, matching, authorName = null, authorId = null }, queryText) {
  return { field, matching, authorName, authorId, snippet: buildSnippet(text, queryText, matching) };
}
