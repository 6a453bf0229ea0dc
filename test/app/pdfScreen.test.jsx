import { fireEvent, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { createStore } from 'zustand/vanilla';
import { reportCommands } from '../../backend/domain/commands/reports';
import { PdfScreen } from '../../frontend/src/components/PdfScreen';
import { shareFile } from '../../frontend/src/services/shareFile';
import { renderWithProviders } from './renderWithProviders';

jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('../../frontend/src/services/shareFile', () => ({ shareFile: jest.fn(async () => {}) }));

const FILE = { fileName: 'Report.pdf', base64: 'JVBERi0=' };

function renderPdfScreen({ call = async () => FILE, isOffline = false } = {}) {
  const connection = { store: createStore(() => ({})), isOffline: () => isOffline };
  const element = <PdfScreen title="Report" command={reportCommands.getPdf} input={{ reportId: 'r1' }} />;
  renderWithProviders(element, { session: { call, connection } });
}

test('the native viewer receives the file and verifies certificates', async () => {
  renderPdfScreen();

  await screen.findByLabelText(FILE.fileName);

  expect(Pdf.mock.lastCall[0]).toMatchObject({
    source: { uri: `data:application/pdf;base64,${FILE.base64}` },
    trustAllCerts: false,
  });
});

test('Share passes the file to the share sheet', async () => {
  renderPdfScreen();

  fireEvent.press(await screen.findByLabelText('Share'));

  expect(shareFile).toHaveBeenCalledWith({ ...FILE, mime: 'application/pdf' });
});

test('Retry loads the file after a server fault', async () => {
  renderPdfScreen({
    call: jest.fn().mockRejectedValueOnce(new Error('Server fault')).mockResolvedValue(FILE),
  });

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByLabelText(FILE.fileName)).toBeOnTheScreen();
});

test('with no connection the screen shows the offline state', async () => {
  renderPdfScreen({ isOffline: true });

  expect(await screen.findByText('Not saved on this device')).toBeOnTheScreen();
});
