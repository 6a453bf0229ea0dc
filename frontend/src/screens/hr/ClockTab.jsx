import { queryOpenShifts, queryOwnShifts } from '@rovedesk/backend/domain/queries/hr.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, GroupHeading, ListRow, RowGroup } from '../../components';
import { useMember } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { useTeam } from '../../hooks/useTeam';
import { formatListTime } from '../../utils/format';
import { ClockCard } from './ClockCard';
import { ShiftList } from './ShiftList';

function ClockedInTeammates() {
  const { t } = useTranslation();
  const member = useMember();
  const { getMember, getMemberName } = useTeam();
  const shifts = useQuery(queryOpenShifts()).records.filter(
    ({ memberId }) => memberId !== member.id && getMember(memberId)?.active,
  );
  if (shifts.length === 0) return null;

  return (
    <RowGroup title={t('hr.clock.teammates')}>
      {shifts.map(({ id, memberId, start }) => (
        <ListRow
          key={id}
          leading={<Avatar name={getMemberName(memberId)} />}
          label={getMemberName(memberId)}
          value={t('hr.clock.since', { time: formatListTime(start) })}
          onPress={() => router.push(`/person/${memberId}/shifts`)}
        />
      ))}
    </RowGroup>
  );
}

export function ClockTab() {
  const { t } = useTranslation();
  const { id: memberId } = useMember();
  const result = useQuery(queryOwnShifts({ memberId }));
  const header = (
    <Column gap={16}>
      <ClockCard shifts={result.records} />
      <RowGroup>
        <ListRow
          icon="people"
          tone="blue"
          label={t('sections.people')}
          onPress={() => router.navigate('/people')}
        />
        <ListRow
          icon="ribbon"
          tone="purple"
          label={t('hr.reviews.mine')}
          onPress={() => router.push(`/person/${memberId}`)}
        />
      </RowGroup>
      <ClockedInTeammates />
      <GroupHeading>{t('hr.shifts.mine')}</GroupHeading>
    </Column>
  );
  return <ShiftList isEditable result={result} header={result.status !== 'loading' && header} />;
}
