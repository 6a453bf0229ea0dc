import { attachmentSchema, MAX_ATTACHMENT_BYTES } from '@rovedesk/backend/domain/attachments.js';
import { parseInput } from '@rovedesk/backend/domain/commands/defineCommand.js';
import { t } from 'i18next';
import { RequestError, StorageError } from '../errors';
import { createId } from '../ids';
import { listDrafts } from '../replyDrafts';
import { deleteLocalFile, getFileSize, getLocalFileUri, listLocalFileIds, saveLocalFile } from './localFiles';

/** Copies `pickedFiles` to durable storage. Returns their `attachments`, and the `oversizedNames` it refused. */
export async function importPickedFiles({ memberId }, pickedFiles) {
  const attachments = [];
  const oversizedNames = [];
  for (const { uri, fileName, mime } of pickedFiles) {
    const sizeBytes = await getFileSize(uri);
    if (sizeBytes > MAX_ATTACHMENT_BYTES) {
      oversizedNames.push(fileName);
      continue;
    }
    const attachment = parseInput(attachmentSchema, { id: createId(), fileName, mime, sizeBytes });
    await saveLocalFile({ ownerId: memberId, id: attachment.id }, uri).catch((error) => {
      throw new StorageError(attachment.id, error);
    });
    attachments.push(attachment);
  }
  return { attachments, oversizedNames };
}

/** Gives a MediaStore the local URI of the `file` that the outbox asks it to upload. */
export async function getUploadUri(file) {
  const uri = await getLocalFileUri(file);
  if (uri) return uri;
  throw new RequestError('rejected', {
    code: 'file-missing',
    message: t('composer.attachments.missing', { fileName: file.fileName }),
  });
}

/** Deletes those of `fileIds`, by default all of the member's files, that no draft or unsent item uses. */
export async function deleteUnusedFiles({ memberId, deviceValues, outbox }, fileIds) {
  const candidateIds = fileIds ?? (await listLocalFileIds(memberId));
  const usedFiles = [
    ...listDrafts(deviceValues).flatMap(({ attachments }) => attachments),
    ...outbox.store.getState().items.flatMap(({ state, files }) => (state === 'applied' ? [] : files)),
  ];
  const unusedIds = candidateIds.filter((id) => !usedFiles.some((file) => file.id === id));
  await Promise.all(unusedIds.map((id) => deleteLocalFile({ ownerId: memberId, id })));
}
