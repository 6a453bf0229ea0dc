import { canDecideFor } from '@rovedesk/backend/domain/approvals.js';
import { timeOffCommands } from '@rovedesk/backend/domain/commands/timeOff.js';
import { canCancelTimeOff, hasTakenDays } from '@rovedesk/backend/domain/timeOff.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Card, FailedItemNotice, Screen, StateScreen, Text } from '../../components';
import { useDialogs } from '../../context/DialogProvider';
import { useCommands } from '../../hooks/useCommands';
import { useMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { useTeam } from '../../hooks/useTeam';
import { useToday } from '../../hooks/useToday';
import { formatDateTime } from '../../utils/format';
import { AbsenceGroup } from './AbsenceGroup';
import { DecisionBar } from './DecisionBar';
import { TimeOffCard } from './TimeOffCard';

function HistoryCard({ title, instant, note }) {
  return (
    <Card gap={2}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="textMuted">
        {formatDateTime(instant)}
      </Text>
      {Boolean(note) && <Text selectable>{note}</Text>}
    </Card>
  );
}

function CancelButton({ request, today }) {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { submit } = useCommands();
  const stringPrefix = hasTakenDays(request, today) ? 'hr.endEarly' : 'hr.cancel';
  const label = t(`${stringPrefix}.label`);

  async function cancelRequest() {
    const isConfirmed = await dialogs.confirm({
      title: t(`${stringPrefix}.title`),
      message: t(`${stringPrefix}.message`),
      confirmLabel: label,
      cancelLabel: t('hr.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) submit(timeOffCommands.cancel, { requestId: request.id }, { summary: label });
  }

  return <Button variant="danger" label={label} onPress={cancelRequest} />;
}

export function TimeOffDetail({ id }) {
  const { t } = useTranslation();
  const member = useMember();
  const today = useToday();
  const { getMemberName } = useTeam();
  const { record: request, ...result } = useRecord(`timeOff/${id}`);
  if (!request) return <StateScreen title={t('hr.tabs.timeOff')} result={result} />;

  const { memberId, status, from, to } = request;
  const canDecide = status === 'requested' && canDecideFor(member, memberId);
  return (
    <Screen title={t('hr.tabs.timeOff')} footer={canDecide && <DecisionBar requestId={request.id} />}>
      {request.pending?.state === 'failed' && <FailedItemNotice pending={request.pending} />}
      <TimeOffCard request={request} memberName={getMemberName(memberId)} />
      <HistoryCard
        title={t('hr.timeOff.history.requested', { name: getMemberName(memberId) })}
        instant={request.createdAt}
        note={request.note}
      />
      {request.decidedBy !== null && (
        <HistoryCard
          title={t(`hr.timeOff.history.${status === 'rejected' ? 'rejected' : 'approved'}`, {
            name: getMemberName(request.decidedBy),
          })}
          instant={request.decidedAt}
          note={request.decisionNote}
        />
      )}
      <AbsenceGroup title={t('hr.absences.overlapping')} from={from} to={to} excludedMemberId={memberId} />
      {memberId === member.id && canCancelTimeOff(request, today) && (
        <CancelButton request={request} today={today} />
      )}
    </Screen>
  );
}

export function TimeOffScreen() {
  return <TimeOffDetail id={useLocalSearchParams().id} />;
}
