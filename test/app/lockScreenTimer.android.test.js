import notifee, { EventType } from 'react-native-notify-kit';
import { HOUR_MS } from '../../backend/domain/dates.js';
import { connectLockScreenTimer } from '../../frontend/src/services/timer/connectLockScreenTimer';
import { createLockScreenTimer } from '../../frontend/src/services/timer/lockScreenTimer';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { LOCK_SCREEN_CONTENT, openTimerSession, TAPPED_AT } from './timerSession';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('../../frontend/src/services/authState', () => ({
  waitForSession: jest.fn(),
  addSignOutHandler: jest.fn(),
}));

let lockScreenTimer;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: TAPPED_AT });
  lockScreenTimer = createLockScreenTimer();
  connectLockScreenTimer(lockScreenTimer);
  await lockScreenTimer.show(LOCK_SCREEN_CONTENT);
});

afterEach(() => jest.useRealTimers());

const getNotification = () => notifee.displayNotification.mock.lastCall[0];

function sendBackgroundEvent(type, pressAction) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type, detail: { notification: getNotification(), pressAction } });
}

const pressStop = () =>
  sendBackgroundEvent(EventType.ACTION_PRESS, getNotification().android.actions[0].pressAction);

test('the timer is an ongoing notification whose chronometer counts from its start', () => {
  expect(getNotification().android).toMatchObject({
    ongoing: true,
    showChronometer: true,
    timestamp: LOCK_SCREEN_CONTENT.startedAt,
    actions: [{ title: 'Stop' }],
  });
});

test("a ticket's subject stays text in the notification", () => {
  expect(getNotification().title).toBe('#1001 Printer &lt;jams>');
});

test('permission is requested once, however often the timer is shown', async () => {
  await lockScreenTimer.show(LOCK_SCREEN_CONTENT);
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test('a Stop with the app closed is sent, and removes the notification, before the headless task ends', async () => {
  const { sentItems } = await openTimerSession(createMemoryStorage(), { isOffline: false });
  await pressStop();

  expect(sentItems).toMatchObject([{ name: 'timer.stop', input: { entryId: LOCK_SCREEN_CONTENT.entryId } }]);
  expect(notifee.cancelNotification).toHaveBeenCalledWith(getNotification().id);
});

test('a Stop replayed an hour late ends the entry at the tap', async () => {
  const storage = createMemoryStorage();
  await openTimerSession(storage, { isOffline: true });
  await pressStop();

  jest.setSystemTime(TAPPED_AT + HOUR_MS);
  const { outbox, sentItems, getEntry } = await openTimerSession(storage, { isOffline: false });
  await outbox.drain();

  expect(sentItems).toMatchObject([{ input: { stoppedAt: TAPPED_AT } }]);
  expect(getEntry()).toMatchObject({ end: TAPPED_AT, minutes: 30 });
});

test('the notification stays when the Stop cannot be saved', async () => {
  const storage = createMemoryStorage();
  await openTimerSession(storage, { isOffline: true });
  storage.isFull = true;

  await expect(pressStop()).rejects.toThrow();
  expect(notifee.cancelNotification).not.toHaveBeenCalled();
});

test('a tap on the notification itself does not stop the timer', async () => {
  const { getEntry } = await openTimerSession(createMemoryStorage(), { isOffline: true });
  await sendBackgroundEvent(EventType.PRESS, getNotification().android.pressAction);
  expect(getEntry()).toBeNull();
});

test('a Stop is sent when the cache is empty', async () => {
  const { recordCache, sentItems } = await openTimerSession(createMemoryStorage(), { isOffline: false });
  await recordCache.clear();
  await pressStop();

  expect(sentItems).toMatchObject([{ name: 'timer.stop', input: { stoppedAt: TAPPED_AT } }]);
});
