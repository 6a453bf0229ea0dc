import { messageCommands } from '@rovedesk/backend/domain/commands/messages.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Column, FailedItemNotice, Notice, Row } from '../../components';
import { useDialogs } from '../../context/DialogProvider';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { useCommands } from '../../hooks/useCommands';
import { usePermission } from '../../hooks/useMember';
import { restoreDraft, toResendInput } from '../../services/replyDrafts';
import { openComposer } from './composerModes';

const APPEARANCE_BY_STATE = {
  queued: { icon: 'time-outline', tone: 'amber' },
  sending: { icon: 'paper-plane-outline', tone: 'blue' },
  sent: { icon: 'checkmark', tone: 'green' },
  partial: { icon: 'warning-outline', tone: 'amber' },
  uncertain: { icon: 'help-circle-outline', tone: 'amber' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
};

function getDisplayState({ pending, sendState, sendError }) {
  if (pending && pending.state !== 'applied') return pending.state;
  if (['partial', 'uncertain'].includes(sendError?.code)) return sendError.code;
  // On the server, a mail that has not been deferred is about to leave.
  return sendState === 'queued' && !sendError ? 'sending' : sendState;
}

function DeliveryNotice({ message, state }) {
  const { t } = useTranslation();
  const { deviceValues } = useSession();
  const { submit } = useCommands();
  const dialogs = useDialogs();
  const toaster = useToaster();
  const canResend = usePermission('desk.work') && message.sendState === 'failed';
  const { id: messageId, ticketId, subject } = message;

  async function handleRetry() {
    const prompt = {
      title: t('composer.resendTitle'),
      message: t('composer.resendMessage'),
      confirmLabel: t('composer.resendConfirm'),
    };
    if (state === 'uncertain' && !(await dialogs.confirm(prompt))) return;
    submit(
      messageCommands.retry,
      { ticketId, messageId },
      { summary: t('composer.retrySummary', { subject }) },
    );
  }

  function handleEdit() {
    restoreDraft(deviceValues, toResendInput(message)).catch(toaster.showError);
    openComposer(ticketId);
  }

  const actions = [
    { label: t('common.retry'), onPress: handleRetry },
    { label: t('common.edit'), onPress: handleEdit },
  ];
  return (
    <Notice
      tone={APPEARANCE_BY_STATE[state].tone}
      message={state === 'uncertain' ? t('composer.uncertainReason') : message.sendError.message}
      actions={canResend ? actions : []}
    />
  );
}

/** How far an outbound message has got, with the reason and the remedies when it failed. */
export function SendStatus({ message }) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  if (!message.sendState) return null;

  const { pending } = message;
  const state = getDisplayState(message);
  const isEditable =
    ['queued', 'failed'].includes(pending?.state) &&
    outbox.getItem(pending.itemId)?.name === messageCommands.send.name;
  return (
    <Column gap={8}>
      <Row justify="space-between">
        <Badge {...APPEARANCE_BY_STATE[state]} label={t(`composer.sendStates.${state}`)} />
        {isEditable && (
          <Button
            variant="text"
            label={t('common.edit')}
            onPress={() => openComposer(message.ticketId, { outboxItemId: pending.itemId })}
            style={styles.editButton}
          />
        )}
      </Row>
      {pending?.state === 'failed' && <FailedItemNotice pending={pending} />}
      {message.sendError && <DeliveryNotice message={message} state={state} />}
    </Column>
  );
}

// The row keeps its height when the button goes.
const styles = StyleSheet.create({ editButton: { marginVertical: -12 } });
