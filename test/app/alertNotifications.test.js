import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { buildWorkspace } from '../../backend/domain/workspace';
import { alertResponseStore, startAlertDelivery } from '../../frontend/src/services/alerts/alertDelivery';
import { createDeviceNotifications } from '../../frontend/src/services/alerts/deviceNotifications';
import { addSignOutHandler, waitForSession } from '../../frontend/src/services/authState';
import { createCommandClient } from '../../frontend/src/services/commandClient';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../../frontend/src/services/authState', () => ({
  addSignOutHandler: jest.fn(),
  waitForSession: jest.fn(),
}));
// An automatic mock would load the library, which needs a native module that jest-expo lacks on Android.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  DEFAULT_ACTION_IDENTIFIER: 'default',
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const ALERT = {
  id: 'a1',
  memberId: 'tess',
  type: 'clientReplied',
  title: '#1001 Printer',
  body: 'Any news?',
  path: '/tickets/t1',
  ticketId: 't1',
  assigneeId: null,
  urgent: true,
  createdAt: 1000,
};
const isAndroid = Platform.OS === 'android';

function startApp() {
  const items = [];
  const records = {
    'members/tess': { id: 'tess', role: 'tech' },
    'workspace/current': buildWorkspace({ name: 'MSP', timeZone: 'UTC' }),
  };
  const parts = {
    memberId: 'tess',
    recordCache: { getRecord: (path) => records[path] ?? null },
    outbox: {
      getItem: (id) => items.find((item) => item.id === id),
      enqueue: async (item) => items.push(item),
      drain: jest.fn(),
    },
    deviceValues: { getValue: () => undefined },
    createId: () => 'generated',
  };
  const session = { ...parts, ...createCommandClient(parts) };
  const push = { onReceive: jest.fn() };
  waitForSession.mockResolvedValue(session);
  startAlertDelivery({ push, notifications: createDeviceNotifications() });

  return {
    listCommands: () => items.filter(({ name }) => name !== null),
    receivePush: push.onReceive.mock.lastCall[0],
    callListener: Notifications.addNotificationResponseReceivedListener.mock.lastCall[0],
    runTask: (data) => defineTask.mock.lastCall[1]({ data }),
    signOut: () => addSignOutHandler.mock.lastCall[0](session),
  };
}

function buildResponse(actionIdentifier, { userText, content = { data: { alert: ALERT } } } = {}) {
  return { actionIdentifier, userText, notification: { request: { identifier: ALERT.id, content } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  alertResponseStore.setState({ outcome: null });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
});

test('starting the app does not ask for permission', async () => {
  await startApp().receivePush(ALERT);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('channels exist before permission is asked, on Android only', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(() => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
  });
  const notifications = createDeviceNotifications();
  notifications.start(jest.fn());

  await notifications.requestPermission();

  expect(channelIds).toEqual(isAndroid ? ['alerts', 'urgent'] : []);
});

test('Reply needs an unlock, and only Android takes or snoozes in the background', async () => {
  await startApp().receivePush(ALERT);
  const [, actions] = Notifications.setNotificationCategoryAsync.mock.calls.find(
    ([name]) => name === 'ticket',
  );
  expect(actions).toMatchObject([
    {
      buttonTitle: 'Reply',
      textInput: {},
      options: { isAuthenticationRequired: true, opensAppToForeground: true },
    },
    { buttonTitle: 'Take', options: { opensAppToForeground: !isAndroid } },
    { buttonTitle: 'Snooze', options: { opensAppToForeground: !isAndroid } },
  ]);
});

test('an urgent push becomes a time-sensitive notification with buttons', async () => {
  await startApp().receivePush(ALERT);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { title: '#1001 Printer', categoryIdentifier: 'ticket', interruptionLevel: 'timeSensitive' },
    trigger: isAndroid ? { channelId: 'urgent' } : null,
  });
});

test("another member's push shows nothing", async () => {
  await startApp().receivePush({ ...ALERT, memberId: 'tom' });
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("an action on another member's notification queues nothing", async () => {
  const app = startApp();
  await app.callListener(
    buildResponse('take', { content: { data: { alert: { ...ALERT, memberId: 'tom' } } } }),
  );
  expect(app.listCommands()).toEqual([]);
});

test('a reply that reaches both the task and the listener is queued once', async () => {
  const app = startApp();
  const response = buildResponse('reply', { userText: 'On my way' });
  await Promise.all([app.runTask(response), app.callListener(response)]);
  expect(app.listCommands()).toMatchObject([
    { name: 'message.send', input: { ticketId: 't1', text: 'On my way' } },
  ]);
});

test('the background task reads an unmapped response', async () => {
  const app = startApp();
  await app.runTask(buildResponse('snooze', { content: { dataString: JSON.stringify({ alert: ALERT }) } }));
  expect(app.listCommands()).toMatchObject([
    { name: 'ticket.snooze', input: { seenInboundAt: { t1: 1000 } } },
  ]);
});

test('an answer to a mention is a team note', async () => {
  const app = startApp();
  await app.callListener(buildResponse('note', { userText: 'Looking now' }));
  expect(app.listCommands()).toMatchObject([{ name: 'note.add' }]);
});

test('a tap that launched the app waits for a screen to open it', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(
    buildResponse(Notifications.DEFAULT_ACTION_IDENTIFIER),
  );
  startApp();
  await waitFor(() => expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled());
  expect(alertResponseStore.getState().outcome).toEqual({ alert: ALERT, action: 'open', error: null });
});

test("sign-out removes alerts and leaves the timer's notification", async () => {
  const timerNotification = { request: { identifier: 'timer', content: { data: {} } } };
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildResponse().notification,
    timerNotification,
  ]);

  await startApp().signOut();

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([[ALERT.id]]);
});

test('sign-out unregisters from the system on iOS, which shows pushes without the app', async () => {
  await startApp().signOut();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test("placeholders in an alert's title stay text in its outbox summary", async () => {
  const app = startApp();
  const alert = { ...ALERT, title: '{{action}} $t(alerts.send) <b>' };
  await app.callListener(buildResponse('take', { content: { data: { alert } } }));
  expect(app.listCommands()).toMatchObject([{ summary: `Take: ${alert.title}` }]);
});
