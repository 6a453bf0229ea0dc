import { renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../frontend/src/context/services';
import { useMember } from '../../frontend/src/hooks/useMember';
import { useLocalNotifications } from '../../frontend/src/screens/alerts/useLocalNotifications';
import { presentAlert } from '../../frontend/src/services/alerts/alertDelivery';

jest.mock('../../frontend/src/hooks/useMember', () => ({ useMember: jest.fn() }));
jest.mock('../../frontend/src/services/alerts/alertDelivery', () => ({ presentAlert: jest.fn() }));

const buildAlert = (createdAt, urgent = false) => ({
  id: `alert-${createdAt}`,
  type: 'assigned',
  createdAt,
  urgent,
});

/** Starts with one unread alert, receives `newAlerts` in one snapshot, and returns the ids that were raised. */
function listRaisedIds({ push = null, prefs = {}, newAlerts = [buildAlert(2)] }) {
  presentAlert.mockReset().mockResolvedValue();
  useMember.mockReturnValue({ id: 'tess', status: 'available', prefs });
  const { rerender } = renderHook((records) => useLocalNotifications({ records, isSynced: true }), {
    initialProps: [buildAlert(1)],
    wrapper: ({ children }) => <ServicesContext value={{ push }}>{children}</ServicesContext>,
  });
  rerender([...newAlerts, buildAlert(1)]);
  rerender([...newAlerts, buildAlert(1)]);
  return presentAlert.mock.calls.map(([, alert]) => alert.id);
}

test('with no PushService, an alert that arrives while the app runs is raised once', () => {
  expect(listRaisedIds({})).toEqual(['alert-2']);
});

test('with no PushService, Do not disturb still holds alerts back', () => {
  expect(listRaisedIds({ prefs: { dnd: true } })).toEqual([]);
});

test('with a PushService, the list raises nothing', () => {
  expect(listRaisedIds({ push: {} })).toEqual([]);
});

test('a batch of missed alerts raises three notifications: urgent first, then newest', () => {
  const newAlerts = [buildAlert(5), buildAlert(4), buildAlert(3), buildAlert(2, true)];
  expect(listRaisedIds({ newAlerts })).toEqual(['alert-2', 'alert-5', 'alert-4']);
});
