import { buildPrefixFilters } from './buildPrefixFilters.js';
import { defineQuery } from './defineQuery.js';

const BY_NAME = [['sortName', 'asc']];
const IS_ACTIVE = ['archived', '==', false];

export const queryClients = defineQuery({
  permission: 'workspace.read',
  samples: [{}, { prefix: 'a' }],
  build: ({ archived = false, prefix }) => ({
    collection: 'clients',
    where: [['archived', '==', archived], ...buildPrefixFilters('sortName', prefix)],
    orderBy: BY_NAME,
    limit: 100,
  }),
});

export const queryClientsByDomain = defineQuery({
  permission: 'workspace.read',
  samples: [{ domain: 'example.com' }],
  build: ({ domain }) => ({
    collection: 'clients',
    where: [IS_ACTIVE, ['domains', 'array-contains', domain.toLowerCase()]],
    limit: 2,
  }),
});

/** Includes archived clients. */
export const queryClientsBySortName = defineQuery({
  permission: null,
  samples: [{ sortName: 'a' }],
  build: ({ sortName }) => ({ collection: 'clients', where: [['sortName', '==', sortName]], limit: 2 }),
});

export const queryClientContacts = defineQuery({
  permission: 'workspace.read',
  samples: [{ clientId: 'c' }, { clientId: 'c', prefix: 'a' }],
  build: ({ clientId, archived = false, prefix }) => ({
    collection: 'contacts',
    where: [
      ['clientId', '==', clientId],
      ['archived', '==', archived],
      ...buildPrefixFilters('sortName', prefix),
    ],
    orderBy: BY_NAME,
    limit: 100,
  }),
});

export const queryContactsByEmail = defineQuery({
  permission: 'workspace.read',
  samples: [{ email: 'a@example.com' }],
  build: ({ email }) => ({
    collection: 'contacts',
    where: [IS_ACTIVE, ['email', '==', email.toLowerCase()]],
    limit: 20,
  }),
});

/** Contacts of every client whose name starts with `prefix`. */
export const queryContactSuggestions = defineQuery({
  permission: 'workspace.read',
  samples: [{}, { prefix: 'a' }],
  build: ({ prefix }) => ({
    collection: 'contacts',
    where: [IS_ACTIVE, ...buildPrefixFilters('sortName', prefix)],
    orderBy: BY_NAME,
  }),
});

/** The records of `collection` that belong to a client, in id order. */
export const queryRecordsOfClient = defineQuery({
  permission: null,
  samples: [{ collection: 'contacts', clientId: 'c' }],
  build: ({ collection, clientId }) => ({ collection, where: [['clientId', '==', clientId]], limit: 200 }),
});
