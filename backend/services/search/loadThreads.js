import { toFirestorePath } from '../../domain/paths.js';
import { evaluateQuery } from '../../domain/queries/evaluateQuery.js';
import { queryTicketMessages } from '../../domain/queries/messages.js';
import { queryTicketNotes } from '../../domain/queries/notes.js';
import { MAX_SEARCHED_THREAD_LENGTH } from '../../domain/search/passages.js';

// A thread is `{ messages, notes }`, each newest first.

const LAST_ID = '\uf8ff';

function buildThreadQueries(ticketId) {
  return [queryTicketMessages, queryTicketNotes].map((buildQuery) => ({
    ...buildQuery({ ticketId }),
    limit: MAX_SEARCHED_THREAD_LENGTH,
  }));
}

/** Returns the thread of each of `tickets`. */
export function loadThreads({ store }, tickets) {
  return Promise.all(
    tickets.map(async ({ id }) => {
      const [messages, notes] = await Promise.all(buildThreadQueries(id).map((query) => store.find(query)));
      return { messages, notes };
    }),
  );
}

// Outside the catalogue: a collection group in path order needs no index, and the range keeps it in the workspace.
async function findChildRecords({ services: { db }, workspace }, tickets, collectionId) {
  const toReference = (path) => db.doc(toFirestorePath(workspace.id, path));
  const { docs } = await db
    .collectionGroup(collectionId)
    .orderBy('__name__')
    .startAt(toReference(`tickets/${tickets[0].id}`))
    .endAt(toReference(`tickets/${tickets.at(-1).id}/${collectionId}/${LAST_ID}`))
    .get();
  return docs.map((snapshot) => ({
    ...snapshot.data(),
    id: snapshot.id,
    ticketId: snapshot.ref.parent.parent.id,
  }));
}

/** Like loadThreads for one or more `tickets` that are consecutive in id order, with two queries in all. */
export async function loadConsecutiveThreads(scope, tickets) {
  const recordLists = await Promise.all(
    ['messages', 'notes'].map((name) => findChildRecords(scope, tickets, name)),
  );
  return tickets.map(({ id }) => {
    const [messages, notes] = buildThreadQueries(id).map((query, index) => {
      const records = recordLists[index].filter(({ ticketId }) => ticketId === id);
      return evaluateQuery(records, query);
    });
    return { messages, notes };
  });
}
