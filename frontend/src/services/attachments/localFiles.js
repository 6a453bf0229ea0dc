import { Directory, File, Paths } from 'expo-file-system';

// A file is addressed by `{ ownerId, id }` and never by URI, because iOS moves the app's container on update.

const getDirectory = (ownerId) => new Directory(Paths.document, 'attachments', ownerId);
const getFile = ({ ownerId, id }) => new File(getDirectory(ownerId), id);

export async function getFileSize(uri) {
  return new File(uri).size;
}

/** Copies a picked file out of the cache directory, which the system may clear at any time. */
export async function saveLocalFile(file, sourceUri) {
  getDirectory(file.ownerId).create({ intermediates: true, idempotent: true });
  new File(sourceUri).copy(getFile(file));
}

/** Returns `null` when the file is gone. */
export async function getLocalFileUri(file) {
  const { exists, uri } = getFile(file);
  return exists ? uri : null;
}

export async function listLocalFileIds(ownerId) {
  const directory = getDirectory(ownerId);
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

export async function deleteLocalFile(file) {
  const localFile = getFile(file);
  if (localFile.exists) localFile.delete();
}
