import * as logger from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../domain/dates.js';
import { hashText } from '../tokens.js';
import { findTicketIdByDeskMessageId } from './findThread.js';
import { deleteOriginal, describeOriginal, saveOriginal } from './originalMail.js';
import { saveMail } from './saveMail.js';
import { removeAttachments, storeAttachments } from './storeAttachments.js';

// Without a Date header the day of arrival stands in, or a device's next identical alarm would be lost.
function getMailReceiptPath({ messageId, from, sentAt, contentHash }, now) {
  const identity = [messageId, from?.address, sentAt ?? Math.floor(now / DAY_MS), contentHash];
  return `mailReceipts/${hashText(JSON.stringify(identity))}`;
}

async function isOwnMail({ store, workspace }, mail) {
  // Some responders copy the headers of the mail that they answer.
  if (mail.automatic) return false;
  if (mail.originWorkspaceId === workspace.id) return true;
  return Boolean(await findTicketIdByDeskMessageId(store, mail.messageId ?? ''));
}

async function findRepeat(store, receiptPath) {
  const receipt = await store.get(receiptPath);
  return receipt && { ...receipt.delivery, outcome: 'repeat' };
}

/** Logs its own failure, which must replace neither the delivery's result nor its error. */
async function deleteUnreferencedFiles(scope, receiptPath, { messageId, attachments, original }) {
  try {
    // A commit whose response was lost looks like a failure or a repeat, so only the receipt can tell.
    const receipt = await scope.transact(({ store }) => store.get(receiptPath));
    if (receipt?.delivery.messageId === messageId) return;
    await Promise.all([
      removeAttachments(scope.services.media, attachments),
      deleteOriginal(scope, original),
    ]);
  } catch (error) {
    logger.error(`Cannot delete the files of unstored mail (original.id ${original.id}): ${error.message}`);
  }
}

/** Stores the files of `mail`, then commits its message unless a concurrent delivery has. */
async function storeMailOnce(scope, receiptPath, mail, rawBytes) {
  const messageId = randomUUID();
  const original = describeOriginal(rawBytes);
  const attachmentsPromise = storeAttachments(scope.services.media, mail.attachments);
  let result;
  try {
    const [attachments] = await Promise.all([attachmentsPromise, saveOriginal(scope, original, rawBytes)]);
    result = await scope.transact(async (context) => {
      const concurrentRepeat = await findRepeat(context.store, receiptPath);
      if (concurrentRepeat) return concurrentRepeat;
      const delivery = await saveMail(context, scope.store, mail, { messageId, attachments, original });
      context.store.create(receiptPath, { delivery });
      return { ...delivery, outcome: 'stored' };
    });
    return result;
  } finally {
    if (result?.outcome !== 'stored') {
      const attachments = await attachmentsPromise;
      await deleteUnreferencedFiles(scope, receiptPath, { messageId, attachments, original });
    }
  }
}

/**
 * Stores one raw mail on its ticket, at most once. Returns `{ outcome, ticketId, ticketNumber, messageId }`.
 * `outcome` is `stored`, `repeat`, or `loop` for the desk's own mail, which is dropped and has no ids.
 *
 * @throws {InvalidMailError} When `rawBytes` is not a message.
 */
export async function receiveMail(scope, rawBytes) {
  const { readMail } = await import('../mailReader/readMail.js');
  const mail = await readMail(rawBytes);
  if (await isOwnMail(scope, mail)) return { outcome: 'loop' };

  const receiptPath = getMailReceiptPath(mail, scope.now);
  const repeat = await findRepeat(scope.store, receiptPath);
  return repeat ?? storeMailOnce(scope, receiptPath, mail, Buffer.from(rawBytes));
}
