import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { clientCommands, contactCommands } from '../../backend/domain/commands/clients.js';
import { queryClients, queryClientsByDomain } from '../../backend/domain/queries/clients.js';
import { startTestBackend } from '../support/backend.js';
import { seedSite } from '../support/site.js';

const backend = await startTestBackend();
let workspace;

beforeEach(async () => {
  workspace = await seedSite(await backend.createWorkspace());
});

const createClient = (fields) =>
  workspace.run('sales', clientCommands.create, { id: 'birch', name: 'Birch', ...fields });
const updateAlder = (changes) => workspace.run('tech', clientCommands.update, { id: 'alder', changes });
const setAlderArchived = (archived) =>
  workspace.run('tech', clientCommands.setArchived, { id: 'alder', archived });
const createDanaAt = (clientId) =>
  workspace.run('tech', contactCommands.create, {
    id: 'other',
    clientId,
    name: 'Dana',
    email: 'DANA@alder.example',
  });

test('a viewer can run no client or contact command', async () => {
  for (const command of [...Object.values(clientCommands), ...Object.values(contactCommands)]) {
    await assert.rejects(workspace.run('viewer', command, {}), { code: 'forbidden' });
  }
});

test('a client name is unique whatever its case and accents', async () => {
  await assert.rejects(createClient({ name: 'ÁLDER dental' }), { code: 'exists', field: 'name' });
});

test('a mail domain belongs to one client', async () => {
  await assert.rejects(createClient({ domains: 'alder.example' }), { code: 'exists', field: 'domains' });
});

test('the name and domain that a client gave up are free for another', async () => {
  await updateAlder({ name: 'Alder Smiles', domains: 'smiles.example' });

  await assert.doesNotReject(createClient({ name: 'Alder Dental', domains: 'alder.example' }));
});

for (const [field, value] of Object.entries({ name: 'Alder Smiles', domains: 'smiles.example' })) {
  test(`an edit of a client's ${field} reserves the new value`, async () => {
    await updateAlder({ [field]: value });

    await assert.rejects(createClient({ [field]: value }), { code: 'exists', field });
  });
}

test('a tier that the workspace lacks is refused', async () => {
  await assert.rejects(createClient({ tier: 'Gold' }), { code: 'invalid', field: 'tier' });
});

test('edits of different fields both stand', async () => {
  await updateAlder({ notes: 'Rack is upstairs' });
  await updateAlder({ address: '14 Alder Court' });

  const { notes, address, domains } = await workspace.get('clients/alder');
  assert.deepEqual([notes, address, domains], ['Rack is upstairs', '14 Alder Court', ['alder.example']]);
});

test('a new client name reaches every record that shows it, past one page', async () => {
  const timeEntry = { clientId: 'alder', clientName: 'Alder Dental' };
  await workspace.seed(
    Object.fromEntries(Array.from({ length: 205 }, (_, index) => [`timeEntries/e${index}`, timeEntry])),
  );

  await updateAlder({ name: 'Alder Smiles' });
  await workspace.drainJobs();

  const records = await Promise.all(
    ['contacts', 'assets', 'vaultEntries', 'timeEntries'].map(workspace.list),
  );
  assert.deepEqual(new Set(records.flat().map(({ clientName }) => clientName)), new Set(['Alder Smiles']));
});

test('an archived client leaves the list and stops matching mail', async () => {
  await setAlderArchived(true);

  assert.deepEqual(await workspace.find(queryClients()), []);
  assert.deepEqual(await workspace.find(queryClientsByDomain({ domain: 'alder.example' })), []);
});

test('a client cannot be restored while another has taken its domain', async () => {
  await setAlderArchived(true);
  await createClient({ domains: 'alder.example' });

  await assert.rejects(setAlderArchived(false), { message: 'alder.example already belongs to Birch.' });
});

test('a restored client takes its domain back from one that is now archived', async () => {
  await setAlderArchived(true);
  await createClient({ domains: 'alder.example' });
  await workspace.run('tech', clientCommands.setArchived, { id: 'birch', archived: true });
  await setAlderArchived(false);

  await assert.rejects(createClient({ id: 'cedar', name: 'Cedar', domains: 'alder.example' }), {
    message: 'alder.example already belongs to Alder Dental.',
  });
});

test('an address is refused for a second contact of the same client', async () => {
  await assert.rejects(createDanaAt('alder'), { code: 'exists', field: 'email' });
});

test('one address can be a contact of two clients', async () => {
  await createClient();

  await createDanaAt('birch');

  assert.equal((await workspace.get('contacts/other')).clientName, 'Birch');
});

test('a contact of an unknown client is refused', async () => {
  await assert.rejects(createDanaAt('missing'), { code: 'not-found' });
});
