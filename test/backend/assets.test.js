import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { extractText } from 'unpdf';
import { LABELS_PER_FILE } from '../../backend/domain/assetLabels.js';
import { buildAsset, MAX_LINKED_PASSWORD_COUNT } from '../../backend/domain/assets.js';
import { assetCommands } from '../../backend/domain/commands/assets.js';
import { clientCommands } from '../../backend/domain/commands/clients.js';
import { queryWarrantiesEnding } from '../../backend/domain/queries/assets.js';
import { allocateLabels, findTakenLabels } from '../../backend/services/assetLabels.js';
import { startTestBackend } from '../support/backend.js';
import { seedSite } from '../support/site.js';

const backend = await startTestBackend();
let workspace;

beforeEach(async () => {
  workspace = await seedSite(await backend.createWorkspace());
});

const createAsset = (fields) =>
  workspace.run('tech', assetCommands.create, { id: 'new', clientId: 'alder', name: 'Laptop', ...fields });
const updateFirewall = (changes) => workspace.run('tech', assetCommands.update, { id: 'firewall', changes });
const retireFirewall = () =>
  workspace.run('tech', assetCommands.setRetired, { id: 'firewall', retired: true });
const setLinked = (entryId, linked) =>
  workspace.run('tech', assetCommands.setPasswordLinked, { id: 'firewall', entryId, linked });

function seedAssets(count, getLabel = (index) => `T-${index}`) {
  const entries = Array.from({ length: count }, (_, index) => [
    `assets/a${index}`,
    buildAsset(
      { clientId: 'alder', name: `Asset ${index}`, label: getLabel(index) },
      { name: 'Alder Dental' },
    ),
  ]);
  return workspace.seed(Object.fromEntries(entries));
}

async function renderLabelPages(input) {
  const { base64 } = await workspace.run('viewer', assetCommands.renderLabels, { paper: 'a4', ...input });
  return (await extractText(new Uint8Array(Buffer.from(base64, 'base64')))).text;
}

test('sales cannot change assets', async () => {
  for (const command of Object.values(assetCommands).filter(({ mode }) => mode === 'queued')) {
    await assert.rejects(workspace.run('sales', command, {}), { code: 'forbidden' });
  }
});

test('a blank label gets the next number that no asset has', async () => {
  await createAsset({ id: 'typed', label: 'rd-1001' });

  await createAsset({ label: '' });

  assert.equal((await workspace.get('assets/new')).label, 'RD-1002');
});

test('a long run of imported labels is skipped in a few queries', async (context) => {
  await seedAssets(300, (index) => `RD-${1001 + index}`);
  const scope = await workspace.openScope();

  const actual = await scope.transact(async ({ store }) => {
    const find = context.mock.method(store, 'find');
    return { labels: await allocateLabels(store, 1), queryCount: find.mock.callCount() };
  });

  assert.deepEqual(actual, { labels: ['RD-1301'], queryCount: 2 });
});

test('a taken label is found beyond the first page of its range', async () => {
  await seedAssets(300);
  const { store } = await workspace.openScope();
  assert.deepEqual(await findTakenLabels(store, ['A', 'T-99', 'Z']), new Set(['T-99']));
});

test('a label stays reserved after its asset is retired', async () => {
  await retireFirewall();

  await assert.rejects(createAsset({ label: 'ald-7' }), { code: 'exists', field: 'label' });
});

test('an edit leaves the label and password links alone', async () => {
  await updateFirewall({ name: 'Édge router' });

  const { label, passwordIds, sortName } = await workspace.get('assets/firewall');
  assert.deepEqual([label, passwordIds, sortName], ['ALD-7', ['admin'], 'edge router']);
});

test('an asset cannot keep its user when it moves to another client', async () => {
  await workspace.run('tech', clientCommands.create, { id: 'birch', name: 'Birch' });

  await assert.rejects(updateFirewall({ clientId: 'birch' }), { field: 'userContactId' });
});

test('an asset that moves shows its new client', async () => {
  await workspace.run('tech', clientCommands.create, { id: 'birch', name: 'Birch' });

  await updateFirewall({ clientId: 'birch', userContactId: null });

  assert.equal((await workspace.get('assets/firewall')).clientName, 'Birch');
});

test('a retired asset is left out of warranty checks', async () => {
  await updateFirewall({ warrantyEnd: '2030-03-10' });
  await createAsset({ warrantyEnd: '2030-03-10' });

  await retireFirewall();

  const assets = await workspace.find(
    queryWarrantiesEnding({ fromDate: '2030-03-10', toDate: '2030-03-10' }),
  );
  assert.deepEqual(
    assets.map(({ id }) => id),
    ['new'],
  );
});

test('a password can be unlinked', async () => {
  await setLinked('admin', false);

  assert.deepEqual((await workspace.get('assets/firewall')).passwordIds, []);
});

test('an unknown password cannot be linked', async () => {
  await assert.rejects(setLinked('missing', true), { code: 'not-found' });
});

test('a link past the limit is refused', async () => {
  const passwordIds = Array.from({ length: MAX_LINKED_PASSWORD_COUNT }, (_, index) => `p${index}`);
  await workspace.transact(({ store }) => store.update('assets/firewall', { passwordIds }));

  await assert.rejects(setLinked('admin', true), { code: 'limit' });
});

test('a printed label names the asset, its client and the workspace', async () => {
  const [text] = await renderLabelPages({ assetId: 'firewall' });

  assert.match(text, /ALD-7\s+Practice firewall\s+Alder Dental\s+Test MSP/);
});

test('a Japanese name is printed', async () => {
  await updateFirewall({ name: '受付のパソコン' });

  const [text] = await renderLabelPages({ assetId: 'firewall' });

  assert.match(text, /受付のパソコン/);
});

for (const [description, name] of [
  ['a script', 'ኮምፒውተር'],
  ['a symbol', 'Rack ⌭'],
]) {
  test(`a name with ${description} that no font covers is replaced by the asset's model`, async () => {
    await updateFirewall({ name, model: 'FortiGate 60F' });

    const [text] = await renderLabelPages({ clientId: 'alder' });

    assert.match(text, /ALD-7\s+FortiGate 60F\s+Alder Dental/);
  });
}

for (const [paper, expectedCounts] of [
  ['a4', [24, 7]],
  ['letter', [30, 1]],
]) {
  test(`31 labels fill ${paper} sheets as ${expectedCounts.join(' and ')}`, async () => {
    await seedAssets(30);

    const pages = await renderLabelPages({ paper, clientId: 'alder' });

    assert.deepEqual(
      pages.map((text) => text.match(/Test MSP/g).length),
      expectedCounts,
    );
  });
}

test('the second file of labels starts where the first ends', async () => {
  await seedAssets(LABELS_PER_FILE);

  const [text] = await renderLabelPages({ fileIndex: 1 });

  assert.deepEqual(text.match(/\b[A-Z]+-\d+/g), ['ALD-7']);
});
