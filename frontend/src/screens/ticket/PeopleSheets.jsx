import { queryClientContacts, queryContactSuggestions } from '@rovedesk/backend/domain/queries/clients.js';
import { queryViewTickets } from '@rovedesk/backend/domain/queries/tickets.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, formatCount, OptionSheet } from '../../components';
import { useSession } from '../../context/session';
import { useAggregate } from '../../hooks/useFetchedValue';
import { useFilteredQuery } from '../../hooks/useFilteredQuery';
import { useRecords } from '../../hooks/useRecords';
import { useTeam } from '../../hooks/useTeam';
import { joinParts } from '../../utils/format';
import { useDeskMembers } from './useDeskMembers';

/** Returns OptionSheet options for `members`, with the signed-in member first. */
function useMemberOptions(members, getHint) {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const self = members.filter(({ id }) => id === memberId);
  const others = members.filter(({ id }) => id !== memberId);
  return [...self, ...others].map((member) => ({
    value: member.id,
    label: member.id === memberId ? t('ticket.me', { name: member.name }) : member.name,
    hint: getHint(member),
    leading: <Avatar name={member.name} status={member.status} />,
  }));
}

function WorkloadHint({ member }) {
  const { t } = useTranslation();
  const { value } = useAggregate(queryViewTickets({ view: `member:${member.id}` }));
  const openCountText = value && t('ticket.openCount', { countText: formatCount(value.count) });
  return joinParts([t(`availability.${member.status}`), openCountText]);
}

/** Calls `onSelect(member)`, with `null` for nobody. */
export function AssigneeSheet({ onSelect, ...props }) {
  const { t } = useTranslation();
  const { getMember } = useTeam();
  const memberOptions = useMemberOptions(useDeskMembers(), (member) => <WorkloadHint member={member} />);
  const nobodyOption = { value: null, label: t('ticket.unassigned'), icon: 'person-remove', tone: 'grey' };
  return (
    <OptionSheet
      {...props}
      title={t('ticket.fields.assignee')}
      options={[...memberOptions, nobodyOption]}
      onSelect={(memberId) => onSelect(getMember(memberId))}
    />
  );
}

export function FollowersSheet(props) {
  const { t } = useTranslation();
  const options = useMemberOptions(useTeam().activeMembers, ({ role }) => t(`roles.${role}`));
  return <OptionSheet {...props} isMultiple title={t('ticket.peopleTitles.followers')} options={options} />;
}

/** Offers the ticket's contacts, then its client's, or every client's when it has none. */
export function ContactsSheet({ clientId, value, ...props }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const buildQuery = clientId ? queryClientContacts : queryContactSuggestions;
  const { records, status } = useFilteredQuery(buildQuery, { clientId }, filter);
  const { records: currentContacts } = useRecords('contacts', filter ? [] : value);
  const options = [...new Set([...currentContacts, ...records])].map(({ id, name, email }) => ({
    value: id,
    label: name,
    hint: email,
    leading: <Avatar name={name} />,
  }));
  return (
    <OptionSheet
      {...props}
      isMultiple
      title={t('ticket.peopleTitles.contacts')}
      options={options}
      value={value}
      status={status}
      onSearch={setFilter}
    />
  );
}
