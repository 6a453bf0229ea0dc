import { deleteRecord, setRecord } from '@rovedesk/backend/domain/patches.js';
import { queryTicketPresence } from '@rovedesk/backend/domain/queries/presence.js';
import isEqual from 'fast-deep-equal';
import { serverTimestamp } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { createFirestoreSource } from './firestoreSource.js';

const HEARTBEAT_INTERVAL_MS = 10_000;
const PRESENCE_TTL_MS = 30_000;
const TYPING_TIMEOUT_MS = 5000;

// Keeps the write out of the frame that responds to Send.
const CLEAR_TYPING_DELAY_MS = 200;

// Moving between a ticket and its composer must not look like leaving.
export const LEAVE_DELAY_MS = 500;

const channelsBySession = new WeakMap();

/**
 * One ticket's presence. `store` holds `viewers`, the other members there, as `{ memberId, typingIn }`.
 * Nothing is cached or queued. Expiry uses the server's clock, which each of our own heartbeats reveals.
 */
export function createPresenceChannel({ source, connection, memberId, ticketId }) {
  const store = createStore(() => ({ viewers: [] }));
  const path = `tickets/${ticketId}/presence/${memberId}`;
  const timeoutIds = {};
  let records = [];
  let lastOwnHeartbeat = null; // { serverTime, deviceTime }
  let typingIn = null;
  let joinCount = 0;
  let stopListening = null;
  let stopWatchingConnection = null;

  function restartTimeout(name, callback, delayMs) {
    clearTimeout(timeoutIds[name]);
    timeoutIds[name] = setTimeout(callback, delayMs);
  }

  function publishViewers() {
    const serverNow = lastOwnHeartbeat
      ? lastOwnHeartbeat.serverTime + Date.now() - lastOwnHeartbeat.deviceTime
      : Infinity;
    const getRemainingMs = ({ lastBeat }) => lastBeat.toMillis() + PRESENCE_TTL_MS - serverNow;
    const liveRecords = records.filter((record) => record.id !== memberId && getRemainingMs(record) > 0);
    const viewers = liveRecords.map((record) => ({ memberId: record.id, typingIn: record.typingIn }));
    if (!isEqual(viewers, store.getState().viewers)) store.setState({ viewers });
    if (liveRecords.length > 0)
      restartTimeout('expiry', publishViewers, Math.min(...liveRecords.map(getRemainingMs)));
  }

  function handleSnapshot({ changedRecords, ids }) {
    const recordsById = new Map([...records, ...changedRecords].map((record) => [record.id, record]));
    records = [...ids].sort().map((id) => recordsById.get(id));
    // `lastBeat` is null while our own write is unacknowledged.
    const serverTime = changedRecords.find(({ id }) => id === memberId)?.lastBeat?.toMillis();
    if (serverTime) lastOwnHeartbeat = { serverTime, deviceTime: Date.now() };
    publishViewers();
  }

  // A listener that has errored never fires again, so the next heartbeat opens another.
  function handleListenerError(error) {
    console.warn(`Presence listener of ticket ${ticketId} dropped: ${error.message}`);
    stopListening = null;
  }

  function writePatch(patch) {
    if (connection.isOffline()) return;
    source.commitPatches([patch]).catch((error) => console.warn(`Presence write failed: ${error.code}`));
  }

  function sendHeartbeat() {
    const state = { viewing: true, typing: typingIn !== null, typingIn };
    writePatch(setRecord(path, { ticketId, memberId, ...state, lastBeat: serverTimestamp() }));
    stopListening ??= source.listen(queryTicketPresence({ ticketId }), handleSnapshot, handleListenerError);
    restartTimeout('heartbeat', sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  }

  function setTypingIn(target) {
    if (typingIn === target || !stopWatchingConnection) return;
    typingIn = target;
    sendHeartbeat();
  }

  /** Reports a keystroke. `target` is `reply` or `team`. */
  function reportTyping(target) {
    setTypingIn(target);
    restartTimeout('typing', () => setTypingIn(null), TYPING_TIMEOUT_MS);
  }

  function clearTyping() {
    restartTimeout('typing', () => setTypingIn(null), CLEAR_TYPING_DELAY_MS);
  }

  function disconnect() {
    Object.values(timeoutIds).forEach((timeoutId) => clearTimeout(timeoutId));
    stopListening?.();
    stopWatchingConnection();
    stopListening = null;
    stopWatchingConnection = null;
    typingIn = null;
    records = [];
    publishViewers();
    writePatch(deleteRecord(path));
  }

  /** Sends heartbeats and listens until every caller has called the function that it was returned. */
  function join() {
    joinCount += 1;
    clearTimeout(timeoutIds.leave);
    if (!stopWatchingConnection) {
      stopWatchingConnection = connection.store.subscribe(sendHeartbeat);
      sendHeartbeat();
    }
    return function leave() {
      joinCount -= 1;
      if (joinCount === 0) restartTimeout('leave', disconnect, LEAVE_DELAY_MS);
    };
  }

  return { store, join, reportTyping, clearTyping };
}

/** Returns the session's one channel for `ticketId`. */
export function getPresenceChannel(session, ticketId) {
  if (!channelsBySession.has(session)) channelsBySession.set(session, new Map());
  const channels = channelsBySession.get(session);
  if (!channels.has(ticketId)) {
    const { firebase, workspaceId, connection, memberId } = session;
    const source = createFirestoreSource(firebase.db, workspaceId);
    channels.set(ticketId, createPresenceChannel({ source, connection, memberId, ticketId }));
  }
  return channels.get(ticketId);
}
