import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildClient } from '../../backend/domain/clients.js';
import { noteCommands } from '../../backend/domain/commands/notes.js';
import { reportCommands } from '../../backend/domain/commands/reports.js';
import { MAX_QUERY_LENGTH, MAX_RESULT_COUNT, searchCommands } from '../../backend/domain/commands/search.js';
import { buildMessage } from '../../backend/domain/messages.js';
import { getSearchCollection, INDEXING_PAGE_SIZE } from '../../backend/domain/queries/search.js';
import { buildTicket } from '../../backend/domain/tickets.js';
import { reindexWorkspace } from '../../backend/services/search/reindexWorkspace.js';
import { indexRecords } from '../../backend/services/search/indexRecords.js';
import { startTestBackend } from '../support/backend.js';
import { deliverMail } from '../support/deliverMail.js';

const backend = await startTestBackend();

async function createWorkspaceWith(fieldsByPath) {
  const workspace = await backend.createWorkspace();
  await workspace.transact(({ store }) =>
    Object.entries(fieldsByPath).forEach((entry) => store.create(...entry)),
  );
  return workspace;
}

async function searchGroups(workspace, text, { member = 'owner', ...input } = {}) {
  await workspace.drainJobs();
  return (await workspace.run(member, searchCommands.query, { text, ...input })).groups;
}

async function searchResults(...parameters) {
  return (await searchGroups(...parameters)).flatMap(({ results }) => results);
}

async function searchIds(...parameters) {
  return (await searchResults(...parameters)).map(({ record }) => record.id);
}

test('a ticket number comes before a newer subject that has the same digits', async () => {
  const workspace = await createWorkspaceWith({
    'tickets/numbered': buildTicket({ number: 4625, subject: 'Printer jam' }, 1000),
    'tickets/event': buildTicket({ number: 4700, subject: 'Event 4625' }, 2000),
  });

  assert.deepEqual(await searchIds(workspace, '4625'), ['numbered', 'event']);
});

test('every word must match, across subject, mail and notes', async () => {
  const workspace = await backend.createWorkspace();
  const { ticketId } = await deliverMail(workspace, {
    subject: 'Scanner fault',
    text: 'The Café constructor called.',
  });
  await deliverMail(workspace, { subject: 'Scanner fault', text: 'Nothing else.' });
  await workspace.run('tech', noteCommands.add, { id: 'note', ticketId, text: 'Needs firmware' });

  assert.deepEqual(await searchIds(workspace, 'SCAN cafe constructor firmware'), [ticketId]);
});

test('a result says where it matched', async () => {
  const workspace = await backend.createWorkspace();
  await deliverMail(workspace, { text: 'The fuser smells hot.' });

  const [{ match }] = await searchResults(workspace, 'fuser');

  assert.deepEqual(
    [match.field, match.authorName, match.snippet],
    ['mail', 'Dana Whitlock', 'The fuser smells hot.'],
  );
});

test('a word at the end of a very long mail is found, with its snippet', async () => {
  const workspace = await backend.createWorkspace();
  const lines = Array.from({ length: 12_000 }, (_, index) => `event${index}`);
  await deliverMail(workspace, { text: `${lines.join('\n')}\nThe 服务器故障 is the cause.` });

  const [{ match }] = await searchResults(workspace, 'scanner 服务器');

  assert.match(match.snippet, /The 服务器故障 is the cause\.$/);
});

test('a ticket with several entries is listed once and does not crowd out others', async () => {
  const workspace = await backend.createWorkspace();
  const older = await deliverMail(workspace);
  const longer = await deliverMail(workspace, {
    text: Array.from({ length: 16_000 }, (_, index) => `w${index}`).join(' '),
  });

  assert.deepEqual(await searchIds(workspace, 'scanner', { limit: 2 }), [longer.ticketId, older.ticketId]);
});

test('an edited note is no longer found by its old words', async () => {
  const workspace = await backend.createWorkspace();
  const { ticketId } = await deliverMail(workspace);
  await workspace.run('tech', noteCommands.add, { id: 'note', ticketId, text: 'zebra' });
  await workspace.drainJobs();

  await workspace.run('tech', noteCommands.edit, { ticketId, noteId: 'note', text: 'giraffe' });

  assert.deepEqual(await searchIds(workspace, 'zebra'), []);
  assert.deepEqual(await searchIds(workspace, 'giraffe'), [ticketId]);
});

test('each role finds only the types that it may read', async () => {
  const workspace = await createWorkspaceWith({
    'tickets/t': buildTicket({ subject: 'Alder' }, 1),
    ...Object.fromEntries(['clients/r', 'contacts/r', 'assets/r'].map((path) => [path, { name: 'Alder' }])),
    ...Object.fromEntries(
      ['vaultEntries/r', 'quotes/r', 'reports/r'].map((path) => [path, { title: 'Alder' }]),
    ),
  });
  const gatedTypesByMember = {
    owner: ['vaultEntry', 'quote', 'report'],
    admin: ['vaultEntry', 'quote', 'report'],
    lead: ['vaultEntry', 'report'],
    tech: ['vaultEntry'],
    sales: ['quote', 'report'],
    viewer: [],
  };

  for (const [member, gatedTypes] of Object.entries(gatedTypesByMember)) {
    const types = (await searchGroups(workspace, 'ald', { member })).map(({ type }) => type);
    assert.deepEqual(types, ['ticket', 'client', 'contact', 'asset', ...gatedTypes], member);
  }
});

test('a generated report is found by its kind, period and client', async () => {
  const workspace = await createWorkspaceWith({ 'clients/alder': buildClient({ name: 'Alder Dental' }) });
  const input = { kind: 'qbr', month: '2026-04', clientId: 'alder' };
  const { reportId } = await workspace.run('lead', reportCommands.generate, input, {
    now: Date.UTC(2026, 7),
  });

  assert.deepEqual(await searchIds(workspace, 'qbr q2 2026 alder'), [reportId]);
});

test("a search does not find another workspace's records", async () => {
  const otherWorkspace = await createWorkspaceWith({ 'clients/c': buildClient({ name: 'Alder' }) });
  await otherWorkspace.drainJobs();

  assert.deepEqual(await searchIds(await backend.createWorkspace(), 'alder'), []);
});

test('results are newest first and say when there are more', async () => {
  const workspace = await createWorkspaceWith(
    Object.fromEntries(
      [1, 2, 3].map((index) => [`tickets/t${index}`, buildTicket({ subject: 'VPN' }, index)]),
    ),
  );

  const [{ results, hasMore }] = await searchGroups(workspace, 'vpn', { limit: 2 });

  assert.deepEqual([results.map(({ record }) => record.id), hasMore], [['t3', 't2'], true]);
});

test('a deleted record leaves the index', async () => {
  const workspace = await createWorkspaceWith({ 'quotes/q': { title: 'Laptops', createdAt: 5 } });
  await workspace.drainJobs();

  await workspace.transact(({ store }) => store.delete('quotes/q'));
  await workspace.drainJobs();

  assert.deepEqual(await workspace.list(getSearchCollection('quote')), []);
});

test('a transaction that writes 300 records enqueues one job', async () => {
  const entries = Array.from({ length: 300 }, (_, index) => [
    `clients/c${index}`,
    buildClient({ name: `C${index}` }),
  ]);

  const workspace = await createWorkspaceWith(Object.fromEntries(entries));

  assert.equal((await workspace.list('jobs')).length, 1);
});

test('a change to no searchable text enqueues no job', async () => {
  const workspace = await backend.createWorkspace();
  await workspace.seed({ 'tickets/t': buildTicket({}, 1), 'tickets/t/notes/n': { text: 'Hello' } });

  await workspace.transact(({ store }) => {
    store.update('tickets/t', { priority: 'high' });
    store.update('tickets/t/notes/n', {}, { addTo: { seenBy: ['member'] } });
  });

  assert.deepEqual(await workspace.list('jobs'), []);
});

test('a job that read its record earlier does not overwrite a later one', async () => {
  const workspace = await createWorkspaceWith({ 'clients/c': buildClient({ name: 'Renamed' }) });
  await workspace.drainJobs();

  await indexRecords(await workspace.openScope(), {
    type: 'client',
    records: [{ id: 'c', name: 'Former' }],
    indexedAt: 0,
  });

  assert.deepEqual(await searchIds(workspace, 'renamed'), ['c']);
});

test('reindexing covers every page of records and removes orphaned entries', async () => {
  const workspace = await backend.createWorkspace();
  const entries = Array.from({ length: INDEXING_PAGE_SIZE + 1 }, (_, index) => [
    `clients/c${index}`,
    buildClient({ name: `Firm ${index}` }),
  ]);
  await workspace.seed({
    ...Object.fromEntries(entries),
    [`${getSearchCollection('client')}/orphan`]: { indexedAt: 1 },
  });

  const recordCount = await reindexWorkspace(await workspace.openScope());

  assert.equal(recordCount, INDEXING_PAGE_SIZE + 1);
  assert.equal((await workspace.list(getSearchCollection('client'))).length, INDEXING_PAGE_SIZE + 1);
});

test('reindexing gives each ticket its own mail and notes', async () => {
  const workspace = await backend.createWorkspace();
  const ticketIds = ['first', 'last'];
  for (const id of ticketIds) {
    await workspace.seed({
      [`tickets/${id}`]: buildTicket({}, 1),
      [`tickets/${id}/messages/message`]: buildMessage({ bodyHtml: `${id}mail`, sentAt: 1 }),
      [`tickets/${id}/notes/note`]: { text: `${id}note`, createdAt: 1 },
    });
  }

  await reindexWorkspace(await workspace.openScope());

  for (const id of ticketIds) assert.deepEqual(await searchIds(workspace, `${id}mail ${id}note`), [id]);
});

test('punctuation alone finds nothing', async () => {
  const workspace = await createWorkspaceWith({ 'clients/c': buildClient({ name: 'Alder' }) });

  assert.deepEqual(await searchIds(workspace, '`.*[/]~'), []);
});

test('a query or page over its limit is refused', async () => {
  const workspace = await backend.createWorkspace();

  await assert.rejects(searchIds(workspace, 'a'.repeat(MAX_QUERY_LENGTH + 1)), { field: 'text' });
  await assert.rejects(searchIds(workspace, 'a', { limit: MAX_RESULT_COUNT + 1 }), { field: 'limit' });
});
