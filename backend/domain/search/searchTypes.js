import { hasPermission } from '../roles.js';
import { getReference } from '../salesDocuments.js';

const WORDS = { matching: 'word' };
const PREFIXES = { matching: 'prefix' };
const SUBSTRINGS = { matching: 'substring' };

// Indexing, the server's search and the offline search all read this table. `fields` says how each
// searchable field of a record matches; `getText` is for a value that is not text or a list of texts.
export const SEARCH_TYPES = {
  ticket: {
    collection: 'tickets',
    permission: 'workspace.read',
    hasThread: true,
    fields: {
      number: WORDS,
      subject: PREFIXES,
      clientName: PREFIXES,
      requester: { ...PREFIXES, getText: ({ name, address }) => [name, address] },
      participants: WORDS,
    },
  },
  client: {
    collection: 'clients',
    permission: 'workspace.read',
    fields: { name: PREFIXES, domains: PREFIXES, address: WORDS, notes: WORDS },
  },
  contact: {
    collection: 'contacts',
    permission: 'workspace.read',
    fields: { name: PREFIXES, email: PREFIXES, phone: SUBSTRINGS, jobTitle: PREFIXES, clientName: PREFIXES },
  },
  asset: {
    collection: 'assets',
    permission: 'workspace.read',
    fields: {
      name: PREFIXES,
      label: SUBSTRINGS,
      serial: SUBSTRINGS,
      model: PREFIXES,
      clientName: PREFIXES,
    },
  },
  vaultEntry: {
    collection: 'vaultEntries',
    permission: 'site.work',
    fields: { title: PREFIXES, clientName: PREFIXES },
  },
  quote: {
    collection: 'quotes',
    permission: 'sales.work',
    fields: {
      number: { ...WORDS, getText: (number) => getReference('quote', { number }) },
      title: PREFIXES,
      clientName: PREFIXES,
      contactName: PREFIXES,
      lines: { ...WORDS, getText: (lines) => lines.map(({ desc }) => desc) },
    },
  },
  report: {
    collection: 'reports',
    permission: 'reports.read',
    fields: { title: PREFIXES, clientName: PREFIXES },
  },
};

export const SEARCH_TYPE_NAMES = Object.keys(SEARCH_TYPES);

/** Returns those of `types` that `role` may read, in the order in which results are grouped. */
export function getAllowedSearchTypes(role, types = SEARCH_TYPE_NAMES) {
  return SEARCH_TYPE_NAMES.filter(
    (type) => types.includes(type) && hasPermission(role, SEARCH_TYPES[type].permission),
  );
}
