/** A MediaStore on the dev file server. `content` is any request body, such as a Buffer or a Blob. */
export function createFileServerStore(serverUrl, fetchResource = fetch) {
  const getFileUrl = (storageKey) => `${serverUrl}/files/${storageKey}`;

  async function sendRequest(url, options) {
    const response = await fetchResource(url, options);
    if (!response.ok) throw new Error(`File server answered ${response.status} to ${options.method} ${url}`);
    return response;
  }

  async function upload({ fileName, mime, content }) {
    const url = `${serverUrl}/files?${new URLSearchParams({ fileName, mime })}`;
    return (await sendRequest(url, { method: 'POST', body: content })).json();
  }

  async function remove(storageKey) {
    await sendRequest(getFileUrl(storageKey), { method: 'DELETE' });
  }

  return { upload, getUrl: async (storageKey) => getFileUrl(storageKey), remove };
}
