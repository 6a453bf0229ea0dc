import { setItems } from 'expo-quick-actions';
import { addShortcutListener, setAppShortcuts } from '../../frontend/src/services/appShortcuts';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'vault' },
  setItems: jest.fn(),
  addListener: () => ({ remove: jest.fn() }),
}));

test('shortcuts carry the names of their sections', () => {
  setAppShortcuts([{ id: 'radar' }]);
  expect(setItems).toHaveBeenCalledWith([{ id: 'radar', title: 'Alert Radar' }]);
});

test('the shortcut that launched the app is reported once', () => {
  const listener = jest.fn();
  addShortcutListener(listener);
  addShortcutListener(listener);
  expect(listener.mock.calls).toEqual([['vault']]);
});
