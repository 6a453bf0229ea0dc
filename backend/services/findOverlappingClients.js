import { getClientKey } from '../domain/clients.js';
import { queryClientsWithAnyValue } from '../domain/queries/clients.js';
import { findAllRecords } from './findAllRecords.js';

const MAX_DISJUNCTION_COUNT = 30;

async function findClientsWithAnyValue(store, field, values) {
  const queries = [];
  for (let index = 0; index < values.length; index += MAX_DISJUNCTION_COUNT) {
    queries.push(
      queryClientsWithAnyValue({ field, values: values.slice(index, index + MAX_DISJUNCTION_COUNT) }),
    );
  }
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
