import { canDecideFor } from '@rovedesk/backend/domain/approvals.js';
import { timesheetCommands } from '@rovedesk/backend/domain/commands/timesheets.js';
import { sumEntries } from '@rovedesk/backend/domain/timeEntries.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FormSheet, Notice, Row, TextField } from '../../../components';
import { useSession } from '../../../context/session';
import { useToaster } from '../../../context/ToastProvider';
import { useCommands } from '../../../hooks/useCommands';
import { useMember } from '../../../hooks/useMember';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTeam } from '../../../hooks/useTeam';

function ReopenSheet({ timesheet: { memberId, weekStart }, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const toaster = useToaster();
  const name = useTeam().getMemberName(memberId);
  const form = useSchemaForm(timesheetCommands.reopen.schema, { memberId, weekStart, reason: '' });

  async function reopenWeek(input) {
    await session.call(timesheetCommands.reopen, input);
    toaster.show({ message: t('time.timesheets.reopenedToast') });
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

export function ApprovalActions({ timesheet, entries }) {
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
    if (ok) toaster.show({ message: t('time.timesheets.approvedToast') });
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

const styles = StyleSheet.create({ action: { flex: 1 } });
