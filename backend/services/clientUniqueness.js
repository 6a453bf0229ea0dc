import { getClientKey } from '../domain/clients.js';
import { CommandError } from '../domain/errors.js';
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

/** Throws when another of `storedClients` has `name` or, unless it is archived, one of `domains`. */
export function assertClientUnique({ id, name, domains = [] }, storedClients) {
  const otherClients = storedClients.filter((client) => client.id !== id);
  const key = name && getClientKey({ name });
  const nameOwner = key && otherClients.find(({ sortName }) => sortName === key);
  if (nameOwner) {
    const message = nameOwner.archived
      ? `${nameOwner.name} is an archived client. Restore it instead.`
      : `${nameOwner.name} is already a client.`;
    throw new CommandError('exists', message, 'name');
  }
  for (const domain of domains) {
    const owner = otherClients.find((client) => !client.archived && client.domains.includes(domain));
    if (owner) throw new CommandError('exists', `${domain} already belongs to ${owner.name}.`, 'domains');
  }
}
