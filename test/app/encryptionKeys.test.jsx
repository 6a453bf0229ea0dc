import { act, fireEvent, screen } from '@testing-library/react-native';
import { EncryptionKeysScreen } from '../../frontend/src/screens/vault/EncryptionKeysScreen';
import { renderWithProviders } from './renderWithProviders';

jest.mock('../../frontend/src/hooks/useMember', () => ({ usePermission: () => true }));
jest.mock('../../frontend/src/hooks/useFetchedValue', () => ({
  useServerRead: () => ({
    value: { totalCount: 201, orphanCount: 0, keys: [{ id: 'old', isActive: false, entryCount: 201 }] },
    fetchedAt: 0,
    retry: jest.fn(),
  }),
}));

async function pressReencrypt({ failedCount }) {
  const call = jest
    .fn()
    .mockResolvedValueOnce({ checkedCount: 200, failedCount, nextAfterId: 'entry-200' })
    .mockResolvedValueOnce({ checkedCount: 1, failedCount: 0, nextAfterId: null });
  renderWithProviders(<EncryptionKeysScreen />, { session: { call } });
  const button = await screen.findByText('Re-encrypt with the current key');
  await act(async () => fireEvent.press(button));
  return call;
}

test('Re-encrypt requests every page', async () => {
  const call = await pressReencrypt({ failedCount: 0 });

  await screen.findByText('Every password uses the current key.');

  expect(call.mock.calls.map(([, { afterId }]) => afterId)).toEqual([null, 'entry-200']);
});

test('Re-encrypt reports a failure from an earlier page', async () => {
  await pressReencrypt({ failedCount: 1 });

  expect(await screen.findByText(/^1 password could not be decrypted/)).toBeOnTheScreen();
});
