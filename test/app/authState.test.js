import { authStore, startAuth, waitForSession } from '../../frontend/src/services/authState';

let mockTokenListener;

jest.mock('firebase/auth', () => ({
  onIdTokenChanged(_auth, listener) {
    mockTokenListener = listener;
  },
}));
jest.mock('../../frontend/src/services/session', () => ({
  openSession: async ({ memberId }) => ({ memberId }),
}));
jest.mock('../../frontend/src/services/watchDevice', () => ({ watchDevice: () => () => {} }));

test('a member whose session failed to open can sign in again without a restart', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const getIdTokenResult = jest
    .fn()
    .mockRejectedValueOnce(new Error('Network request failed'))
    .mockResolvedValue({ claims: { workspaceId: 'workspace' } });
  const user = { uid: 'tech', getIdTokenResult };
  startAuth({ firebase: { auth: { currentUser: user } } });
  await mockTokenListener(user);
  expect(authStore.getState().notice).toBe('failed');

  mockTokenListener(user);

  expect(await waitForSession()).toEqual({ memberId: 'tech' });
});
