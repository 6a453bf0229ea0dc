import { renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../frontend/src/context/services';
import { useMember } from '../../frontend/src/hooks/useMember';
import { useLocalNotifications } from '../../frontend/src/screens/alerts/useLocalNotifications';
import { presentAlert } from '../../frontend/src/services/alerts/alertDelivery';

jest.mock('../../frontend/src/hooks/useMember', () => ({ useMember: jest.fn() }));
jest.mock('../../frontend/src/services/alerts/alertDelivery', () => ({ presentAlert: jest.fn() }));

const ALERTS = [1, 2].map((createdAt) => ({ id: `alert-${createdAt}`, type: 'assigned', createdAt }));

/** Starts with one unread alert, receives another, and returns the ids that were raised. */
function listRaisedIds({ push = null, prefs = {} }) {
  presentAlert.mockReset().mockResolvedValue();
  useMember.mockReturnValue({ id: 'tess', status: 'available', prefs });
  const { rerender } = renderHook((records) => useLocalNotifications({ records, isSynced: true }), {
    initialProps: [ALERTS[0]],
    wrapper: ({ children }) => <ServicesContext value={{ push }}>{children}</ServicesContext>,
  });
  rerender([ALERTS[1], ALERTS[0]]);
  rerender([ALERTS[1], ALERTS[0]]);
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
