import { ticketCommands } from '@rovedesk/backend/domain/commands/tickets.js';
import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { buildTicket } from '@rovedesk/backend/domain/tickets.js';
import { buildWorkspace } from '@rovedesk/backend/domain/workspace.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { InboxList } from '../../frontend/src/screens/inbox/InboxList';
import { TicketSummary } from '../../frontend/src/screens/inbox/TicketSummary';
import { createRecordCache } from '../../frontend/src/services/cache/recordCache';
import { renderWithProviders } from './renderWithProviders';

jest.mock('expo-router', () => ({
  useLocalSearchParams: () => ({ view: 'all' }),
  useNavigation: () => ({}),
}));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 700 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 96 }),
  };
});
// The library's own mock of RectButton drops its children.
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  RectButton: jest.requireActual('react-native').View,
}));
// Jest loads Swipeable's CommonJS build, whose gesture callbacks Babel cannot turn into worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return function Swipeable({ ref, children }) {
    useImperativeHandle(ref, () => ({ reset: jest.fn() }));
    return children;
  };
});
jest.mock('../../frontend/src/screens/inbox/TicketSummary', () => ({
  TicketSummary: jest.fn(jest.requireActual('../../frontend/src/screens/inbox/TicketSummary').TicketSummary),
}));

const TICKETS = Array.from({ length: 5 }, (_, index) => ({
  ...buildTicket({ number: 1001 + index, subject: `Case ${index}` }, Date.UTC(2026, 0) - index),
  id: `ticket-${index}`,
}));

async function renderInbox() {
  const workspace = buildWorkspace({ name: 'Test MSP', deskAddress: 'desk@msp.example', timeZone: 'UTC' });
  const records = [
    [WORKSPACE_PATH, { ...workspace, id: 'current' }],
    ['members/me', { id: 'me', name: 'Tess Turner', role: 'tech', active: true }],
    ...TICKETS.map((ticket) => [`tickets/${ticket.id}`, ticket]),
  ];
  const emptyStore = createStore(() => ({}));
  const session = {
    memberId: 'me',
    recordCache: createRecordCache({ listRecords: () => records, has: () => false, remove: jest.fn() }),
    connection: { store: emptyStore, isOffline: () => true },
    liveQueries: { store: emptyStore, subscribe: jest.fn() },
    deviceValues: { store: emptyStore, setValue: jest.fn().mockResolvedValue() },
    outbox: {
      addListener: jest.fn(),
      getItem: () => ({ wasSent: true, patches: [{ path: 'tickets/ticket-2' }] }),
    },
    submit: jest.fn(),
  };
  renderWithProviders(<InboxList onOpenTicket={jest.fn()} />, { session });
  await screen.findByText('Case 4');
  return session;
}

function performRowAction(subject, actionName) {
  return act(async () =>
    fireEvent(screen.getByText(subject), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

beforeEach(() => jest.useFakeTimers());

test('a change to one ticket renders one row', async () => {
  const { recordCache } = await renderInbox();
  TicketSummary.mockClear();
  act(() =>
    recordCache.updateServerRecords('tickets', [{ ...TICKETS[3], lastMessageAt: Date.UTC(2026, 1) }]),
  );
  expect(TicketSummary.mock.calls.map(([{ ticket }]) => ticket.id)).toEqual(['ticket-3']);
});

test('a screen reader takes a ticket without a swipe', async () => {
  const { submit } = await renderInbox();
  await performRowAction('Case 2', 'take');
  expect(submit).toHaveBeenCalledWith(
    ticketCommands.take,
    { ticketId: 'ticket-2', seenAssigneeId: null },
    { summary: 'You took #1003' },
  );
});

test('undo shows a ticket that was evicted from the cache, without the server', async () => {
  const { recordCache } = await renderInbox();
  await performRowAction('Case 2', 'take');
  act(() => recordCache.updateServerRecords('tickets', [], ['ticket-2']));
  await act(async () => fireEvent.press(screen.getByText('Undo')));
  expect(screen.getByText('Case 2')).toBeOnTheScreen();
});
