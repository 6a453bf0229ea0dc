/** Returns the content of a picked file as a Uint8Array. */
export async function readFileBytes(uri) {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}
