import { queryMemberWeekEntries } from '@rovedesk/backend/domain/queries/time.js';
import { isWeekLocked } from '@rovedesk/backend/domain/timesheets.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice, ResultState, RoleGate, Screen, StateScreen } from '../../../components';
import { usePermission } from '../../../hooks/useMember';
import { useQuery } from '../../../hooks/useQuery';
import { useRecord } from '../../../hooks/useRecord';
import { useTeam } from '../../../hooks/useTeam';
import { formatWeek } from '../timeFormat';
import { WeekDetails } from '../WeekDetails';
import { ApprovalActions } from './ApprovalActions';

const TONES_BY_STATUS = { open: 'grey', submitted: 'blue', approved: 'green' };

function StatusNotice({ timesheet: { status, reviewerId, hasLateEntries } }) {
  const { t } = useTranslation();
  const { getMemberName } = useTeam();
  if (hasLateEntries) return <Notice tone="purple" message={t('time.timesheets.statuses.late')} />;
  const message = t(`time.timesheets.statuses.${status}`, { name: getMemberName(reviewerId) });
  return <Notice tone={TONES_BY_STATUS[status]} message={message} />;
}

export function TimesheetDetail({ id }) {
  const { t } = useTranslation();
  const { getMemberName } = useTeam();
  const canManage = usePermission('workspace.manage');
  const timesheetResult = useRecord(`timesheets/${id}`);
  const timesheet = timesheetResult.record;
  const entriesResult = useQuery(timesheet && queryMemberWeekEntries(timesheet));
  if (!timesheet) return <StateScreen title={t('time.timesheets.detailTitle')} result={timesheetResult} />;

  const { memberId, weekStart } = timesheet;
  const isReady = entriesResult.status === 'ready';
  const canReview = canManage && isReady && isWeekLocked(timesheet);
  return (
    <Screen
      title={getMemberName(memberId)}
      subtitle={formatWeek(weekStart)}
      footer={canReview && <ApprovalActions timesheet={timesheet} entries={entriesResult.records} />}
    >
      <StatusNotice timesheet={timesheet} />
      {isReady ? (
        <WeekDetails weekStart={weekStart} entries={entriesResult.records} />
      ) : (
        <ResultState {...entriesResult} />
      )}
    </Screen>
  );
}

export function TimesheetScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <RoleGate permission="time.readAll" title={t('time.timesheets.detailTitle')}>
      <TimesheetDetail id={id} />
    </RoleGate>
  );
}
