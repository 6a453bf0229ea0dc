import { splitPath, WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { loadDiskCache } from './cache/diskCache.js';
import { createLiveQueries } from './cache/liveQueries.js';
import { createRecordCache } from './cache/recordCache.js';
import { callServer } from './callServer.js';
import { createCommandClient } from './commandClient.js';
import { createConnection } from './connection.js';
import { loadDeviceValues } from './deviceValues.js';
import { createFirestoreSource } from './firestoreSource.js';
import { loadOutbox } from './outbox/outbox.js';
import { createTransport } from './outbox/transport.js';
import { createVersionedStorage } from './versionedStorage.js';
import { watchMembership } from './watchMembership.js';

/** Opens one member's cache, outbox and listeners. It needs no connection and no React. */
export async function openSession({ firebase, storage, media, createId, workspaceId, memberId, onRemoved }) {
  const openStorage = (name) =>
    createVersionedStorage(storage, `rovedesk/${workspaceId}/${memberId}/${name}/`);
  const sendRequest = (request) => callServer(firebase, memberId, request);
  const source = createFirestoreSource(firebase.db, workspaceId);
  const connection = createConnection(firebase.db);

  const diskCache = await loadDiskCache(openStorage('cache'));
  const recordCache = createRecordCache(diskCache);
  const deviceValues = await loadDeviceValues(openStorage('values'));
  const outbox = await loadOutbox({
    storage: openStorage('outbox'),
    transport: createTransport({ sendRequest, source, connection, media, createId }),
    onSettled: recordCache.settleItem,
  });
  const liveQueries = createLiveQueries({ source, recordCache, diskCache });
  recordCache.setOutboxItems(outbox.store.getState().items);

  const cleanups = [
    outbox.store.subscribe(({ items }) => recordCache.setOutboxItems(items)),
    connection.store.subscribe(() => outbox.drain()),
    watchMembership({
      auth: firebase.auth,
      memberId,
      source,
      connection,
      recordCache,
      liveQueries,
      onRemoved,
    }),
    outbox.close,
    liveQueries.close,
    connection.close,
  ];
  for (const path of [WORKSPACE_PATH, `members/${memberId}`]) liveQueries.subscribe(splitPath(path));

  async function close() {
    for (const cleanup of cleanups) cleanup();
    await diskCache.flush();
  }

  return {
    ...createCommandClient({ memberId, outbox, recordCache, connection, sendRequest, createId }),
    firebase,
    workspaceId,
    memberId,
    connection,
    recordCache,
    liveQueries,
    deviceValues,
    outbox,
    aggregate: source.aggregate,
    flushCache: diskCache.flush,
    close,
  };
}
