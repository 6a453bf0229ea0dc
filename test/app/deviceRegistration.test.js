import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { httpsCallable } from 'firebase/functions';
import {
  registerDevice,
  REMOVAL_RETRY_DELAY_MS,
  startRemovalDelivery,
  unregisterDevice,
} from '../../frontend/src/services/alerts/deviceRegistration';
import { loadDeviceValues } from '../../frontend/src/services/deviceValues';
import { createVersionedStorage } from '../../frontend/src/services/versionedStorage';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const firebase = { functions: {} };
const push = { register: jest.fn() };
const sendRegistration = jest.fn();
const sendRemoval = jest.fn();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function openSession(memberId) {
  const deviceValues = await loadDeviceValues(createVersionedStorage(AsyncStorage, `${memberId}/`));
  return { firebase, workspaceId: 'acme', deviceValues, call: (command, input) => sendRegistration(input) };
}

/** Registers a member and signs them out while removals fail. Returns their registration. */
async function signOutOffline() {
  const session = await openSession('tess');
  await registerDevice(session, push);
  sendRemoval.mockRejectedValue(new Error('No connection'));
  await unregisterDevice(session);
  await flushPromises();
  sendRemoval.mockClear();
  return sendRegistration.mock.lastCall[0];
}

/** Leaves the next call of `mock` pending. Returns the function that resolves it. */
function deferNextCall(mock) {
  let resolveCall;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return resolveCall;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  jest.useFakeTimers();
  httpsCallable.mockReturnValue(sendRemoval);
  push.register.mockResolvedValue('token');
  sendRemoval.mockResolvedValue({});
});

afterEach(() => jest.clearAllTimers());

test('an offline sign-out unregisters the device once the network returns', async () => {
  const registration = await signOutOffline();
  sendRemoval.mockResolvedValue({});
  startRemovalDelivery(firebase);

  const [handleNetworkChange] = NetInfo.addEventListener.mock.lastCall;
  handleNetworkChange({ isConnected: true });
  await flushPromises();

  expect(sendRemoval.mock.calls).toEqual([[registration]]);
});

test('a failed removal is sent again until it succeeds', async () => {
  await signOutOffline();
  sendRemoval.mockResolvedValue({}).mockRejectedValueOnce(new Error('No connection'));

  await jest.advanceTimersByTimeAsync(5 * REMOVAL_RETRY_DELAY_MS);

  expect(sendRemoval).toHaveBeenCalledTimes(2);
});

test("pushes stay off for the next member while the last one's removal is unsent", async () => {
  await signOutOffline();
  push.register.mockClear();

  await expect(registerDevice(await openSession('tom'), push)).rejects.toThrow('No connection');

  expect(push.register).not.toHaveBeenCalled();
});

test('a member who signs in again registers with a new secret', async () => {
  const { secret } = await signOutOffline();
  sendRemoval.mockResolvedValue({});

  await registerDevice(await openSession('tess'), push);

  expect(sendRegistration.mock.lastCall[0].secret).not.toBe(secret);
});

test('a removal waits for a registration that is in flight', async () => {
  const session = await openSession('tess');
  const resolveRegistration = deferNextCall(sendRegistration);
  registerDevice(session, push);
  await flushPromises();

  await unregisterDevice(session);
  await flushPromises();
  expect(sendRemoval).not.toHaveBeenCalled();

  resolveRegistration();
  await flushPromises();
  expect(sendRemoval).toHaveBeenCalledTimes(1);
});

test('a token that arrives after sign-out is not registered', async () => {
  const session = await openSession('tess');
  const resolveToken = deferNextCall(push.register);
  registerDevice(session, push);
  await flushPromises();

  await unregisterDevice(session);
  resolveToken('token');
  await flushPromises();

  expect(sendRegistration).not.toHaveBeenCalled();
});

test('a changed token removes the registration of the old one', async () => {
  const session = await openSession('tess');
  await registerDevice(session, push);
  push.register.mockResolvedValue('new-token');

  await registerDevice(session, push);

  expect(sendRemoval.mock.calls).toMatchObject([[{ token: 'token' }]]);
});
