import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestOutbox } from '../support/testOutbox.js';
import { waitUntil } from '../support/waitUntil.js';

/** Item `a` has uploaded its files, and the server has rejected it. */
async function openOutboxWithRejectedItem(itemFields) {
  const testOutbox = await openTestOutbox({ errors: { a: ['rejected'] }, storedKeys: ['key-stored'] });
  await testOutbox.enqueue('a', 'ticket-1', itemFields);
  await testOutbox.waitForState('a', 'failed');
  return testOutbox;
}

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

test('an upload that hangs delays only the items of its own ticket', async () => {
  const { enqueue, server, waitForState } = await openTestOutbox({ uploadBarrier: new Promise(() => {}) });
  await enqueue('a', 'ticket-1', { files: [{ id: 'photo' }] });
  await enqueue('b', 'ticket-1');
  await enqueue('c', 'ticket-2');

  await waitForState('c', 'applied');

  assert.deepEqual(server.attemptedIds, ['c']);
});

test('withdrawing an item removes its own uploads, and not the files of a stored message', async () => {
  const { outbox, server, listIds } = await openOutboxWithRejectedItem({
    input: { storageKeys: { stored: 'key-stored' } },
    files: [{ id: 'photo' }, { id: 'stored' }],
  });

  await outbox.withdraw('a');
  await waitUntil(() => listIds().length === 0);

  assert.deepEqual(server.storedKeys, ['key-stored']);
});

test('an upload that was discarded offline is removed after a restart', async () => {
  const first = await openOutboxWithRejectedItem({ files: [{ id: 'photo' }] });
  first.server.isOffline = true;
  await first.outbox.withdraw('a');

  const { outbox, server, listIds } = await openTestOutbox({
    deviceStorage: first.deviceStorage,
    storedKeys: ['key-photo'],
  });
  await outbox.drain();
  await waitUntil(() => listIds().length === 0);

  assert.deepEqual(server.storedKeys, []);
});

test('an upload that ends after its item was withdrawn is removed', async () => {
  let finishUpload;
  const uploadBarrier = new Promise((resolve) => {
    finishUpload = resolve;
  });
  const { outbox, enqueue, server } = await openTestOutbox({ uploadBarrier });
  await enqueue('a', 'ticket-1', { files: [{ id: 'photo' }] });
  await outbox.drain();
  await outbox.withdraw('a');
  assert.deepEqual(server.storedKeys, ['key-photo']);

  finishUpload();

  await waitUntil(() => server.storedKeys.length === 0);
});

test('after an edit, the MediaStore holds one copy of each file that the item kept', async () => {
  const { enqueue, server, listIds, waitForState } = await openOutboxWithRejectedItem({
    files: [{ id: 'kept' }, { id: 'removed' }],
  });

  await enqueue('edited', 'ticket-1', { replacedItemId: 'a', files: [{ id: 'kept' }] });
  await waitForState('edited', 'applied');
  await waitUntil(() => listIds().length === 1);

  assert.deepEqual(server.storedKeys, ['key-stored', 'key-kept']);
});
