import { AVAILABILITY_STATUSES } from '@rovedesk/backend/domain/members.js';
import { queryAbsences } from '@rovedesk/backend/domain/queries/hr.js';
import { queryMembers } from '@rovedesk/backend/domain/queries/members.js';
import { matchesFilter } from '@rovedesk/backend/domain/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSplitSelection } from '../../components';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { DirectoryScreen } from '../directory/DirectoryScreen';
import { PersonRow } from './PersonRow';
import { PersonDetail } from './PersonScreen';

export function PeopleScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const result = useQuery(queryMembers());
  const absences = useQuery(queryAbsences({ from: today, to: today })).records;
  const { selectedId, openRecord } = useSplitSelection('/person');
  const [filter, setFilter] = useState('');
  const [status, setStatus] = useState(null);

  const people = result.records.filter((person) => person.active);
  const rows = people
    .filter((person) => status === null || person.status === status)
    .filter(({ name, email, role }) => matchesFilter(`${name} ${email} ${t(`roles.${role}`)}`, filter));
  const statusOptions = AVAILABILITY_STATUSES.map((value) => ({
    value,
    label: t(`availability.${value}`),
    count: people.filter((person) => person.status === value).length,
  }));
  const empty = { title: t('common.noMatches'), message: t('hr.people.emptyMessage') };

  function renderRow(person) {
    return (
      <PersonRow
        person={person}
        absence={absences.find(({ memberId }) => memberId === person.id)}
        isSelected={person.id === selectedId}
        onPress={() => openRecord(person.id)}
      />
    );
  }

  return (
    <DirectoryScreen
      icon="people-outline"
      title={t('sections.people')}
      subtitle={result.status === 'ready' && t('hr.people.count', { count: people.length })}
      search={{ label: t('hr.people.search'), value: filter, onChangeText: setFilter }}
      pills={{
        label: t('hr.people.availability'),
        options: [{ value: null, label: t('common.all') }, ...statusOptions],
        value: status,
        onChange: setStatus,
      }}
      list={{ result, rows, renderRow, empty }}
      detail={selectedId && <PersonDetail key={selectedId} memberId={selectedId} />}
      placeholderMessage={t('hr.people.placeholderMessage')}
    />
  );
}
