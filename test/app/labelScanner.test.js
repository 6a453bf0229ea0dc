import { useFocusEffect } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { useLabelScanner } from '../../frontend/src/screens/assets/useLabelScanner';

jest.mock('@react-navigation/native', () => ({ useFocusEffect: jest.fn() }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

const focusScreen = () => useFocusEffect.mock.lastCall[0]();

function renderScanner() {
  jest.useFakeTimers();
  const onLabel = jest.fn();
  const { result } = renderHook(() => useLabelScanner(onLabel));
  focusScreen();
  return { onLabel, result, scanCode: (code) => act(() => result.current.handleScan(code)) };
}

test('a code that the camera reports repeatedly opens once', () => {
  const { onLabel, scanCode } = renderScanner();

  scanCode('rovedesk://label/rd-1001');
  scanCode('rovedesk://label/rd-1001');

  expect(onLabel.mock.calls).toEqual([['RD-1001']]);
});

test('a foreign URL is reported and never opened', () => {
  const { onLabel, result, scanCode } = renderScanner();

  scanCode('https://other.example/label/RD-1001');

  expect(result.current.hasForeignCode).toBe(true);
  expect(onLabel).not.toHaveBeenCalled();
});

test('on return, the label that was just opened waits three seconds', () => {
  const { onLabel, scanCode } = renderScanner();
  scanCode('RD-1001');
  focusScreen();

  scanCode('RD-1001');
  expect(onLabel).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(3000);
  scanCode('RD-1001');
  expect(onLabel).toHaveBeenCalledTimes(2);
});
