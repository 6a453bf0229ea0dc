import { fireEvent, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { AttachButton } from '../../frontend/src/screens/composer/AttachButton';
import {
  deleteUnusedFiles,
  getUploadUri,
  importPickedFiles,
} from '../../frontend/src/services/attachments/attachmentFiles';
import { listLocalFileIds } from '../../frontend/src/services/attachments/localFiles';
import { getDraftKey } from '../../frontend/src/services/replyDrafts';
import { renderWithProviders } from './renderWithProviders';

const PICKED_FILE = { uri: 'cache/picker/scan.pdf', fileName: 'scan.pdf', mime: 'application/pdf' };
const mockSizesByUri = new Map();

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => {
  const listUrisUnder = (uri) => [...mockSizesByUri.keys()].filter((other) => other.startsWith(`${uri}/`));
  function Entry(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('/');
    return {
      uri,
      name: uri.split('/').pop(),
      size: mockSizesByUri.get(uri),
      exists: mockSizesByUri.has(uri) || listUrisUnder(uri).length > 0,
      create: () => {},
      list: () => listUrisUnder(uri).map((childUri) => new Entry(childUri)),
      copy: (destination) => mockSizesByUri.set(destination.uri, mockSizesByUri.get(uri)),
      delete: () => mockSizesByUri.delete(uri),
    };
  }
  return { Directory: Entry, File: Entry, Paths: { document: 'documents' } };
});

function createSession(memberId) {
  return {
    memberId,
    deviceValues: { store: createStore(() => ({})) },
    outbox: { store: createStore(() => ({ items: [] })) },
  };
}

async function importFile(session) {
  const { attachments } = await importPickedFiles(session, [PICKED_FILE]);
  return { ...attachments[0], ownerId: session.memberId };
}

beforeEach(() => {
  mockSizesByUri.clear();
  mockSizesByUri.set(PICKED_FILE.uri, 2048);
});

test('a picked file can be uploaded after the system has cleared its cache', async () => {
  const file = await importFile(createSession('tech'));

  mockSizesByUri.delete(PICKED_FILE.uri);

  expect(await getUploadUri(file)).toBe(`documents/attachments/tech/${file.id}`);
});

test('the upload of a file that is gone is rejected by name', async () => {
  const file = await importFile(createSession('tech'));

  mockSizesByUri.clear();

  await expect(getUploadUri(file)).rejects.toMatchObject({
    kind: 'rejected',
    message: expect.stringContaining('scan.pdf'),
  });
});

test('clean-up keeps only the files of drafts and unsent items', async () => {
  const session = createSession('tech');
  const draftFile = await importFile(session);
  const failedFile = await importFile(session);
  const sentFile = await importFile(session);
  session.deviceValues.store.setState({ [getDraftKey('ticket')]: { attachments: [draftFile] } });
  session.outbox.store.setState({
    items: [
      { state: 'failed', files: [failedFile] },
      { state: 'applied', files: [sentFile] },
    ],
  });

  await deleteUnusedFiles(session);

  expect(await listLocalFileIds('tech')).toEqual([draftFile.id, failedFile.id]);
});

test("clean-up keeps another member's files on the same device", async () => {
  const file = await importFile(createSession('tech'));

  await deleteUnusedFiles(createSession('lead'));

  expect(await listLocalFileIds('tech')).toEqual([file.id]);
});

test('with no MediaStore, Attach says why and offers no source', async () => {
  renderWithProviders(<AttachButton />, { services: { media: null } });

  fireEvent.press(await screen.findByRole('button', { name: /^Attaching is off/ }));

  expect(await screen.findByText('Attaching is off: this workspace has no file storage.')).toBeTruthy();
  expect(screen.queryByText('Photo library')).toBeNull();
});
