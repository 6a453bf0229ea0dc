import { canDecideFor } from '@rovedesk/backend/domain/approvals.js';
import { timesheetCommands } from '@rovedesk/backend/domain/commands/timesheets.js';
import { queryMemberWeekEntries } from '@rovedesk/backend/domain/queries/time.js';
import { sumEntries } from '@rovedesk/backend/domain/timeEntries.js';
import { isWeekLocked } from '@rovedesk/backend/domain/timesheets.js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  FormSheet,
  Notice,
  ResultState,
  RoleGate,
  Row,
  Screen,
  StateScreen,
  TextField,
} from '../../../components';
import { useSession } from '../../../context/session';
import { useToaster } from '../../../context/ToastProvider';
import { useCommands } from '../../../hooks/useCommands';
import { useMember, usePermission } from '../../../hooks/useMember';
import { useQuery } from '../../../hooks/useQuery';
import { useRecord } from '../../../hooks/useRecord';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTeam } from '../../../hooks/useTeam';
import { formatWeek } from '../timeFormat';
import { WeekDetails } from '../WeekDetails';

const TONES_BY_STATUS = { open: 'grey', submitted: 'blue', approved: 'green' };

function ReopenSheet({ timesheet: { memberId, weekStart }, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const toaster = useToaster();
  const name = useTeam().getMemberName(memberId);
  const form = useSchemaForm(timesheetCommands.reopen.schema, { memberId, weekStart, reason: '' });

  async function reopenWeek(input) {
    await session.call(timesheetCommands.reopen, input);
    toaster.show({ tone: 'green', message: t('time.timesheets.reopenedToast') });
  }

  return (
    <FormSheet
      title={t('time.timesheets.reopenTitle')}
      form={form}
      submitLabel={t('time.timesheets.reopenTitle')}
      onSubmit={reopenWeek}
      onClose={onClose}
    >
      <TextField
        multiline
        form={form}
        name="reason"
        label={t('time.timesheets.reason')}
        hint={t('time.timesheets.reasonHint', { name })}
      />
    </FormSheet>
  );
}

function ReviewActions({ timesheet, entries }) {
  const { t } = useTranslation();
  const commands = useCommands();
  const toaster = useToaster();
  const [isApproving, setIsApproving] = useState(false);
  const [isReopening, setIsReopening] = useState(false);
  const { memberId, weekStart, awaitsApproval } = timesheet;
  const canApprove = canDecideFor(useMember(), memberId);

  async function approveWeek() {
    setIsApproving(true);
    const seenMinutes = sumEntries(entries).minutes;
    const { ok } = await commands.call(timesheetCommands.approve, { memberId, weekStart, seenMinutes });
    setIsApproving(false);
    if (ok) toaster.show({ tone: 'green', message: t('time.timesheets.approvedToast') });
  }

  return (
    <>
      {awaitsApproval && !canApprove && <Notice message={t('time.timesheets.ownWeek')} />}
      <Row>
        <Button
          variant="secondary"
          label={t('time.timesheets.reopen')}
          onPress={() => setIsReopening(true)}
          style={styles.action}
        />
        {awaitsApproval && canApprove && (
          <Button
            label={t('time.timesheets.approve')}
            isLoading={isApproving}
            onPress={approveWeek}
            style={styles.action}
          />
        )}
      </Row>
      {isReopening && <ReopenSheet timesheet={timesheet} onClose={() => setIsReopening(false)} />}
    </>
  );
}

export function TimesheetDetail({ id }) {
  const { t } = useTranslation();
  const { getMemberName } = useTeam();
  const canManage = usePermission('workspace.manage');
  const timesheetResult = useRecord(`timesheets/${id}`);
  const timesheet = timesheetResult.record;
  const entriesResult = useQuery(timesheet && queryMemberWeekEntries(timesheet));
  if (!timesheet) return <StateScreen title={t('time.timesheets.detailTitle')} result={timesheetResult} />;

  const { memberId, weekStart, status } = timesheet;
  const isReady = entriesResult.status === 'ready';
  const canReview = canManage && isReady && isWeekLocked(timesheet);
  return (
    <Screen
      title={getMemberName(memberId)}
      subtitle={formatWeek(weekStart)}
      actions={<Badge tone={TONES_BY_STATUS[status]} label={t(`time.week.statuses.${status}`)} />}
      footer={canReview && <ReviewActions timesheet={timesheet} entries={entriesResult.records} />}
    >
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

const styles = StyleSheet.create({ action: { flex: 1 } });
