import { randomUUID } from 'node:crypto';

// Below the 1 MiB document limit, and a multiple of 3 so that the base64 of chunks can be concatenated.
const CHUNK_BYTES = 900_000;
// Within the 4 MiB that a gRPC message holds by default.
export const CHUNKS_PER_REQUEST = 4;

function listChunkPaths(original, startIndex = 0, count = original.chunkCount) {
  const length = Math.min(count, original.chunkCount - startIndex);
  return Array.from({ length }, (_, offset) => `mailChunks/${original.id}_${startIndex + offset}`);
}

/** Returns the `original` field of the message for `rawBytes`, which names its chunks. */
export function describeOriginal(rawBytes) {
  const sizeBytes = rawBytes.length;
  return { id: randomUUID(), sizeBytes, chunkCount: Math.ceil(sizeBytes / CHUNK_BYTES) };
}

/** Stores `rawBytes` in the server-only chunks that `original` names. */
export async function saveOriginal({ transact }, original, rawBytes) {
  for (let startIndex = 0; startIndex < original.chunkCount; startIndex += CHUNKS_PER_REQUEST) {
    await transact(({ store }) => {
      listChunkPaths(original, startIndex, CHUNKS_PER_REQUEST).forEach((path, offset) => {
        const startByte = (startIndex + offset) * CHUNK_BYTES;
        store.set(path, { bytes: rawBytes.subarray(startByte, startByte + CHUNK_BYTES) });
      });
    });
  }
}

export function deleteOriginal({ transact }, original) {
  return transact(({ store }) => listChunkPaths(original).forEach((path) => store.delete(path)));
}

/** Returns the bytes of `count` chunks from `startIndex`; by default, the whole mail. */
export async function loadOriginal({ store }, original, startIndex, count) {
  const chunks = await store.getMany(listChunkPaths(original, startIndex, count));
  return Buffer.concat(chunks.map(({ bytes }) => bytes));
}

/** Returns `message` with its whole body and history, read again from the original when it `isTruncated`. */
export async function loadFullMessage(scope, message) {
  if (!message.isTruncated) return message;
  const { readMail } = await import('../mailReader/readMail.js');
  const { bodyHtml, quotedHtml, bodyText } = await readMail(await loadOriginal(scope, message.original));
  return { ...message, bodyHtml, quotedHtml, bodyText, isTruncated: false };
}
