import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../../backend/domain/dates.js';
import { createPresenceChannel, LEAVE_DELAY_MS } from '../../frontend/src/services/presence.js';

const SERVER_NOW = Date.UTC(2030, 0, 1);

function joinChannel(t, { clockSkewMs = 0, isOffline = false } = {}) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: SERVER_NOW + clockSkewMs });
  const patches = [];
  const source = { commitPatches: async ([patch]) => patches.push(patch), listen: t.mock.fn(() => () => {}) };
  const store = createStore(() => ({ isOffline }));
  const connection = { store, isOffline: () => store.getState().isOffline };
  const channel = createPresenceChannel({ source, connection, memberId: 'me', ticketId: 'ticket' });
  const leave = channel.join();

  function emitBeats(agesMsByMemberId) {
    const changedRecords = Object.entries(agesMsByMemberId).map(([id, ageMs]) => ({
      id,
      typingIn: null,
      lastBeat: { toMillis: () => SERVER_NOW - ageMs },
    }));
    const [, onUpdate] = source.listen.mock.calls[0].arguments;
    onUpdate({ changedRecords, ids: Object.keys(agesMsByMemberId) });
  }

  const getViewerIds = () => channel.store.getState().viewers.map(({ memberId }) => memberId);
  return { channel, leave, connection, patches, emitBeats, getViewerIds };
}

test('a beat is written on joining and every 10 seconds', (t) => {
  const { patches } = joinChannel(t);

  t.mock.timers.tick(9999);
  assert.equal(patches.length, 1);
  t.mock.timers.tick(1);
  assert.equal(patches.length, 2);
});

for (const skewMinutes of [-7, 0, 7]) {
  test(`a viewer expires 30 seconds after their beat on a clock that is ${skewMinutes} minutes off`, (t) => {
    const { emitBeats, getViewerIds } = joinChannel(t, { clockSkewMs: skewMinutes * MINUTE_MS });

    emitBeats({ me: 0, recent: 20_000, stale: 31_000 });

    t.mock.timers.tick(9999);
    assert.deepEqual(getViewerIds(), ['recent']);
    t.mock.timers.tick(1);
    assert.deepEqual(getViewerIds(), []);
  });
}

test('typing is written once and cleared 5 seconds after the last keystroke', (t) => {
  const { channel, patches } = joinChannel(t);
  const listTypingValues = () => patches.map(({ fields }) => fields.typing);

  channel.reportTyping('reply');
  t.mock.timers.tick(3000);
  channel.reportTyping('reply');

  t.mock.timers.tick(4999);
  assert.deepEqual(listTypingValues(), [false, true]);
  t.mock.timers.tick(1);
  assert.deepEqual(listTypingValues(), [false, true, false]);
});

test('nothing is written offline, and a beat follows the reconnect', (t) => {
  const { connection, patches } = joinChannel(t, { isOffline: true });
  t.mock.timers.tick(10_000);
  assert.equal(patches.length, 0);

  connection.store.setState({ isOffline: false });

  assert.equal(patches.length, 1);
});

test('the document is deleted when the last screen leaves', (t) => {
  const { channel, leave, patches } = joinChannel(t);
  const leaveComposer = channel.join();

  leave();
  t.mock.timers.tick(LEAVE_DELAY_MS);
  assert.equal(patches.at(-1).operation, 'set');
  leaveComposer();
  t.mock.timers.tick(LEAVE_DELAY_MS);
  assert.equal(patches.at(-1).operation, 'delete');
});
