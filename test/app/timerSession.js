import { WORKSPACE_PATH } from '../../backend/domain/paths.js';
import { buildStartedTimer, getTimerPath } from '../../backend/domain/timers.js';
import { waitForSession } from '../../frontend/src/services/authState';
import { loadDiskCache } from '../../frontend/src/services/cache/diskCache.js';
import { createRecordCache } from '../../frontend/src/services/cache/recordCache.js';
import { createCommandClient } from '../../frontend/src/services/commandClient.js';
import { loadOutbox } from '../../frontend/src/services/outbox/outbox.js';
import { createVersionedStorage } from '../../frontend/src/services/versionedStorage.js';

const memberId = 'tech';
const TIMER = { entryId: 'entry-1', startedAt: Date.parse('2026-06-05T09:00Z'), workType: 'On site' };

export const TAPPED_AT = Date.parse('2026-06-05T09:30Z');
export const LOCK_SCREEN_CONTENT = {
  ...TIMER,
  title: '#1001 Printer <jams>',
  subtitle: 'Cedar School',
  path: '/tickets/printer',
};

/**
 * Opens the real outbox and cache over `storage`, with a timer running, as what the mocked
 * `waitForSession` returns. `sentItems` collects what reaches the server.
 */
export async function openTimerSession(storage, { isOffline }) {
  const sentItems = [];
  const recordCache = createRecordCache(await loadDiskCache(createVersionedStorage(storage, 'cache/')));
  recordCache.saveRecord(WORKSPACE_PATH, { id: 'current', timeZone: 'UTC', timeIncrement: 6 });
  recordCache.saveRecord(`members/${memberId}`, { id: memberId });
  recordCache.saveRecord(getTimerPath(memberId), {
    id: memberId,
    ...buildStartedTimer(memberId, TIMER, { id: 'printer' }),
  });

  async function send(item) {
    sentItems.push(item);
    return { paths: item.patches.map(({ path }) => path), writtenAt: Date.now() };
  }

  const outbox = await loadOutbox({
    storage: createVersionedStorage(storage, 'outbox/'),
    transport: { isOffline: () => isOffline, send },
    onSettled: recordCache.settleItem,
  });
  recordCache.setOutboxItems(outbox.store.getState().items);
  outbox.store.subscribe(({ items }) => recordCache.setOutboxItems(items));

  const commandClient = createCommandClient({
    memberId,
    outbox,
    recordCache,
    createId: () => `command-${Date.now()}`,
  });
  waitForSession.mockResolvedValue({
    ...commandClient,
    memberId,
    outbox,
    recordCache,
    deviceValues: { setValue: jest.fn() },
  });
  return {
    outbox,
    recordCache,
    sentItems,
    getEntry: () => recordCache.getRecord(`timeEntries/${TIMER.entryId}`),
  };
}
