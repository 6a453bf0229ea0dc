import { outboxCommands } from '@rovedesk/backend/domain/commands/outbox.js';

/** Carries outbox items: commands to a callable function, and a member's own writes to Firestore. */
export function createTransport({ sendRequest, source, connection, media, createId }) {
  const isOwnWrite = (item) => item.name === null;

  async function send(item) {
    if (!isOwnWrite(item)) return sendRequest(item);
    await source.commitPatches(item.patches);
    // The SDK's listeners already show its own writes, so every cached record counts as caught up.
    return { result: null, paths: item.patches.map(({ path }) => path), writtenAt: 0 };
  }

  async function cancel(item) {
    // The SDK retries an unacknowledged write by itself, so only a rejected one can be withdrawn.
    if (isOwnWrite(item)) return { wasApplied: item.state !== 'failed' };
    const { endpoint, name } = outboxCommands.cancel;
    const { result } = await sendRequest({ endpoint, name, id: createId(), input: { commandId: item.id } });
    return result;
  }

  return {
    isOffline: connection.isOffline,
    send,
    cancel,
    upload: (file) => media.upload(file),
    removeFile: (storageKey) => media.remove(storageKey),
  };
}
