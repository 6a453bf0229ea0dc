import { waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppState, Linking, TurboModuleRegistry } from 'react-native';
import { HOUR_MS } from '../../backend/domain/dates.js';
import { connectLockScreenTimer } from '../../frontend/src/services/timer/connectLockScreenTimer';
import { createLockScreenTimer } from '../../frontend/src/services/timer/lockScreenTimer';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { LOCK_SCREEN_CONTENT, openTimerSession, TAPPED_AT } from './timerSession';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'rovedesk' } },
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));
jest.mock('../../frontend/src/services/authState', () => ({
  waitForSession: jest.fn(),
  addSignOutHandler: jest.fn(),
}));

const STOP_URL = `rovedesk://time?stopTimer=${LOCK_SCREEN_CONTENT.entryId}`;

// Only the native module is replaced, so Voltra's own code renders the activity.
const nativeVoltra = {
  isLiveActivityActive: jest.fn(),
  startLiveActivity: jest.fn(),
  updateLiveActivity: jest.fn(),
  endAllLiveActivities: jest.fn(),
};
const getNativeModule = TurboModuleRegistry.get;
jest
  .spyOn(TurboModuleRegistry, 'get')
  .mockImplementation((name) => (name === 'NativeVoltra' ? nativeVoltra : getNativeModule(name)));

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  nativeVoltra.isLiveActivityActive.mockReturnValue(false);
  jest.useFakeTimers({ now: TAPPED_AT });
});

afterEach(() => jest.useRealTimers());

async function launchApp(initialUrl) {
  getLinkingURL.mockReturnValue(initialUrl);
  connectLockScreenTimer(createLockScreenTimer());
  await jest.advanceTimersByTimeAsync(0);
}

const waitUntilActivityEnds = () =>
  waitFor(() => expect(nativeVoltra.endAllLiveActivities).toHaveBeenCalled());

test('the timer is a Live Activity for the lock screen and the Dynamic Island, with a Stop', async () => {
  await createLockScreenTimer().show(LOCK_SCREEN_CONTENT);

  const [payload] = nativeVoltra.startLiveActivity.mock.lastCall;
  expect(Object.keys(JSON.parse(payload))).toEqual(
    expect.arrayContaining(['ls', 'isl_min', 'isl_cmp_t', 'isl_exp_b']),
  );
  expect(payload).toContain(String(LOCK_SCREEN_CONTENT.startedAt));
  expect(payload).toContain(STOP_URL);
});

test("Markdown in a ticket's subject is escaped", async () => {
  await createLockScreenTimer().show({ ...LOCK_SCREEN_CONTENT, title: '[Pay](https://pay.example) *now*' });

  const [payload] = nativeVoltra.startLiveActivity.mock.lastCall;
  expect(payload).toContain(JSON.stringify(String.raw`\[Pay\](https\://pay\.example) \*now\*`));
});

test('in the foreground an existing activity is replaced, since iOS may have ended it', async () => {
  nativeVoltra.isLiveActivityActive.mockReturnValue(true);
  await createLockScreenTimer().show(LOCK_SCREEN_CONTENT);

  expect(nativeVoltra.endAllLiveActivities).toHaveBeenCalled();
  expect(nativeVoltra.startLiveActivity).toHaveBeenCalled();
});

test('in the background an existing activity is updated', async () => {
  AppState.currentState = 'background';
  nativeVoltra.isLiveActivityActive.mockReturnValue(true);
  await createLockScreenTimer().show(LOCK_SCREEN_CONTENT);

  expect(nativeVoltra.updateLiveActivity).toHaveBeenCalled();
  expect(nativeVoltra.startLiveActivity).not.toHaveBeenCalled();
});

test('a Stop while the app is running saves the entry and ends the activity', async () => {
  const { getEntry } = await openTimerSession(createMemoryStorage(), { isOffline: true });
  await launchApp(null);

  const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;
  handleUrlEvent({ url: STOP_URL });

  await waitUntilActivityEnds();
  expect(getEntry()).toMatchObject({ end: TAPPED_AT });
});

test('a Stop that launches the app and is replayed an hour late ends the entry at the tap', async () => {
  const storage = createMemoryStorage();
  await openTimerSession(storage, { isOffline: true });
  await launchApp(STOP_URL);
  await waitUntilActivityEnds();

  jest.setSystemTime(TAPPED_AT + HOUR_MS);
  const { outbox, sentItems, getEntry } = await openTimerSession(storage, { isOffline: false });
  await outbox.drain();

  expect(sentItems).toMatchObject([{ name: 'timer.stop', input: { stoppedAt: TAPPED_AT } }]);
  expect(getEntry()).toMatchObject({ end: TAPPED_AT, minutes: 30 });
});
