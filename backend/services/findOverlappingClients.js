import { splitIntoChunks } from '../domain/arrays.js';
import { getClientKey } from '../domain/clients.js';
import { queryClientsWithAnyValue } from '../domain/queries/clients.js';
import { findAllRecords } from './paging.js';

const MAX_DISJUNCTION_COUNT = 30;

async function findClientsWithAnyValue(store, field, values) {
  const queries = splitIntoChunks(values, MAX_DISJUNCTION_COUNT).map((chunk) =>
    queryClientsWithAnyValue({ field, values: chunk }),
  );
  return (await Promise.all(queries.map((query) => findAllRecords(store, query)))).flat();
}

/** Returns the stored clients that share a `name` or one of the `domains` with any of `clients`. */
export async function findOverlappingClients(store, clients) {
  const matches = await Promise.all([
    findClientsWithAnyValue(store, 'sortName', clients.filter(({ name }) => name).map(getClientKey)),
    findClientsWithAnyValue(
      store,
      'domains',
      clients.flatMap(({ domains = [] }) => domains),
    ),
  ]);
  return matches.flat();
}
