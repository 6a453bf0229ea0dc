// A picked file's blob URL ends with the page, so its content is kept in the browser's Cache Storage.

const objectUrlsById = new Map();

const openCache = (ownerId) => caches.open(`rovedesk-attachments-${ownerId}`);
const getCacheKey = (id) => `/attachments/${id}`;
const fetchBlob = async (uri) => (await fetch(uri)).blob();

export async function getFileSize(uri) {
  return (await fetchBlob(uri)).size;
}

export async function saveLocalFile({ ownerId, id }, sourceUri) {
  const cache = await openCache(ownerId);
  await cache.put(getCacheKey(id), new Response(await fetchBlob(sourceUri)));
}

/** Returns `null` when the file is gone. */
export async function getLocalFileUri({ ownerId, id }) {
  const cache = await openCache(ownerId);
  const response = await cache.match(getCacheKey(id));
  if (!response) return null;
  if (!objectUrlsById.has(id)) objectUrlsById.set(id, URL.createObjectURL(await response.blob()));
  return objectUrlsById.get(id);
}

export async function listLocalFileIds(ownerId) {
  const cache = await openCache(ownerId);
  return (await cache.keys()).map(({ url }) => url.split('/').pop());
}

export async function deleteLocalFile({ ownerId, id }) {
  URL.revokeObjectURL(objectUrlsById.get(id));
  objectUrlsById.delete(id);
  const cache = await openCache(ownerId);
  await cache.delete(getCacheKey(id));
}
