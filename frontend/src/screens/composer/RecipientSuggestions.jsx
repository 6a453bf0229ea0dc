import { queryContactSuggestions } from '@rovedesk/backend/domain/queries/clients.js';
import { matchesFilter } from '@rovedesk/backend/domain/text.js';
import { Avatar, ListRow, RowGroup } from '../../components';
import { useFilteredQuery } from '../../hooks/useFilteredQuery';
import { useCachedRecord } from '../../hooks/useRecord';
import { useTeam } from '../../hooks/useTeam';

const MAX_SUGGESTION_COUNT = 4;

/** People who match `filter`: the client's contacts first, then the thread, the team and other contacts. */
export function RecipientSuggestions({ ticketId, filter, excludedAddresses, onSelect }) {
  const ticket = useCachedRecord(`tickets/${ticketId}`);
  const { records: contacts } = useFilteredQuery(queryContactSuggestions, {}, filter);
  const { activeMembers } = useTeam();
  const matches = [
    ...contacts.filter(({ clientId }) => clientId === ticket.clientId),
    ...ticket.participants.map((email) => ({ name: '', email })),
    ...activeMembers,
    ...contacts,
  ].filter(
    ({ name, email }) =>
      email && !excludedAddresses.includes(email) && matchesFilter(`${name} ${email}`, filter),
  );
  const addresses = [...new Set(matches.map(({ email }) => email))].slice(0, MAX_SUGGESTION_COUNT);
  if (addresses.length === 0) return null;

  return (
    <RowGroup>
      {addresses.map((address) => {
        const name = matches.find((person) => person.email === address && person.name)?.name;
        return (
          <ListRow
            key={address}
            leading={<Avatar name={name ?? address} />}
            label={name ?? address}
            hint={name && address}
            trailing={null}
            onPress={() => onSelect(address)}
          />
        );
      })}
    </RowGroup>
  );
}
