import { httpsCallable } from 'firebase/functions';
import { callServer } from '../../frontend/src/services/callServer';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn(() => async () => ({})) }));

test('a command is sent with a timeout of 30 seconds', async () => {
  const firebase = { auth: { authStateReady: jest.fn(), currentUser: { uid: 'me' } }, functions: {} };

  await callServer(firebase, 'me', { endpoint: 'api' });

  expect(httpsCallable).toHaveBeenCalledWith(firebase.functions, 'api', { timeout: 30_000 });
});
