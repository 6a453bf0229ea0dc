import { deleteDoc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WORKSPACE_PATH } from '../../backend/domain/paths.js';
import { getReference, isAllowed, startRulesEnvironment } from './environment.js';

const MANAGERS = ['owner', 'admin'];
const EVERYONE = [...MANAGERS, 'lead', 'tech', 'sales', 'viewer'];

const toRecordPaths = (collections) => collections.map((collection) => `${collection}/record`);

// Every record belongs to the technician. The roles are spelled out, independently of domain/roles.js.
const READ_ACCESS = [
  { readers: EVERYONE, paths: [WORKSPACE_PATH] },
  {
    readers: EVERYONE,
    paths: toRecordPaths([
      'members',
      'tickets',
      'tickets/t/messages',
      'tickets/t/notes',
      'tickets/t/presence',
      'ticketEvents',
      'clients',
      'contacts',
      'assets',
      'radarItems',
      'processes',
      'checklists',
      'renewals',
      'absences',
    ]),
  },
  { readers: [...MANAGERS, 'lead', 'tech'], paths: toRecordPaths(['vaultEntries']) },
  {
    readers: [...MANAGERS, 'sales'],
    paths: toRecordPaths(['quotes', 'invoices', 'contracts', 'agreements', 'products']),
  },
  { readers: [...MANAGERS, 'lead', 'sales'], paths: toRecordPaths(['reports']) },
  {
    readers: [...MANAGERS, 'lead', 'tech'],
    paths: toRecordPaths(['timeEntries', 'timers', 'timesheets', 'shifts']),
  },
  { readers: [...MANAGERS, 'tech'], paths: toRecordPaths(['timeOff', 'reviews']) },
  { readers: MANAGERS, paths: ['settings/entitlements', 'settings/rates', 'vaultAccess/record'] },
  { readers: ['tech'], paths: toRecordPaths(['members/tech/readMarks', 'members/tech/alerts']) },
  { readers: [...MANAGERS, 'lead', 'tech', 'sales'], paths: toRecordPaths(['savedReplies']) },
  {
    readers: [],
    paths: toRecordPaths([
      'clientKeys',
      'counters',
      'importRevisions',
      'jobs',
      'receipts',
      'secrets',
      'vaultSecrets',
    ]),
  },
];

const RECORD = { memberId: 'tech', authorId: 'tech', ownerId: null };

const { members, outsiders, seed } = await startRulesEnvironment('collections');
await seed(Object.fromEntries(READ_ACCESS.flatMap(({ paths }) => paths.map((path) => [path, RECORD]))));

async function listAllowedClients(path, sendRequest) {
  const clients = Object.entries({ ...members, ...outsiders });
  const results = await Promise.all(clients.map(([, db]) => isAllowed(sendRequest(getReference(db, path)))));
  return clients.map(([name]) => name).filter((name, index) => results[index]);
}

for (const { readers, paths } of READ_ACCESS) {
  for (const path of paths) {
    test(`${path} is read by ${readers.join(', ') || 'the server'} only`, async () => {
      assert.deepEqual(await listAllowedClients(path, getDoc), readers);
    });

    test(`no client can create, update or delete ${path}`, async () => {
      assert.deepEqual(await listAllowedClients(`${path}-new`, (reference) => setDoc(reference, RECORD)), []);
      assert.deepEqual(
        await listAllowedClients(path, (reference) => updateDoc(reference, { seats: 99 })),
        [],
      );
      assert.deepEqual(await listAllowedClients(path, deleteDoc), []);
    });
  }
}

for (const collection of ['timeEntries', 'timers', 'timesheets', 'shifts', 'timeOff', 'reviews']) {
  test(`a technician cannot read a colleague's ${collection}`, async () => {
    await seed({ [`${collection}/colleague`]: { memberId: 'sales' } });
    assert.equal(await isAllowed(getDoc(getReference(members.tech, `${collection}/colleague`))), false);
  });
}
