import { act, fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { DeviceLockGate } from '../../frontend/src/screens/vault/DeviceLockGate';
import { SecretRow } from '../../frontend/src/screens/vault/SecretRow';
import { createDeviceAuthentication } from '../../frontend/src/services/vault/deviceAuthentication';
import { copySecret } from '../../frontend/src/services/vault/secretClipboard';
import { mockAppState } from './appState';
import { renderWithProviders } from './renderWithProviders';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useFocusEffect: jest.fn(),
}));
jest.mock('../../frontend/src/services/vault/secretClipboard', () => ({ copySecret: jest.fn() }));

const SECRET = 'hunter-2';
const NO_PASSCODE_MESSAGE = 'Set a device passcode to use the vault';
const session = { call: jest.fn(), connection: { isOffline: jest.fn() } };
const providers = { session, services: { deviceAuthentication: createDeviceAuthentication() } };
const row = <SecretRow entry={{ id: 'admin', title: 'Firewall' }} field="secret" />;

let setAppState;

const pressButton = (verb) =>
  act(async () => void fireEvent.press(screen.getByLabelText(`${verb} the password for Firewall`)));
const changeAppState = (state) => act(async () => setAppState(state));

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setAppState = mockAppState();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });
  session.call.mockResolvedValue({ value: SECRET });
  renderWithProviders(row, providers);
  await screen.findByText('Password');
});

test('a device with only a passcode reveals the secret for 30 seconds', async () => {
  await pressButton('Reveal');

  await act(() => jest.advanceTimersByTimeAsync(29_000));
  expect(screen.getByText(SECRET)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByText(SECRET)).toBeNull();
});

test('screen capture is blocked for as long as the secret shows', async () => {
  await pressButton('Reveal');
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(allowScreenCaptureAsync).not.toHaveBeenCalled();

  fireEvent.press(screen.getByLabelText('Hide the password'));

  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

test('an inactive app covers the secret without discarding it', async () => {
  await pressButton('Reveal');

  await changeAppState('inactive');
  expect(screen.queryByText(SECRET)).toBeNull();
  await changeAppState('active');
  expect(screen.getByText(SECRET)).toBeOnTheScreen();
});

test('after a switch of app the secret is masked', async () => {
  await pressButton('Reveal');

  await changeAppState('background');
  await changeAppState('active');

  expect(screen.queryByText(SECRET)).toBeNull();
});

test.each(['Reveal', 'Copy'])('%s with a cancelled check makes no decrypt call', async (verb) => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  await pressButton(verb);

  expect(session.call).not.toHaveBeenCalled();
  expect(copySecret).not.toHaveBeenCalled();
});

test.each(['Reveal', 'Copy'])('%s after a switch of app cannot reuse the earlier check', async (verb) => {
  await pressButton('Reveal');
  await changeAppState('background');
  await changeAppState('active');
  session.call.mockClear();
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  await pressButton(verb);

  expect(screen.queryByText(SECRET)).toBeNull();
  expect(session.call).not.toHaveBeenCalled();
  expect(copySecret).not.toHaveBeenCalled();
});

test('copying a revealed secret needs a check of its own', async () => {
  await pressButton('Reveal');

  await pressButton('Copy');

  expect(authenticateAsync).toHaveBeenCalledTimes(2);
  expect(copySecret).toHaveBeenCalledWith(SECRET);
});

test('a passcode screen that backgrounds the app does not cancel the reveal', async () => {
  authenticateAsync.mockImplementation(async () => {
    setAppState('background');
    setAppState('active');
    return { success: true };
  });

  await pressButton('Reveal');

  expect(screen.getByText(SECRET)).toBeOnTheScreen();
});

test.each(['Reveal', 'Copy'])('%s drops an answer that arrives after the app was left', async (verb) => {
  session.call.mockImplementation(async () => {
    setAppState('background');
    return { value: SECRET };
  });

  await pressButton(verb);
  await changeAppState('active');

  expect(screen.queryByText(SECRET)).toBeNull();
  expect(copySecret).not.toHaveBeenCalled();
});

test('offline, the reason is shown and no check is asked for', async () => {
  session.connection.isOffline.mockReturnValueOnce(true);

  await pressButton('Copy');

  expect(screen.getByText(/never kept on this device/)).toBeOnTheScreen();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('a copy on a device with no passcode asks for one', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  await pressButton('Copy');

  expect(screen.getByText(NO_PASSCODE_MESSAGE)).toBeOnTheScreen();
  expect(session.call).not.toHaveBeenCalled();
});

test('a vault screen asks for a passcode, and opens on return once one is set', async () => {
  getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.NONE);
  renderWithProviders(<DeviceLockGate>{row}</DeviceLockGate>, providers);
  await screen.findByText(NO_PASSCODE_MESSAGE);

  await changeAppState('background');
  await changeAppState('active');

  expect(screen.getByText('Password')).toBeOnTheScreen();
});
