import { ticketCommands } from '@rovedesk/backend/domain/commands/tickets.js';
import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { buildTicket } from '@rovedesk/backend/domain/tickets.js';
import { buildWorkspace } from '@rovedesk/backend/domain/workspace.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { InboxEffects } from '../../frontend/src/screens/inbox/InboxEffects';
import { InboxList } from '../../frontend/src/screens/inbox/InboxList';
import { TicketSummary } from '../../frontend/src/screens/inbox/TicketSummary';
import { createCachedSession } from './cachedSession';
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

const ROW_HEIGHT = 96;

function createTickets(length) {
  return Array.from({ length }, (_, index) => ({
    ...buildTicket({ number: 1001 + index, subject: `Case ${index}` }, Date.UTC(2026, 0) - index),
    id: `ticket-${index}`,
  }));
}

const TICKETS = createTickets(5);

function createSession(tickets, workspaceFields) {
  const workspace = buildWorkspace({ name: 'Test MSP', deskAddress: 'desk@msp.example', timeZone: 'UTC' });
  const records = [
    [WORKSPACE_PATH, { ...workspace, ...workspaceFields, id: 'current' }],
    ...tickets.map((ticket) => [`tickets/${ticket.id}`, ticket]),
  ];
  return {
    ...createCachedSession({ records }),
    aggregate: jest.fn().mockResolvedValue({ count: tickets.length }),
    outbox: {
      addListener: jest.fn(),
      getItem: () => ({ wasSent: true, patches: [{ path: 'tickets/ticket-2' }] }),
    },
  };
}

async function renderInbox(tickets = TICKETS, workspaceFields = {}) {
  const session = createSession(tickets, workspaceFields);
  renderWithProviders(<InboxList onOpenTicket={jest.fn()} />, { session });
  await screen.findByText('Case 4');
  return session;
}

function performRowAction(subject, actionName) {
  return act(async () =>
    fireEvent(screen.getByText(subject), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

function pullToRefresh() {
  return act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}

async function scrollToRow(index) {
  const [firstRow] = screen.getAllByText(/^Case /);
  fireEvent.scroll(firstRow, { nativeEvent: { contentOffset: { x: 0, y: index * ROW_HEIGHT } } });
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

const listMountedIndexes = () =>
  screen.getAllByText(/^Case /).map(({ props }) => Number(props.children.replace('Case ', '')));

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

test('scrolling through 5,000 tickets keeps the number of mounted rows flat', async () => {
  await renderInbox(createTickets(5000));
  const mountedCounts = [];
  // Each page doubles the list, so these stops reach the end of every page.
  for (const index of [25, 55, 115, 235, 475, 955, 1915, 3835, 4995]) {
    await scrollToRow(index);
    mountedCounts.push(listMountedIndexes().length);
  }
  expect(listMountedIndexes()).toContain(4999);
  expect(Math.max(...mountedCounts)).toBeLessThan(25);
});

test('pull to refresh reconnects the listeners', async () => {
  const { connection } = await renderInbox();
  await pullToRefresh();
  expect(connection.reconnect).toHaveBeenCalledTimes(1);
});

test('pull to refresh counts a view of several pages again', async () => {
  const { aggregate } = await renderInbox(createTickets(40));
  aggregate.mockResolvedValue({ count: 35 });
  await pullToRefresh();
  expect(await screen.findByText('35 open tickets')).toBeOnTheScreen();
});

test('a ticket that a colleague closes lowers the count of a view of several pages', async () => {
  const { aggregate, recordCache } = await renderInbox(createTickets(40));
  aggregate.mockResolvedValue({ count: 39 });
  await act(async () => recordCache.updateServerRecords('tickets', [{ ...TICKETS[0], status: 'closed' }]));
  expect(await screen.findByText('39 open tickets')).toBeOnTheScreen();
});

test("starting a selection renders no row's content", async () => {
  await renderInbox();
  TicketSummary.mockClear();
  await performRowAction('Case 2', 'select');
  expect(screen.getByRole('checkbox', { name: /^Case 2/ })).toBeChecked();
  expect(TicketSummary).not.toHaveBeenCalled();
});

test('the view picker lists 30 views', async () => {
  const boards = Array.from({ length: 40 }, (_, index) => ({ id: `board-${index}`, name: `Board ${index}` }));
  await renderInbox(TICKETS, { boards });
  await act(async () => fireEvent.press(screen.getByLabelText(/^Change view/)));
  expect(await screen.findAllByRole('radio')).toHaveLength(30);
});

/** Returns the number of threads requested, when `isSynced(target)` says which listeners get a response. */
function countPrefetchedThreads(isSynced) {
  const session = createSession(createTickets(101).map((ticket) => ({ ...ticket, assigneeId: 'me' })));
  const { store, subscribe } = session.liveQueries;
  subscribe.mockImplementation((target) => {
    if (isSynced(target)) setTimeout(() => store.setState({ [JSON.stringify(target)]: { state: 'synced' } }));
  });
  renderWithProviders(<InboxEffects />, { session });
  while (jest.getTimerCount() > 0) act(() => jest.runOnlyPendingTimers());
  return subscribe.mock.calls.filter(([{ collection }]) => collection.endsWith('/messages')).length;
}

test('of my 100 prefetched tickets, 20 have their threads prefetched', () => {
  expect(countPrefetchedThreads(({ collection, limit }) => collection !== 'tickets' || limit === 100)).toBe(
    20,
  );
});

test('threads are prefetched two at a time', () => {
  expect(countPrefetchedThreads(({ collection }) => collection === 'tickets')).toBe(2);
});
