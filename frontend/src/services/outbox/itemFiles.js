// An entry of `item.files` gains a `storageKey` once the outbox has uploaded it. A key that is already in
// `input.storageKeys` belongs to a stored message, so the outbox neither uploads nor removes that file.

export function findPendingFile({ files, input }) {
  return files.find(({ id, storageKey }) => !storageKey && !input.storageKeys?.[id]);
}

export function listUploadedFiles({ files }) {
  return files.filter(({ storageKey }) => storageKey);
}

/** Returns `files`, with each entry of `uploadedFiles` in place of the one that has its id. */
export function mergeUploadedFiles(files, uploadedFiles) {
  return files.map((file) => uploadedFiles.find(({ id }) => id === file.id) ?? file);
}

/** Returns the input to send for `item`, with the keys of its uploaded files in `storageKeys`. */
export function buildRequestInput(item) {
  const entries = listUploadedFiles(item).map(({ id, storageKey }) => [id, storageKey]);
  if (entries.length === 0) return item.input;
  return { ...item.input, storageKeys: { ...item.input.storageKeys, ...Object.fromEntries(entries) } };
}
