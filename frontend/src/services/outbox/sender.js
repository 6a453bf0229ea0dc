import { findNextItem, getNextDelayMs } from './scheduling.js';

const MAX_FAULT_COUNT = 4;
const MAX_BACKOFF_FACTOR = 30;

/** Sends the items of `itemStore` one at a time, in order, through `transport`. */
export function createSender({ itemStore, transport, retryDelayMs, onApplied, onFailed }) {
  let lastPass = Promise.resolve();
  let pendingPass = null;
  let timeoutId = null;
  let retryCount = 0;
  let isStopped = false;

  function getNextBackoffMs() {
    retryCount += 1;
    return Math.min(2 ** (retryCount - 1), MAX_BACKOFF_FACTOR) * retryDelayMs;
  }

  async function uploadFile(item, file) {
    try {
      const { storageKey } = await transport.upload(file);
      const storageKeys = { ...item.input.storageKeys, [file.id]: storageKey };
      await itemStore.update(item.id, { input: { ...item.input, storageKeys } });
    } catch (error) {
      if (error.kind === 'rejected') await onFailed(item, error);
      else itemStore.updateInMemory(item.id, { notBefore: Date.now() + getNextBackoffMs() });
    }
  }

  /** Returns false when the whole queue must wait before the next attempt. */
  async function sendItem(item) {
    await itemStore.update(item.id, { state: 'sending', wasSent: true });
    if (!itemStore.getItem(item.id)) return true;
    try {
      const response = await transport.send(item);
      retryCount = 0;
      if (!isStopped) await onApplied(item, response);
      return true;
    } catch (error) {
      if (isStopped) return false;
      const faultCount = item.faultCount + (error.kind === 'offline' ? 0 : 1);
      const isFinal = error.kind === 'rejected' || faultCount >= MAX_FAULT_COUNT;
      await (isFinal ? onFailed(item, error) : itemStore.update(item.id, { state: 'queued', faultCount }));
      return isFinal;
    }
  }

  /** Returns the delay before the queue needs attention again, or `null`. */
  async function sendDueItems() {
    while (!isStopped && !transport.isOffline()) {
      const now = Date.now();
      const item = findNextItem(itemStore.getItems(), now);
      if (!item) return getNextDelayMs(itemStore.getItems(), now);
      const pendingFile = item.files.find((file) => !item.input.storageKeys?.[file.id]);
      if (pendingFile) await uploadFile(item, pendingFile);
      else if (!(await sendItem(item))) return getNextBackoffMs();
    }
    return null;
  }

  async function runPass() {
    pendingPass = null;
    clearTimeout(timeoutId);
    const delayMs = await sendDueItems().catch((error) => {
      console.warn('Outbox pass failed', error);
      return getNextBackoffMs();
    });
    if (delayMs !== null && !isStopped) timeoutId = setTimeout(drain, delayMs);
  }

  /** Starts a pass after the current one, and resolves when nothing more can be sent now. */
  function drain() {
    pendingPass ??= lastPass.then(runPass);
    lastPass = pendingPass;
    return pendingPass;
  }

  function stop() {
    isStopped = true;
    clearTimeout(timeoutId);
  }

  return { drain, stop };
}
