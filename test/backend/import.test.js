import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { exportRecords } from '../../backend/controllers/recordExport.controller.js';
import { importBatchCommands, importCommands } from '../../backend/domain/commands/imports.js';
import { vaultCommands } from '../../backend/domain/commands/vault.js';
import { IMPORT_BATCH_SIZE, IMPORT_TYPES } from '../../backend/domain/imports/importTypes.js';
import { apiRoutes } from '../../backend/routes/index.js';
import { startTestBackend } from '../support/backend.js';
import { createTestImporter } from '../support/importFile.js';

const backend = await startTestBackend();
const tiers = ['Standard', 'Premium'];
const MARKER_SECRET = ' marker-7Qx,"z ';
const TEXTS_BY_TYPE = {
  clients: 'Name,Tier,Domains,Notes\nAlder Dental,premium,alder.example,=1+1\nO’Hara Law,,,',
  contacts:
    "Company,First name,Last name,E-mail,Phone\nalder dental,Pat,Lee,Pat@Alder.example,+1 555 010 0142\nO'Hara Law,Kim,Park,,",
  assets:
    'Client,Name,Label,Serial,Warranty end,User\nAlder Dental,Reception PC,ad-1,S1,2027-03-25,Pat Lee\nAlder Dental,Printer,,,,',
  passwords:
    'Client,Title,Username,Password\nAlder Dental,Router,admin," marker-7Qx,""z "\n,Our registrar,ops,another',
};
let workspace;

beforeEach(async () => {
  workspace = await backend.createWorkspace({ tiers });
  await importText('clients');
});

function importText(type, text = TEXTS_BY_TYPE[type], runOptions = {}) {
  return createTestImporter(workspace, { type, text, tiers }).run(runOptions);
}

async function importEverything() {
  for (const type of ['contacts', 'assets', 'passwords']) await importText(type);
}

async function findRecord(collection, sortName) {
  return (await workspace.list(collection)).find((record) => record.sortName === sortName);
}

function buildAssetsText(rowCount) {
  return `Client,Name,Label\n${Array.from({ length: rowCount }, (_, index) => `Alder Dental,PC,L-${index}`).join('\n')}`;
}

test('a client takes the tier that its row names, or the first tier', async () => {
  assert.deepEqual(
    (await workspace.list('clients')).map(({ tier }) => tier),
    ['Premium', 'Standard'],
  );
});

test('an asset is linked to its client and its user', async () => {
  await importEverything();
  const contact = await findRecord('contacts', 'pat lee');
  const { label, clientId, userContactId } = await findRecord('assets', 'reception pc');
  assert.deepEqual(
    { label, clientId, userContactId },
    { label: 'AD-1', clientId: contact.clientId, userContactId: contact.id },
  );
});

test('a second run of each file adds nothing', async () => {
  await importEverything();
  for (const type of Object.keys(TEXTS_BY_TYPE)) {
    assert.deepEqual(
      await importText(type),
      { addedCount: 0, storedCount: 2, errors: [], remainingCount: 0 },
      type,
    );
  }
});

const NEW_ROW_TEXTS_BY_TYPE = {
  clients: 'Name\nNew',
  contacts: 'Client,Name\nAlder Dental,New',
  assets: 'Client,Name\nAlder Dental,New',
  passwords: 'Title,Password\nNew,secret',
};

async function countNewRecords(type) {
  const records = await workspace.list(IMPORT_TYPES[type].collection);
  return records.filter(({ sortName }) => sortName === 'new').length;
}

for (const [type, text] of Object.entries(NEW_ROW_TEXTS_BY_TYPE)) {
  test(`${type} that another admin imports between the plan and its batch are not doubled`, async () => {
    const importer = createTestImporter(workspace, {
      type,
      text,
      memberKey: 'owner',
      beforeCall: (command) => command === importBatchCommands[type] && importText(type, text),
    });

    await assert.rejects(importer.run(), { code: 'conflict' });

    assert.equal(await countNewRecords(type), 1);
  });
}

test('of two concurrent batches from the same revision, one is applied', async () => {
  const { id: clientId } = await findRecord('clients', 'alder dental');
  const sendBatch = (memberKey) =>
    workspace.run(memberKey, importBatchCommands.contacts, {
      records: [{ id: memberKey, clientId, name: 'New' }],
      expectedRevision: 0,
    });

  await Promise.allSettled(['owner', 'admin'].map(sendBatch));

  assert.equal(await countNewRecords('contacts'), 1);
});

test('an import whose preview is older than another import adds only what is still missing', async () => {
  const importer = createTestImporter(workspace, { type: 'clients', text: 'Name\nNew\nNewer' });
  await importer.loadPlan();
  await importText('clients', NEW_ROW_TEXTS_BY_TYPE.clients);

  const { addedCount, storedCount } = await importer.run();

  assert.deepEqual({ addedCount, storedCount }, { addedCount: 1, storedCount: 1 });
});

test('errors name their row and column, and the other rows are added', async () => {
  const text =
    'Company,Name,E-mail\nNobody Ltd,Al,\nAlder Dental,Bo,not-an-address\nAlder Dental,Cy,\nAlder Dental,cy,';
  const { addedCount, errors } = await importText('contacts', text);
  assert.equal(addedCount, 1);
  assert.deepEqual(
    errors.map(({ rowNumber, column }) => [rowNumber, column]),
    [
      [2, 'Company'],
      [3, 'E-mail'],
      [5, null],
    ],
  );
});

test("a row cannot take another client's mail domain", async () => {
  const { errors } = await importText('clients', 'Name,Domains\nImpostor,alder.example');
  assert.deepEqual(errors, [
    { rowNumber: 2, column: 'Domains', message: 'alder.example already belongs to Alder Dental.' },
  ]);
});

test('the server refuses a taken name or domain, stored or earlier in the batch', async () => {
  const newClients = Array.from({ length: 35 }, (_, index) => ({
    id: `new-${index}`,
    name: `New ${index}`,
    domains: [`new-${index}.example`],
  }));
  const conflictingClients = [
    { id: 'stored-name', name: 'ALDER DENTAL' },
    { id: 'stored-domain', name: 'Other', domains: ['alder.example'] },
    { id: 'batch-name', name: 'new 0' },
    { id: 'batch-domain', name: 'Another', domains: ['new-0.example'] },
  ];
  const { failures } = await workspace.run('admin', importBatchCommands.clients, {
    records: [...newClients, ...conflictingClients],
    expectedRevision: 1,
  });
  assert.deepEqual(
    failures.map(({ id }) => id),
    conflictingClients.map(({ id }) => id),
  );
});

test('a client is not doubled by a different apostrophe', async () => {
  assert.equal((await importText('clients', "Name\nO'Hara Law")).storedCount, 1);
});

test('a contact with an empty phone takes its mobile number', async () => {
  await importText('contacts', 'Company,Name,Business Phone,Mobile Phone\nAlder Dental,Pat,,555 0142');
  assert.equal((await workspace.list('contacts'))[0].phone, '555 0142');
});

test('a display name is not extended by its last name', async () => {
  await importText('contacts', 'Company,Display name,Last name\nAlder Dental,"Lee, Pat",Lee');
  assert.equal((await workspace.list('contacts'))[0].name, 'Lee, Pat');
});

test('an allocated label never takes one that a later row names', async () => {
  await importText('assets', 'Client,Name,Label\nAlder Dental,Switch,\nAlder Dental,Router,RD-1001');
  assert.deepEqual(
    (await workspace.list('assets')).map(({ label }) => label),
    ['RD-1002', 'RD-1001'],
  );
});

test('the server refuses a taken label or a missing client that the app did not catch', async () => {
  await importEverything();
  const { clientId } = await findRecord('assets', 'printer');
  const records = [
    { id: 'taken', clientId, name: 'PC', label: 'AD-1' },
    { id: 'orphan', clientId: 'missing', name: 'PC' },
  ];
  const { failures } = await workspace.run('admin', importBatchCommands.assets, {
    records,
    expectedRevision: 1,
  });
  assert.deepEqual(
    failures.map(({ id }) => id),
    ['taken', 'orphan'],
  );
});

test('a stopped import is completed by importing the file again', async () => {
  const text = buildAssetsText(IMPORT_BATCH_SIZE + 10);
  const controller = new AbortController();
  const stopped = await importText('assets', text, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  const resumed = await importText('assets', text);

  assert.equal(stopped.remainingCount, 10);
  assert.deepEqual([resumed.storedCount, resumed.addedCount], [IMPORT_BATCH_SIZE, 10]);
});

test('an imported password decrypts to exactly what the file held', async () => {
  await importText('passwords');
  const { id } = await findRecord('vaultEntries', 'router');
  const { value } = await workspace.run('tech', vaultCommands.decrypt, {
    id,
    field: 'secret',
    action: 'reveal',
  });
  assert.equal(value, MARKER_SECRET);
});

test('an imported password is in no document, receipt or export', async () => {
  await importText('passwords');
  await workspace.drainJobs();
  const collections = await backend.services.db.doc(`workspaces/${workspace.id}`).listCollections();
  const records = await Promise.all(collections.map(({ id }) => workspace.list(id)));
  const { text } = await workspace.run('admin', importCommands.export, { type: 'passwords' });

  assert.match(text, /Router/);
  assert.doesNotMatch(JSON.stringify([records, text]), /marker-7Qx/i);
});

test('the api function does not accept passwords', () => {
  assert.ok(apiRoutes.every(({ command }) => command !== importBatchCommands.passwords));
});

test('an export imports into another workspace with the same content', async () => {
  await importEverything();
  const source = workspace;
  workspace = await backend.createWorkspace({ tiers });
  for (const type of ['clients', 'contacts', 'assets']) {
    const { text } = await source.run('admin', importCommands.export, { type });
    await importText(type, text);
    assert.equal((await workspace.run('admin', importCommands.export, { type })).text, text);
  }
});

test('a batch of more than 250 rows is refused', async () => {
  const records = Array.from({ length: 251 }, (_, index) => ({ id: `new-${index}`, name: `New ${index}` }));
  await assert.rejects(
    workspace.run('admin', importBatchCommands.clients, { records, expectedRevision: 1 }),
    { code: 'invalid' },
  );
});

test('an export of more than 100,000 records is refused', async () => {
  const store = { aggregate: async () => ({ count: 100_001 }) };
  await assert.rejects(exportRecords({ store }, { type: 'assets' }), { code: 'too-many' });
});

test('a lead can neither import nor export', async () => {
  const records = [{ id: 'new', clientId: 'any', name: 'Name', title: 'Title', secret: 'secret' }];
  for (const command of [...Object.values(importBatchCommands), ...Object.values(importCommands)]) {
    await assert.rejects(workspace.run('lead', command, { type: 'clients', records }), { code: 'forbidden' });
  }
});
