import { createStore } from 'zustand/vanilla';
import { createRecordCache } from '../../frontend/src/services/cache/recordCache';

/** A session of the technician `me` whose cache holds `records`, given as `[path, record]` pairs. */
export function createCachedSession({ records = [], prefs = {}, deviceValues = {} } = {}) {
  const member = { id: 'me', name: 'Tess Turner', role: 'tech', active: true, prefs };
  const emptyStore = createStore(() => ({}));
  return {
    memberId: member.id,
    recordCache: createRecordCache({
      listRecords: () => [['members/me', member], ...records],
      has: () => false,
      put: jest.fn(),
      remove: jest.fn(),
    }),
    connection: { store: emptyStore, isOffline: () => false, reconnect: jest.fn().mockResolvedValue() },
    liveQueries: { store: emptyStore, subscribe: jest.fn() },
    deviceValues: { store: createStore(() => deviceValues), setValue: jest.fn().mockResolvedValue() },
    submit: jest.fn(),
    writeOwn: jest.fn(),
  };
}
