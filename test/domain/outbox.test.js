import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { openTestOutbox } from '../support/testOutbox.js';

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

test('a full device store rejects the new item and keeps the earlier ones', async () => {
  const { listIds, enqueue, deviceStorage } = await openTestOutbox({ isOffline: true });
  await enqueue('a');
  deviceStorage.isFull = true;

  await assert.rejects(enqueue('b'), { name: 'StorageError' });

  assert.deepEqual(listIds(), ['a']);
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

test('new items do not shorten the backoff after a server fault', async () => {
  const { outbox, enqueue, server } = await openTestOutbox({
    errors: { a: ['fault'] },
    retryDelayMs: 60_000,
  });

  for (const id of ['a', 'b', 'c']) {
    await enqueue(id);
    await outbox.drain();
  }

  assert.deepEqual(server.attemptedIds, ['a']);
});

test('an item is not sent before it is saved', async () => {
  const { outbox, enqueue, server, deviceStorage } = await openTestOutbox();
  const { multiSet } = deviceStorage;
  deviceStorage.multiSet = () => new Promise(() => {});
  enqueue('a');
  deviceStorage.multiSet = multiSet;

  await outbox.drain();

  assert.deepEqual(server.attemptedIds, []);
});

test('a locked item and its dependents wait until it is unlocked', async () => {
  const { outbox, enqueue, server, waitForState } = await openTestOutbox();
  await enqueue('a', 'ticket-1', { delayMs: 60_000 });
  await enqueue('b', 'ticket-1');
  const unlockItem = outbox.lockItem('a');
  await outbox.flush();
  await enqueue('c', 'ticket-2');
  await waitForState('c', 'applied');

  unlockItem();
  await waitForState('b', 'applied');

  assert.deepEqual(server.attemptedIds, ['c', 'a', 'b']);
});

test('the replacement of a failed item is sent before the items that depend on it', async () => {
  const { enqueue, server, waitForState } = await openTestOutbox({ errors: { a: ['rejected'] } });
  await enqueue('a', 'ticket-1');
  await enqueue('b', 'ticket-1');
  await waitForState('a', 'failed');

  await enqueue('edited', 'ticket-1', { replacedItemId: 'a' });
  await waitForState('b', 'applied');

  assert.deepEqual(server.attemptedIds, ['a', 'edited', 'b']);
});

test('a replacement keeps its position after a restart', async () => {
  const { enqueue, deviceStorage } = await openTestOutbox({ isOffline: true });
  await enqueue('a');
  await enqueue('b');
  await enqueue('edited', 'a', { replacedItemId: 'a' });

  const { listIds } = await openTestOutbox({ deviceStorage, isOffline: true });

  assert.deepEqual(listIds(), ['edited', 'b']);
});

test('an item stays when its replacement cannot be saved', async () => {
  const { enqueue, deviceStorage, listIds } = await openTestOutbox({ isOffline: true });
  await enqueue('a');
  deviceStorage.isFull = true;

  await assert.rejects(enqueue('edited', 'a', { replacedItemId: 'a' }), { name: 'StorageError' });

  assert.deepEqual(listIds(), ['a']);
});

test('an applied item cannot be replaced', async () => {
  const { enqueue, waitForState } = await openTestOutbox();
  await enqueue('a');
  await waitForState('a', 'applied');

  await assert.rejects(enqueue('edited', 'a', { replacedItemId: 'a' }), { code: 'applied' });
});

test('an applied item is settled at a restart, so it cannot overlay newer server data', async () => {
  const { outbox, enqueue, deviceStorage } = await openTestOutbox();
  await enqueue('a');
  await outbox.drain();

  const { settledIds, listIds } = await openTestOutbox({ deviceStorage });

  assert.deepEqual(settledIds, ['a']);
  assert.deepEqual(listIds(), []);
});
