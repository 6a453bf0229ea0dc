import { buildRequestInput, findPendingFile, mergeUploadedFiles } from './itemFiles.js';
import { findNextItem, getNextDelayMs } from './scheduling.js';

const MAX_FAULT_COUNT = 4;
const MAX_BACKOFF_FACTOR = 30;

/** Sends the items of `itemStore` one at a time, in order, through `transport`. */
export function createSender({ itemStore, transport, retryDelayMs, onApplied, onFailed, onUnusedUpload }) {
  let lastPass = Promise.resolve();
  let pendingPass = null;
  let timeoutId = null;
  let retryCount = 0;
  let faultBackoff = null;
  let isStopped = false;

  function getNextBackoffMs() {
    retryCount += 1;
    return Math.min(2 ** (retryCount - 1), MAX_BACKOFF_FACTOR) * retryDelayMs;
  }

  async function uploadFile({ id }, file) {
    const uploadedFile = { ...file, storageKey: (await transport.upload(file)).storageKey };
    const item = itemStore.getItem(id);
    if (isStopped || !item) await onUnusedUpload(uploadedFile);
    else await itemStore.update(id, { files: mergeUploadedFiles(item.files, [uploadedFile]) });
  }

  async function removeFile({ id, unusedStorageKey }) {
    await transport.removeFile(unusedStorageKey);
    await itemStore.remove(id);
  }

  /** Runs `operation` beside the queue, so that a slow MediaStore delays only `item` and its dependents. */
  async function runFileOperation(item, operation) {
    const unlock = itemStore.lock(item.id);
    try {
      await operation();
    } catch (error) {
      if (isStopped) return;
      if (error.kind === 'rejected') await onFailed(item, error).catch(console.warn);
      else itemStore.updateInMemory(item.id, { notBefore: Date.now() + getNextBackoffMs() });
    }
    unlock();
    drain();
  }

  async function handleSendError(item, error) {
    const isFault = !['offline', 'rejected'].includes(error.kind);
    const faultCount = item.faultCount + (isFault ? 1 : 0);
    if (error.kind === 'rejected' || faultCount >= MAX_FAULT_COUNT) {
      await onFailed(item, error);
      return 0;
    }
    const delayMs = getNextBackoffMs();
    // Faults are counted, so a pass that starts early must not use up an attempt.
    if (isFault) faultBackoff = { itemId: item.id, endsAt: Date.now() + delayMs };
    await itemStore.update(item.id, { state: 'queued', faultCount });
    return delayMs;
  }

  /** Returns how many milliseconds the whole queue must wait before the next attempt. */
  async function sendItem(item) {
    await itemStore.update(item.id, { state: 'sending', wasSent: true });
    if (!itemStore.getItem(item.id)) return 0;
    let response;
    try {
      response = await transport.send({ ...item, input: buildRequestInput(item) });
    } catch (error) {
      return isStopped ? 0 : handleSendError(item, error);
    }
    retryCount = 0;
    if (!isStopped) await onApplied(item, response);
    return 0;
  }

  /** Starts the next step of `item`, and returns how many milliseconds the whole queue must wait. */
  async function advanceItem(item, now) {
    const pendingFile = findPendingFile(item);
    if (pendingFile || item.unusedStorageKey) {
      runFileOperation(item, () => (pendingFile ? uploadFile(item, pendingFile) : removeFile(item)));
      return 0;
    }
    if (faultBackoff?.itemId === item.id && faultBackoff.endsAt > now) return faultBackoff.endsAt - now;
    return sendItem(item);
  }

  /** Returns the delay before the next pass is due, or `null`. */
  async function sendDueItems() {
    while (!isStopped && !transport.isOffline()) {
      const now = Date.now();
      const item = findNextItem(itemStore.getItems(), now, itemStore.isLocked);
      if (!item) return getNextDelayMs(itemStore.getItems(), now);
      const delayMs = await advanceItem(item, now);
      if (delayMs > 0) return delayMs;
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
