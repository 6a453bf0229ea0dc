import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryClientContacts, queryClients } from '../../backend/domain/queries/clients.js';
import { listParentPaths } from '../../backend/domain/queries/listParentPaths.js';
import { queryTicketNotes } from '../../backend/domain/queries/notes.js';
import { queryAssetTickets } from '../../backend/domain/queries/tickets.js';

const CASES = [
  ['an id filter names its record', queryClientContacts({ clientId: 'alder' }), ['clients/alder']],
  ['an id list filter names its record', queryAssetTickets({ assetId: 'laptop' }), ['assets/laptop']],
  ['a subcollection names its owner', queryTicketNotes({ ticketId: 'printer' }), ['tickets/printer']],
  ['a whole collection has no parent', queryClients(), []],
];

for (const [title, query, expectedPaths] of CASES) {
  test(title, () => assert.deepEqual(listParentPaths(query), expectedPaths));
}
