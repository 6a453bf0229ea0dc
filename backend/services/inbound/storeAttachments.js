import * as logger from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';

export const MAX_LISTED_ATTACHMENT_COUNT = 100;
const MAX_NAME_LENGTH = 200;
export const UPLOAD_TIMEOUT_MS = 30_000;
const TIMED_OUT = Symbol('timedOut');

async function uploadFile(media, file) {
  try {
    return (await media.upload(file)).storageKey;
  } catch (error) {
    logger.error(`MediaStore upload of an inbound attachment (${file.mime}) failed: ${error.message}`);
    return null;
  }
}

async function removeLateUpload(media, storageKeyPromise) {
  const storageKey = await storageKeyPromise;
  try {
    if (storageKey) await media.remove(storageKey);
  } catch (error) {
    logger.error(`Cannot remove the unreferenced storageKey ${storageKey}: ${error.message}`);
  }
}

// The original mail holds the file too, so a MediaStore that fails or hangs must not hold back the ticket.
async function uploadAttachment(media, file) {
  let timeoutId;
  const timeoutPromise = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, UPLOAD_TIMEOUT_MS, TIMED_OUT);
  });
  const storageKeyPromise = uploadFile(media, file);
  const result = await Promise.race([storageKeyPromise, timeoutPromise]);
  clearTimeout(timeoutId);
  if (result !== TIMED_OUT) return result;

  logger.error(`MediaStore upload of an inbound attachment (${file.mime}) exceeded ${UPLOAD_TIMEOUT_MS} ms`);
  removeLateUpload(media, storageKeyPromise); // Not awaited, because the upload may never settle.
  return null;
}

/** Returns the `attachments` of a message document. `storageKey` is `null` for a file that is not in `media`. */
export function storeAttachments(media, attachments) {
  return Promise.all(
    attachments.slice(0, MAX_LISTED_ATTACHMENT_COUNT).map(async ({ content, isInline, ...names }) => {
      // The end of a name has its extension.
      const fileName = names.fileName.slice(-MAX_NAME_LENGTH).toWellFormed();
      const mime = names.mime.slice(0, MAX_NAME_LENGTH);
      return {
        id: randomUUID(),
        fileName,
        mime,
        sizeBytes: content.length,
        storageKey: media ? await uploadAttachment(media, { fileName, mime, content }) : null,
        contentId: names.contentId?.slice(0, MAX_NAME_LENGTH) ?? null,
        isInline,
      };
    }),
  );
}

export async function removeAttachments(media, attachments) {
  const storageKeys = attachments.map(({ storageKey }) => storageKey).filter(Boolean);
  await Promise.all(storageKeys.map((storageKey) => media.remove(storageKey)));
}
