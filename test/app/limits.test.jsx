import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { queryMembers } from '@rovedesk/backend/domain/queries/members.js';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { formatCount, OptionSheet } from '../../frontend/src/components';
import { useQuery } from '../../frontend/src/hooks/useQuery';
import { MentionPicker } from '../../frontend/src/screens/chat/MentionPicker';
import { useUnreadNoteCount } from '../../frontend/src/screens/chat/useUnreadNoteCount';
import { RecipientSuggestions } from '../../frontend/src/screens/composer/RecipientSuggestions';
import { LineFields } from '../../frontend/src/screens/sales/editor/LineFields';
import { SearchScreen } from '../../frontend/src/screens/search/SearchScreen';
import { OrderedPrefScreen } from '../../frontend/src/screens/settings/OrderedPrefScreen';
import { useRemoteImages } from '../../frontend/src/screens/thread/useRemoteImages';
import { createCachedSession } from './cachedSession';
import { Providers, renderWithProviders } from './renderWithProviders';

const mockRouteParams = {};
jest.mock('expo-router', () => ({ useLocalSearchParams: () => mockRouteParams }));
// The ticket screen imports the Firebase SDK and native views that these tests never render.
jest.mock('../../frontend/src/screens/ticket/TicketDetail', () => ({}));

const createNames = (prefix, length) => Array.from({ length }, (_, index) => `${prefix}${index}`);

function createMemberRecords(memberCount) {
  return createNames('member', memberCount).map((id) => [
    `members/${id}`,
    { id, name: id, role: 'tech', status: 'available', active: true },
  ]);
}

function renderSessionHook(useHook, session) {
  const wrapper = ({ children }) => <Providers session={session}>{children}</Providers>;
  return renderHook(useHook, { wrapper });
}

beforeEach(() => jest.useFakeTimers());

test('a list stops paging at 10,000 rows', () => {
  const session = createCachedSession({ records: createMemberRecords(10_001) });
  const { result } = renderSessionHook(() => useQuery({ ...queryMembers(), limit: 8000 }), session);

  act(() => result.current.loadMore());

  expect(result.current.records).toHaveLength(10_000);
  expect(result.current.hasMore).toBe(false);
});

test('a count above 99 is shown as 99+', () => {
  expect([99, 100].map(formatCount)).toEqual(['99', '99+']);
});

test('the mention picker lists 20 teammates', async () => {
  const session = createCachedSession({ records: createMemberRecords(21) });
  renderWithProviders(<MentionPicker prefix="" onSelect={jest.fn()} />, { session });

  expect(await screen.findAllByText(/^member\d+$/)).toHaveLength(20);
});

test('unread notes are counted among the newest 30', () => {
  const records = createNames('note', 31).map((id, createdAt) => [
    `tickets/printer/notes/${id}`,
    { id, createdAt, authorId: 'colleague', seenBy: [] },
  ]);

  const { result } = renderSessionHook(() => useUnreadNoteCount('printer'), createCachedSession({ records }));

  expect(result.current).toBe(30);
});

test('a ninth recent search evicts the oldest', async () => {
  const recentSearches = createNames('text', 8);
  const session = createCachedSession({ deviceValues: { recentSearches } });
  renderWithProviders(<SearchScreen />, { session });
  const input = await screen.findByLabelText('Search everything');

  await act(async () => fireEvent.changeText(input, 'printer'));
  fireEvent(input, 'submitEditing');

  expect(session.deviceValues.setValue).toHaveBeenCalledWith('recentSearches', [
    'printer',
    ...recentSearches.slice(0, 7),
  ]);
});

test.each([
  ['tabs', ['home', 'inbox', 'search', 'alerts', 'time']],
  ['shortcuts', ['home', 'inbox', 'search', 'alerts']],
])('a full list of %s accepts no other section', async (prefName, sectionIds) => {
  mockRouteParams.name = prefName;
  const session = createCachedSession({ prefs: { [prefName]: sectionIds } });
  renderWithProviders(<OrderedPrefScreen />, { session });

  expect(await screen.findByRole('button', { name: 'Add Clients' })).toBeDisabled();
});

test('a 501st trusted image sender evicts the oldest', () => {
  const imageSenders = createNames('sender@client', 500);
  const session = createCachedSession({ prefs: { imageSenders } });
  const { result } = renderSessionHook(() => useRemoteImages({ id: 'mail', from: 'new@client' }), session);

  result.current.setSenderTrusted(true);

  const [[patch]] = session.writeOwn.mock.lastCall;
  expect(patch.fields['prefs.imageSenders']).toEqual([...imageSenders.slice(1), 'new@client']);
});

test('a 101st mail with loaded images evicts the oldest', () => {
  const imageMessageIds = createNames('mail', 100);
  const session = createCachedSession({ deviceValues: { imageMessageIds } });
  const { result } = renderSessionHook(() => useRemoteImages({ id: 'new', from: 'new@client' }), session);

  result.current.allowMessage();

  expect(session.deviceValues.setValue).toHaveBeenCalledWith('imageMessageIds', [
    ...imageMessageIds.slice(1),
    'new',
  ]);
});

test('a picker lists 40 options', async () => {
  const options = createNames('option', 41).map((value) => ({ value, label: value }));
  renderWithProviders(<OptionSheet title="Options" options={options} onClose={jest.fn()} />);

  expect(await screen.findAllByText(/^option\d+$/)).toHaveLength(40);
});

test('the composer suggests 4 recipients', async () => {
  const ticket = { id: 'printer', participants: createNames('person@client', 5) };
  const session = createCachedSession({ records: [['tickets/printer', ticket]] });
  renderWithProviders(
    <RecipientSuggestions ticketId="printer" filter="person" excludedAddresses={[]} onSelect={jest.fn()} />,
    { session },
  );

  expect(await screen.findAllByText(/^person@client\d$/)).toHaveLength(4);
});

test('a line suggests 6 products', async () => {
  const products = createNames('product', 7).map((id) => ({ id, desc: id, unitPrice: '1.00', taxPct: 0 }));
  const lines = [{ desc: '', qty: '1', unitPrice: '', taxPct: '0' }];
  const { result } = renderHook(() => useForm({ defaultValues: { lines } }));
  const session = createCachedSession({ records: [[WORKSPACE_PATH, { id: 'current', currency: 'USD' }]] });
  renderWithProviders(<LineFields form={result.current} index={0} products={products} />, { session });

  expect(await screen.findAllByText(/^product\d/)).toHaveLength(6);
});
