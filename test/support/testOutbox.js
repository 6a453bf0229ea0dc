import { afterEach } from 'node:test';
import { updateRecord } from '../../backend/domain/patches.js';
import { RequestError } from '../../frontend/src/services/errors.js';
import { loadOutbox } from '../../frontend/src/services/outbox/outbox.js';
import { createVersionedStorage } from '../../frontend/src/services/versionedStorage.js';
import { createMemoryStorage } from './memoryStorage.js';
import { waitUntil } from './waitUntil.js';

const openOutboxes = [];
afterEach(() => openOutboxes.splice(0).forEach((outbox) => outbox.close()));

/** `server.errors[id]` lists the error kinds that the next attempts of that item meet. */
export async function openTestOutbox({
  deviceStorage = createMemoryStorage(),
  retryDelayMs = 1,
  ...serverOptions
} = {}) {
  const server = {
    attemptedIds: [],
    appliedItems: [],
    storedKeys: [],
    uploadBarrier: null,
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
      const storageKey = `key-${file.id}`;
      server.storedKeys.push(storageKey);
      await server.uploadBarrier;
      return { storageKey };
    },
    async removeFile(storageKey) {
      server.storedKeys = server.storedKeys.filter((key) => key !== storageKey);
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
  const settledIds = [];
  const onSettled = ({ id }) => settledIds.push(id);
  const outbox = await loadOutbox({ storage, transport, onSettled, retryDelayMs });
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
  const listIds = () => outbox.store.getState().items.map(({ id }) => id);
  return { outbox, server, deviceStorage, settledIds, listIds, enqueue, waitForState };
}
