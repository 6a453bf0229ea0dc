import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRecord, updateRecord } from '../../backend/domain/patches.js';
import { loadDiskCache } from '../../frontend/src/services/cache/diskCache.js';
import { createLiveQueries } from '../../frontend/src/services/cache/liveQueries.js';
import { createRecordCache } from '../../frontend/src/services/cache/recordCache.js';
import { createVersionedStorage } from '../../frontend/src/services/versionedStorage.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { waitUntil } from '../support/waitUntil.js';

const UNASSIGNED = { collection: 'tickets', where: [['assigneeId', '==', null]], orderBy: [], limit: 3 };
const TAKE_ITEM = { id: 'item', state: 'queued', patches: [updateRecord('tickets/a', { assigneeId: 'me' })] };

const buildTicket = (id, fields) => ({ id, assigneeId: null, writtenAt: 1, ...fields });

async function openTestCache({ deviceStorage = createMemoryStorage(), maxTotalBytes } = {}) {
  const listeners = [];
  function listen(target, onUpdate, onError) {
    listeners.push({ onUpdate, onError });
    return () => {};
  }
  const diskCache = await loadDiskCache(createVersionedStorage(deviceStorage, 'cache/'), { maxTotalBytes });
  const recordCache = createRecordCache(diskCache);
  const liveQueries = createLiveQueries({ source: { listen }, recordCache, diskCache });
  liveQueries.subscribe(UNASSIGNED);

  function emitSnapshot(records, fromCache = false) {
    listeners.at(-1).onUpdate({ changedRecords: records, ids: records.map(({ id }) => id), fromCache });
  }
  const listIds = () => Object.keys(recordCache.store.getState().tickets ?? {}).sort();
  return { ...recordCache, deviceStorage, diskCache, liveQueries, listeners, emitSnapshot, listIds };
}

test('a queued patch shows at once', async () => {
  const cache = await openTestCache();
  cache.emitSnapshot([buildTicket('a')]);

  cache.setOutboxItems([TAKE_ITEM]);

  assert.equal(cache.getRecord('tickets/a').assigneeId, 'me');
});

test('an applied patch stays over a snapshot from before its commit', async () => {
  const cache = await openTestCache();
  cache.setOutboxItems([{ ...TAKE_ITEM, state: 'applied', writtenAt: 10 }]);

  cache.emitSnapshot([buildTicket('a', { writtenAt: 9 })]);

  assert.equal(cache.getRecord('tickets/a').assigneeId, 'me');
});

test('an applied patch gives way to a later server change', async () => {
  const cache = await openTestCache();
  cache.setOutboxItems([{ ...TAKE_ITEM, state: 'applied', writtenAt: 10 }]);

  cache.emitSnapshot([buildTicket('a', { writtenAt: 11 })]);

  assert.equal(cache.getRecord('tickets/a').assigneeId, null);
});

test('a record that the server created and then deleted does not return from its patch', async () => {
  const cache = await openTestCache();
  const patches = [createRecord('tickets/a', { assigneeId: null })];
  const item = { id: 'item', state: 'applied', writtenAt: 10, patches };
  cache.setOutboxItems([item]);
  cache.emitSnapshot([buildTicket('a', { writtenAt: 10 })]);

  cache.emitSnapshot([]);
  cache.settleItem(item);

  assert.deepEqual(cache.listIds(), []);
});

test('a failed item rolls back its updates and keeps the records it creates', async () => {
  const cache = await openTestCache();
  cache.emitSnapshot([buildTicket('a')]);
  const patches = [...TAKE_ITEM.patches, createRecord('tickets/a/messages/m', {})];

  cache.setOutboxItems([{ id: 'item', state: 'failed', patches }]);

  assert.equal(cache.getRecord('tickets/a').assigneeId, null);
  assert.equal(cache.getRecord('tickets/a/messages/m').pending.state, 'failed');
});

test('a change to one record keeps the identity of the others', async () => {
  const cache = await openTestCache();
  cache.emitSnapshot([buildTicket('a'), buildTicket('b')]);
  const unchanged = cache.getRecord('tickets/b');

  cache.emitSnapshot([buildTicket('a', { writtenAt: 2 }), buildTicket('b')]);

  assert.equal(cache.getRecord('tickets/b'), unchanged);
});

test("an empty snapshot from the SDK's own cache evicts nothing", async () => {
  const cache = await openTestCache();
  cache.emitSnapshot([buildTicket('a')]);

  cache.emitSnapshot([], true);

  assert.deepEqual(cache.listIds(), ['a']);
});

test('a full server page evicts the records missing from its range only', async () => {
  const cache = await openTestCache();
  for (const id of ['b', 'z']) cache.saveRecord(`tickets/${id}`, buildTicket(id));

  cache.emitSnapshot(['a', 'c', 'd'].map((id) => buildTicket(id)));

  assert.deepEqual(cache.listIds(), ['a', 'c', 'd', 'z']);
});

test('records are readable after a restart, even beside a damaged entry', async () => {
  const { emitSnapshot, diskCache, deviceStorage } = await openTestCache();
  emitSnapshot([buildTicket('a')]);
  await diskCache.flush();
  deviceStorage.values.set('cache/tickets/damaged', '{"formatVer');

  assert.deepEqual((await openTestCache({ deviceStorage })).listIds(), ['a']);
});

test('over its budget, the disk cache keeps the records of live queries', async () => {
  const cache = await openTestCache({ maxTotalBytes: 1500 });
  cache.emitSnapshot([buildTicket('live', { preview: 'x'.repeat(1000) })]);
  cache.saveRecord('tickets/other', buildTicket('other', { preview: 'x'.repeat(1000) }));

  await cache.diskCache.flush();

  assert.deepEqual([...cache.deviceStorage.values.keys()], ['cache/tickets/live']);
});

for (const [description, previewLengths, expectedCount] of [
  ['no record over 300 KB', [299_000, 300_001], 1],
  ['at most 2.5 MB', Array(11).fill(249_000), 10],
]) {
  test(`the disk cache holds ${description}`, async () => {
    const cache = await openTestCache();
    previewLengths.forEach((length, index) => {
      cache.saveRecord(`tickets/t${index}`, buildTicket(`t${index}`, { preview: 'x'.repeat(length) }));
    });

    await cache.diskCache.flush();

    assert.equal(cache.deviceStorage.values.size, expectedCount);
  });
}

test('the disk cache holds the first 500 rows of a list', async () => {
  const cache = await openTestCache();
  cache.emitSnapshot(Array.from({ length: 501 }, (_, index) => buildTicket(`t${index}`)));

  await cache.diskCache.flush();

  assert.equal(cache.deviceStorage.values.size, 500);
});

test('a dropped listener is reported and then resubscribes', async (context) => {
  context.mock.method(console, 'warn', () => {});
  const { listeners, liveQueries } = await openTestCache();

  listeners[0].onError({ code: 'unavailable', message: 'Stream closed' });

  assert.deepEqual(Object.values(liveQueries.store.getState()), [{ state: 'dropped' }]);
  await waitUntil(() => listeners.length === 2);
});
