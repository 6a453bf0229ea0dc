import { getUploadUri } from '@rovedesk/frontend/src/services/attachments/attachmentFiles';
import { readFileBytes } from '@rovedesk/frontend/src/services/readFileBytes';
import { FILES_URL } from '../settings';
import { createFileServerStore } from './fileServerStore';

/** A browser has no document directory, so its files live on the file server alone. */
export function createDeviceMediaStandIn() {
  const fileServer = createFileServerStore(FILES_URL);

  async function upload(file) {
    return fileServer.upload({ ...file, content: await readFileBytes(await getUploadUri(file)) });
  }

  return { ...fileServer, upload };
}
