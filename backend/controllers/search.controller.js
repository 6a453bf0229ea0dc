import { queryTicketByNumber } from '../domain/queries/messages.js';
import { querySearchEntries } from '../domain/queries/search.js';
import { describeMatch, findBestPassage, listRecordPassages } from '../domain/search/passages.js';
import { getAllowedSearchTypes, SEARCH_TYPES } from '../domain/search/searchTypes.js';
import { listQueryAlternatives, parseTicketNumber } from '../domain/search/terms.js';
import { loadPassageText } from '../services/search/threadPassages.js';

function keepFirstPerRecord(entries) {
  return entries.filter(
    (entry, index) => entries.findIndex(({ recordId }) => recordId === entry.recordId) === index,
  );
}

/** Returns one entry each for up to `limit` records. A long ticket can fill a page with its own entries. */
async function findEntries(store, { type, terms, limit }) {
  const query = querySearchEntries({ type, terms, limit });
  let entries = [];
  let page = [];
  do {
    page = await store.find(query, { select: ['recordId', 'passages'], after: page.at(-1) });
    entries = keepFirstPerRecord([...entries, ...page]);
  } while (page.length === limit && entries.length < limit);
  return entries;
}

async function findNumberEntries(store, text) {
  const number = parseTicketNumber(text);
  const tickets = number ? await store.find(queryTicketByNumber({ number }), { select: [] }) : [];
  return tickets.map(({ id }) => ({ recordId: id, passages: [] }));
}

async function searchType(context, type, { text, limit, alternatives }) {
  const { store } = context;
  const [numberEntries, ...entryLists] = await Promise.all([
    type === 'ticket' ? findNumberEntries(store, text) : [],
    ...alternatives.map((terms) => findEntries(store, { type, terms, limit: limit + 1 })),
  ]);
  const termEntries = entryLists.flat().sort((left, right) => (left.id < right.id ? -1 : 1));
  const entries = keepFirstPerRecord([...numberEntries, ...termEntries]);
  const recordPaths = entries
    .slice(0, limit)
    .map(({ recordId }) => `${SEARCH_TYPES[type].collection}/${recordId}`);

  async function buildResult(record, index) {
    // The index can lag behind a deletion.
    if (!record) return null;
    const passage = findBestPassage(
      [...listRecordPassages(type, record), ...entries[index].passages],
      alternatives,
    );
    const passageText = passage.text ?? (await loadPassageText(context, record.id, passage));
    return { record, match: describeMatch({ ...passage, text: passageText }, text) };
  }

  const results = await Promise.all((await store.getMany(recordPaths)).map(buildResult));
  return { type, results: results.filter(Boolean), hasMore: entries.length > limit };
}

/** Returns `groups` of `{ type, results: [{ record, match }], hasMore }` for the types that the caller may read. */
export async function searchRecords(context, { text, types, limit }) {
  const search = { text, limit, alternatives: listQueryAlternatives(text) };
  const allowedTypes = getAllowedSearchTypes(context.member.role, types);
  const groups = await Promise.all(allowedTypes.map((type) => searchType(context, type, search)));
  return { groups: groups.filter(({ results }) => results.length > 0) };
}
