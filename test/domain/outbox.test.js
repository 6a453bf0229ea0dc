import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { updateRecord } from '../../backend/domain/patches.js';
import { RequestError } from '../../frontend/src/services/errors.js';
import { loadOutbox } from '../../frontend/src/services/outbox/outbox.js';
import { createVersionedStorage } from '../../frontend/src/services/versionedStorage.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { waitUntil } from '../support/waitUntil.js';

const openOutboxes = [];
afterEach(() => openOutboxes.splice(0).forEach((outbox) => outbox.close()));

/** `server.errors[id]` lists the error kinds that the next attempts of that item meet. */
async function openTestOutbox({ deviceStorage = createMemoryStorage(), ...serverOptions } = {}) {
  const server = {
    attemptedIds: [],
    appliedItems: [],
    errors: {},
    isOffline: false,
    isStoreReachable: true,
    wasApplied: false,
    ...serverOptions,
  };
  const transport = {
    isOffline: () => server.isOffline,
    cancel: async () => ({ wasApplied: server.wasApplied }),
    async upload(file) {
      if (!server.isStoreReachable) throw new TypeError('Network request failed');
      return { storageKey: `key-${file.id}` };
    },
    async send(item) {
      server.attemptedIds.push(item.id);
      const errorKind = server.errors[item.id]?.shift();
      if (errorKind) throw new RequestError(errorKind, { message: 'The week is locked.' });
      server.appliedItems.push(item);
      return { result: null, paths: [], writtenAt: 1 };
    },
  };
  const storage = createVersionedStorage(deviceStorage, 'outbox/');
  const outbox = await loadOutbox({ storage, transport, onSettled() {}, retryDelayMs: 1 });
  openOutboxes.push(outbox);

  function enqueue(id, ticketId = id, options = {}) {
    return outbox.enqueue({
      id,
      summary: id,
      input: { ticketId },
      patches: [updateRecord(`tickets/${ticketId}`, {})],
      ...options,
    });
  }
  const waitForState = (id, state) => waitUntil(() => outbox.getItem(id).state === state);
  return { outbox, server, deviceStorage, enqueue, waitForState };
}

test('items saved offline are sent in order after a restart', async () => {
  const { enqueue, deviceStorage } = await openTestOutbox({ isOffline: true });
  for (const id of ['c', 'a', 'b']) await enqueue(id);

  const { outbox, server } = await openTestOutbox({
    deviceStorage: createMemoryStorage([...deviceStorage.values].sort()),
  });
  await outbox.drain();

  assert.deepEqual(server.attemptedIds, ['c', 'a', 'b']);
});

test('an item with no answer is retried without limit and holds back the queue', async () => {
  const { enqueue, server, waitForState } = await openTestOutbox({ errors: { a: Array(8).fill('offline') } });
  await enqueue('a');
  await enqueue('b');

  await waitForState('b', 'applied');

  assert.deepEqual(server.attemptedIds, [...Array(9).fill('a'), 'b']);
});

test('an item fails after four server faults', async () => {
  const { enqueue, server, waitForState } = await openTestOutbox({ errors: { a: Array(9).fill('fault') } });
  await enqueue('a');

  await waitForState('a', 'failed');

  assert.equal(server.attemptedIds.length, 4);
});

test("a rejected item keeps the server's reason", async () => {
  const { outbox, enqueue, waitForState } = await openTestOutbox({ errors: { a: ['rejected'] } });
  await enqueue('a');

  await waitForState('a', 'failed');

  assert.equal(outbox.getItem('a').error.message, 'The week is locked.');
});

test('a failed item holds back only the items that name its record, until it is retried', async () => {
  const { outbox, enqueue, server, waitForState } = await openTestOutbox({ errors: { a: ['rejected'] } });
  await enqueue('a', 'ticket-1');
  await enqueue('b', 'ticket-1');
  await enqueue('c', 'ticket-2');
  await waitForState('c', 'applied');

  await outbox.retry('a');
  await waitForState('b', 'applied');

  assert.deepEqual(server.attemptedIds, ['a', 'c', 'a', 'b']);
});

test('an item withdrawn in its undo window is never sent', async () => {
  const { outbox, enqueue, server } = await openTestOutbox();
  await enqueue('a', 'ticket-1', { delayMs: 60_000 });

  assert.equal(await outbox.withdraw('a'), true);
  await outbox.flush();

  assert.deepEqual(server.attemptedIds, []);
});

test('flush ends the undo window', async () => {
  const { outbox, enqueue, server, waitForState } = await openTestOutbox();
  await enqueue('a', 'ticket-1', { delayMs: 60_000 });

  await outbox.flush();
  await waitForState('a', 'applied');

  assert.deepEqual(server.attemptedIds, ['a']);
});

test('an item that the server had applied cannot be withdrawn', async () => {
  const { outbox, enqueue, waitForState } = await openTestOutbox({
    errors: { a: Array(4).fill('fault') },
    wasApplied: true,
  });
  await enqueue('a');
  await waitForState('a', 'failed');

  assert.equal(await outbox.withdraw('a'), false);
  await waitForState('a', 'applied');
});

test('an item stays queued until its file can be uploaded', async () => {
  const { outbox, enqueue, server, waitForState } = await openTestOutbox({ isStoreReachable: false });
  await enqueue('a', 'ticket-1', { files: [{ id: 'photo' }] });
  await enqueue('b', 'ticket-2');
  await waitForState('b', 'applied');
  assert.equal(outbox.getItem('a').state, 'queued');

  server.isStoreReachable = true;
  await waitForState('a', 'applied');

  assert.deepEqual(server.appliedItems.at(-1).input.storageKeys, { photo: 'key-photo' });
});

test('a full device store rejects the new item and keeps the earlier ones', async () => {
  const { outbox, enqueue, deviceStorage } = await openTestOutbox({ isOffline: true });
  await enqueue('a');
  deviceStorage.isFull = true;

  await assert.rejects(enqueue('b'), { name: 'StorageError' });

  assert.deepEqual(
    outbox.store.getState().items.map(({ id }) => id),
    ['a'],
  );
});

test('damaged and newer-format items are reported and left in storage while the rest are sent', async () => {
  const { enqueue, deviceStorage } = await openTestOutbox({ isOffline: true });
  await enqueue('a');
  deviceStorage.values.set('outbox/truncated', '{"formatVersion":1,"val');
  deviceStorage.values.set('outbox/newer', '{"formatVersion":99,"value":{}}');

  const { outbox, server } = await openTestOutbox({ deviceStorage });
  await outbox.drain();

  assert.deepEqual(server.attemptedIds, ['a']);
  assert.deepEqual(outbox.store.getState().unreadableKeys, ['truncated', 'newer']);
  assert.ok(deviceStorage.values.has('outbox/newer'));
});
