import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { AppState, Platform } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import notifee from 'react-native-notify-kit';
import { mockAppState } from './appState';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('react-native-background-timer', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
}));
jest.mock('react-native-notify-kit', () => ({
  AndroidImportance: {},
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  registerForegroundService: jest.fn(),
  stopForegroundService: jest.fn(),
}));

let clipboardText;
let setAppState;
let secretClipboard;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** Loads the module as a new process does: with no timers, listeners or state, but with the device's storage. */
function launchProcess() {
  jest.clearAllTimers();
  setAppState = mockAppState();
  jest.doMock('react-native', () => ({ AppState }));
  jest.isolateModules(() => {
    secretClipboard = jest.requireActual('../../frontend/src/services/vault/secretClipboard');
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  launchProcess();
  getStringAsync.mockImplementation(async () => clipboardText);
  setStringAsync.mockImplementation(async (text) => {
    clipboardText = text;
    return true;
  });
  jest.clearAllMocks();
  await secretClipboard.copySecret('first secret');
  await advanceSeconds(0);
});

test('a secret stays for 59 seconds and is gone at 60', async () => {
  await advanceSeconds(59);
  expect(clipboardText).toBe('first secret');

  await advanceSeconds(1);
  expect(clipboardText).toBe('');
});

test('text copied at 30 seconds with the app in front is kept', async () => {
  await advanceSeconds(30);
  clipboardText = 'hello';

  await advanceSeconds(31);

  expect(clipboardText).toBe('hello');
});

test('a second secret copied at 40 seconds is cleared at 100', async () => {
  await advanceSeconds(40);
  await secretClipboard.copySecret('second secret');

  await advanceSeconds(59);
  expect(clipboardText).toBe('second secret');
  await advanceSeconds(1);
  expect(clipboardText).toBe('');
});

test('in the background the clipboard is cleared without being read', async () => {
  setAppState('background');

  await advanceSeconds(60);

  expect(clipboardText).toBe('');
  expect(getStringAsync).not.toHaveBeenCalled();
});

test('a background clear that the system ignored is repeated on return', async () => {
  setStringAsync.mockImplementationOnce(async () => true);
  setAppState('background');
  await advanceSeconds(60);
  expect(clipboardText).toBe('first secret');

  setAppState('active');
  await advanceSeconds(0);

  expect(clipboardText).toBe('');
});

test('an app that was suspended past the deadline clears on return', async () => {
  setAppState('background');
  jest.setSystemTime(Date.now() + 600_000);

  setAppState('active');
  await advanceSeconds(0);

  expect(clipboardText).toBe('');
});

test('a short visit to another app leaves the secret until its deadline', async () => {
  setAppState('background');
  await advanceSeconds(10);
  setAppState('active');

  await advanceSeconds(49);

  expect(clipboardText).toBe('first secret');
});

test('once cleared in front, later switches of app leave the clipboard alone', async () => {
  await advanceSeconds(60);
  setAppState('background');
  clipboardText = 'hello';

  setAppState('active');
  await advanceSeconds(60);

  expect(clipboardText).toBe('hello');
});

test('a username copied after a secret outlasts its deadline', async () => {
  await secretClipboard.copyPlainText('admin');
  setAppState('background');

  await advanceSeconds(61);

  expect(clipboardText).toBe('admin');
});

test('the next launch clears a secret that a killed process left', async () => {
  launchProcess();

  await secretClipboard.clearAbandonedSecret();

  expect(clipboardText).toBe('');
});

test('a launch after a completed clear leaves the clipboard alone', async () => {
  await advanceSeconds(60);
  clipboardText = 'hello';
  launchProcess();

  await secretClipboard.clearAbandonedSecret();

  expect(clipboardText).toBe('hello');
});

test('a pending clear is stored as a flag only', async () => {
  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([
    ['clipboardClearPending', 'true'],
  ]);
});

if (Platform.OS === 'ios') {
  test('the clear comes before iOS suspends the app, inside a background task', async () => {
    setAppState('background');
    BackgroundTimer.stop.mockClear();

    await advanceSeconds(25);

    expect(clipboardText).toBe('');
    expect(BackgroundTimer.start).toHaveBeenCalledTimes(1);
    expect(BackgroundTimer.stop.mock.invocationCallOrder[0]).toBeGreaterThan(
      setStringAsync.mock.invocationCallOrder.at(-1),
    );
  });

  test('the clipboard is never read after a visit to another app, which could prompt', async () => {
    setAppState('background');
    setAppState('active');

    await advanceSeconds(60);

    expect(getStringAsync).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  test('a copy starts a foreground service whose notification omits the secret', () => {
    const [notification] = notifee.displayNotification.mock.lastCall;

    expect(notification.android.asForegroundService).toBe(true);
    expect(JSON.stringify(notification)).not.toContain('first secret');
  });

  test('the service clears by the wall clock after deep sleep, then stops', async () => {
    const [runService] = notifee.registerForegroundService.mock.lastCall;
    runService();
    setAppState('background');

    jest.setSystemTime(Date.now() + 60_000);
    await advanceSeconds(1);

    expect(clipboardText).toBe('');
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('the service restarts for a copy whose deadline is past its three-minute limit', async () => {
    for (const secret of ['second secret', 'third secret', 'fourth secret']) {
      await advanceSeconds(50);
      await secretClipboard.copySecret(secret);
    }
    await advanceSeconds(1);

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
    expect(notifee.displayNotification.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
      notifee.stopForegroundService.mock.invocationCallOrder[0],
    );
  });

  test('text copied in another app after the clear is kept on return', async () => {
    setAppState('background');
    await advanceSeconds(60);
    clipboardText = 'hello';

    setAppState('active');
    await advanceSeconds(0);

    expect(clipboardText).toBe('hello');
  });
}
