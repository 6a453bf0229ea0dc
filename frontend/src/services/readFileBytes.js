import { File } from 'expo-file-system';

/** Returns the content of a picked file as a Uint8Array. */
export function readFileBytes(uri) {
  return new File(uri).bytes();
}
