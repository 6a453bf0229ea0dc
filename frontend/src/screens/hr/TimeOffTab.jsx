import { addDays } from '@rovedesk/backend/domain/dates.js';
import { queryOwnTimeOff } from '@rovedesk/backend/domain/queries/hr.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Column, GroupHeading } from '../../components';
import { useMember } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { AbsenceGroup } from './AbsenceGroup';
import { TimeOffList } from './TimeOffList';

const UPCOMING_DAY_COUNT = 30;

export function TimeOffTab(selectionProps) {
  const { t } = useTranslation();
  const member = useMember();
  const today = useToday();
  const result = useQuery(queryOwnTimeOff({ memberId: member.id }));
  const header = (
    <Column gap={16}>
      <Button icon="add" label={t('hr.timeOff.request')} onPress={() => router.push('/time-off/new')} />
      <AbsenceGroup
        title={t('hr.absences.upcoming', { count: UPCOMING_DAY_COUNT })}
        from={today}
        to={addDays(today, UPCOMING_DAY_COUNT)}
        excludedMemberId={member.id}
      />
      <GroupHeading>{t('hr.timeOff.mine')}</GroupHeading>
    </Column>
  );

  return (
    <TimeOffList
      {...selectionProps}
      result={result}
      header={header}
      empty={{
        icon: 'sunny-outline',
        title: t('hr.timeOff.emptyTitle'),
        message: t('hr.timeOff.emptyMessage'),
      }}
    />
  );
}
