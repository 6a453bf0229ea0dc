import { assertImportSize } from '@rovedesk/backend/domain/imports/readTable.js';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { readFileBytes } from '../readFileBytes';

// Providers disagree about the type of a CSV file.
const CSV_MIME_TYPES = ['text/*', 'text/csv', 'application/csv', 'application/vnd.ms-excel'];

/** Returns the `name` and `bytes` of a file that the user picks, or `null`. No copy of it stays on disk. */
export async function pickCsvFile() {
  const { canceled, assets } = await getDocumentAsync({
    type: CSV_MIME_TYPES,
    copyToCacheDirectory: false,
    base64: false,
  });
  if (canceled) return null;
  const [{ name, size, uri }] = assets;
  try {
    assertImportSize(size);
    return { name, bytes: await readFileBytes(uri) };
  } finally {
    // iOS always hands over a temporary copy, which may hold passwords. Android hands over the original.
    if (Platform.OS === 'ios') new File(uri).delete();
  }
}
