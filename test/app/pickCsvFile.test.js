import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { MAX_IMPORT_BYTES } from '../../backend/domain/imports/importTypes.js';
import { readImport } from '../../backend/domain/imports/readImport.js';
import { pickCsvFile } from '../../frontend/src/services/imports/pickCsvFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function mockPickedFile(size) {
  const file = {
    bytes: jest.fn(async () => new TextEncoder().encode('\uFEFFName\nCafé Elm')),
    delete: jest.fn(),
  };
  File.mockImplementation(() => file);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'a.csv', uri: 'file:///a.csv', size }],
  });
  return file;
}

test("a picked file is read with the phone's text decoder", async () => {
  mockPickedFile(20);
  const { bytes } = await pickCsvFile();
  expect(readImport(bytes, { type: 'clients' }).rows).toMatchObject([{ values: { name: 'Café Elm' } }]);
});

test("the picker's copy is deleted on iOS, and the user's original is kept on Android", async () => {
  const file = mockPickedFile(20);
  await pickCsvFile();
  expect(file.delete).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('a file over 10 MB is refused without being read', async () => {
  const file = mockPickedFile(MAX_IMPORT_BYTES + 1);
  await expect(pickCsvFile()).rejects.toThrow('over 10 MB');
  expect(file.bytes).not.toHaveBeenCalled();
});
