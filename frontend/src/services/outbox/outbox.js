import { CommandError } from '@rovedesk/backend/domain/errors.js';
import { t } from 'i18next';
import { listUploadedFiles, mergeUploadedFiles } from './itemFiles.js';
import { loadItemStore } from './itemStore.js';
import { createSender } from './sender.js';

const FRAME_MS = 16;

// The outer timer waits for React to render. requestAnimationFrame would not fire in the background.
function runAfterFrame(callback) {
  setTimeout(() => setTimeout(callback, FRAME_MS));
}

/**
 * The ordered, persistent queue of a member's writes. An item is `queued`, `sending`, `failed` or
 * `applied`. An applied item keeps overlaying the cache for `settleDelayMs`, while listeners catch up.
 *
 * `transport` has `isOffline()`, `send(item)`, `cancel(item)`, `upload(file)` and `removeFile(storageKey)`.
 */
export async function loadOutbox({
  storage,
  transport,
  onSettled,
  retryDelayMs = 1000,
  settleDelayMs = 20_000,
}) {
  const itemStore = await loadItemStore(storage);
  const settleTimeoutIds = new Set();
  const listeners = new Set();
  const sender = createSender({
    itemStore,
    transport,
    retryDelayMs,
    onApplied: markApplied,
    onFailed: markFailed,
    onUnusedUpload: enqueueFileRemoval,
  });

  function emit(event) {
    for (const listener of listeners) listener(event);
  }

  function settleItem(item) {
    onSettled(item);
    itemStore.remove(item.id).catch(console.warn);
  }

  function scheduleSettle(item) {
    const timeoutId = setTimeout(() => {
      settleTimeoutIds.delete(timeoutId);
      settleItem(item);
    }, settleDelayMs);
    settleTimeoutIds.add(timeoutId);
  }

  async function markApplied(item, { result, paths, writtenAt }) {
    // A patch for a record that the server did not write would never be caught up with.
    const changes = {
      state: 'applied',
      writtenAt,
      patches: item.patches.filter(({ path }) => paths.includes(path)),
    };
    await itemStore.update(item.id, changes);
    scheduleSettle({ ...item, ...changes });
    emit({ type: 'applied', item, result });
  }

  async function markFailed(item, { kind = 'fault', code, message, field }) {
    if (!itemStore.getItem(item.id)) return; // Withdrawn while the request was in flight.
    const error = { kind, code, message, field };
    // The user cannot act on bookkeeping such as a read mark, so it must not block their real work.
    await (item.summary ? itemStore.update(item.id, { state: 'failed', error }) : itemStore.remove(item.id));
    emit({ type: 'failed', item, error });
  }

  function addItem({ delayMs = 0, files = [], summary = null, editPath = null, ...fields }, replacedItem) {
    const createdAt = Date.now();
    const notBefore = delayMs > 0 ? createdAt + delayMs : 0;
    const status = { state: 'queued', wasSent: false, faultCount: 0, error: null };
    return itemStore.add(
      { ...fields, ...status, files, summary, editPath, createdAt, notBefore },
      replacedItem,
    );
  }

  /**
   * Resolves once the item is saved on the device. With `replacedItemId` it takes that item's position in
   * one step, or rejects and leaves that item in the queue.
   */
  async function enqueue({ replacedItemId, ...fields }) {
    await (replacedItemId ? replaceItem(replacedItemId, fields) : addItem(fields));
    runAfterFrame(sender.drain);
  }

  // A queued removal survives a restart and waits for a connection.
  function enqueueFileRemoval({ storageKey }) {
    const fields = { id: `remove-${storageKey}`, name: null, input: {}, patches: [] };
    return enqueue({ ...fields, unusedStorageKey: storageKey }).catch(console.warn);
  }

  async function retry(id) {
    await itemStore.update(id, { state: 'queued', faultCount: 0, error: null });
    sender.drain();
  }

  /** Keeps the item with `id`, and its dependents, from being sent until the returned function is called. */
  function lockItem(id) {
    const unlock = itemStore.lock(id);
    return function unlockItem() {
      unlock();
      sender.drain();
    };
  }

  /** Returns true when the server can no longer apply the locked item with `id`, and false when it has. */
  async function cancelItem(id) {
    const item = itemStore.getItem(id);
    if (!item || item.state === 'applied') return false;
    if (!item.wasSent || !(await transport.cancel(item)).wasApplied) return true;
    // Sending it again returns the first result, which moves the item to `applied`.
    if (itemStore.getItem(id)?.state === 'failed') await retry(id);
    return false;
  }

  async function replaceItem(id, { files = [], ...fields }) {
    const unlockItem = lockItem(id);
    try {
      const replacedItem = (await cancelItem(id)) && itemStore.getItem(id);
      if (!replacedItem) throw new CommandError('applied', t('outbox.alreadyApplied'));
      const uploadedFiles = listUploadedFiles(replacedItem);
      const keptFiles = mergeUploadedFiles(files, uploadedFiles);
      await addItem({ ...fields, files: keptFiles }, replacedItem);
      await Promise.all(uploadedFiles.filter((file) => !keptFiles.includes(file)).map(enqueueFileRemoval));
    } finally {
      unlockItem();
    }
  }

  /**
   * Removes an item and returns true, or returns false when the server has applied it. Rejects when an
   * item that was sent cannot be cancelled for lack of a connection.
   */
  async function withdraw(id) {
    const unlockItem = lockItem(id);
    try {
      const item = (await cancelItem(id)) && itemStore.getItem(id);
      if (!item) return false;
      await itemStore.remove(id);
      await Promise.all(listUploadedFiles(item).map(enqueueFileRemoval));
      return true;
    } finally {
      unlockItem();
    }
  }

  /** Ends every delay, the undo window included, and sends what it can. */
  function flush() {
    const delayedItems = itemStore.getItems().filter((item) => item.notBefore > 0);
    for (const { id } of delayedItems) itemStore.updateInMemory(id, { notBefore: 0 });
    return sender.drain();
  }

  /** `listener` receives `{ type: 'applied', item, result }` and `{ type: 'failed', item, error }`. */
  function addListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function close() {
    sender.stop();
    settleTimeoutIds.forEach(clearTimeout);
  }

  // No listener has started yet, so whatever one reports is newer than these items.
  itemStore
    .getItems()
    .filter((item) => item.state === 'applied')
    .forEach(settleItem);

  const { store, getItem, removeUnreadable } = itemStore;
  return {
    store,
    getItem,
    removeUnreadable,
    enqueue,
    retry,
    withdraw,
    lockItem,
    flush,
    drain: sender.drain,
    addListener,
    close,
  };
}
