import { httpsCallable } from 'firebase/functions';
import { unregisterDevice } from '../../frontend/src/services/alerts/deviceRegistration';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

const REGISTRATION = { workspaceId: 'acme', token: 'token', secret: 'secret' };

test('a failed unregistration is retried after 30 seconds', async () => {
  jest.useFakeTimers();
  const sendRemoval = jest.fn().mockRejectedValueOnce(new Error('No connection'));
  httpsCallable.mockReturnValue(sendRemoval);
  await unregisterDevice({
    firebase: {},
    deviceValues: { getValue: () => REGISTRATION, setValue: jest.fn() },
  });

  await jest.advanceTimersByTimeAsync(29_999);
  expect(sendRemoval).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  expect(sendRemoval).toHaveBeenCalledTimes(2);
});
