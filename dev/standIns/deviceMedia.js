import { getUploadUri } from '@rovedesk/frontend/src/services/attachments/attachmentFiles';
import { Directory, File, Paths } from 'expo-file-system';
import { fetch } from 'expo/fetch';
import { FILES_URL } from '../settings';
import { createFileServerStore } from './fileServerStore';

/** Keeps files in the app's document directory, mirrored to the file server for the functions and teammates. */
export function createDeviceMediaStandIn() {
  const fileServer = createFileServerStore(FILES_URL, fetch);
  const directory = new Directory(Paths.document, 'media');

  async function upload(file) {
    const sourceFile = new File(await getUploadUri(file));
    const { storageKey } = await fileServer.upload({ ...file, content: await sourceFile.bytes() });
    directory.create({ idempotent: true });
    sourceFile.copy(new File(directory, storageKey));
    return { storageKey };
  }

  async function getUrl(storageKey) {
    const localCopy = new File(directory, storageKey);
    return localCopy.exists ? localCopy.uri : fileServer.getUrl(storageKey);
  }

  async function remove(storageKey) {
    const localCopy = new File(directory, storageKey);
    if (localCopy.exists) localCopy.delete();
    await fileServer.remove(storageKey);
  }

  return { upload, getUrl, remove };
}
