import { queryOpenShifts, queryOwnShifts } from '@rovedesk/backend/domain/queries/hr.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, GroupHeading, ListRow, RowGroup, Screen } from '../../components';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useMember, usePermission } from '../../hooks/useMember';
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

const useOwnShifts = () => useQuery(queryOwnShifts({ memberId: useMember().id }));

/** On a tablet the shifts sit beside ClockTab instead of under it. */
export function OwnShiftsPane({ onEditShift }) {
  const { t } = useTranslation();
  const result = useOwnShifts();
  return (
    <Screen isScrollable={false} title={t('hr.shifts.mine')}>
      <ShiftList result={result} onEditShift={onEditShift} />
    </Screen>
  );
}

export function ClockTab({ onEditShift }) {
  const { t } = useTranslation();
  const { id: memberId } = useMember();
  const isTablet = useIsTablet();
  const canReadTimesheets = usePermission('time.readAll');
  const canApprove = usePermission('workspace.manage');
  const result = useOwnShifts();
  const header = result.status !== 'loading' && (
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
        {canReadTimesheets && !canApprove && (
          <ListRow
            icon="time"
            tone="green"
            label={t('time.timesheets.title')}
            onPress={() => router.push('/timesheets')}
          />
        )}
      </RowGroup>
      <ClockedInTeammates />
      {!isTablet && <GroupHeading>{t('hr.shifts.mine')}</GroupHeading>}
    </Column>
  );
  return isTablet ? header : <ShiftList result={result} onEditShift={onEditShift} header={header} />;
}
