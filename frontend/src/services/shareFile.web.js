const OBJECT_URL_LIFETIME_MS = 60_000;

async function fetchBytes(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
  return response.arrayBuffer();
}

/** Downloads a file whose content is `text`, `base64` or at `url`. */
export async function shareFile({ fileName, mime, text, base64, url }) {
  const content = text ?? (await fetchBytes(url ?? `data:;base64,${base64}`));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mime }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
