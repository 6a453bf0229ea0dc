import { getMessagePath } from '@rovedesk/backend/domain/outboundMessages.js';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleGate, StateScreen } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { ComposerForm } from './ComposerForm';
import { COMPOSER_MODES } from './composerModes';
import { useReplyContext } from './useReplyContext';

function TicketComposer({ ticket, title }) {
  const { mode, messageId } = useLocalSearchParams();
  const replyContext = useReplyContext(ticket);
  const hasTarget = Boolean(messageId) && COMPOSER_MODES.includes(mode);
  const sourceResult = useRecord(hasTarget ? getMessagePath(ticket.id, messageId) : null);
  const isSourceMissing = hasTarget && !sourceResult.record;
  // The form keeps the props that it opened with, so that neither a reconnect nor its own send renders it.
  const [formProps, setFormProps] = useState(null);
  if (!formProps && !isSourceMissing && !replyContext.isLoading) {
    setFormProps({ replyContext, target: hasTarget ? { mode, source: sourceResult.record } : null });
  }
  // These fields stay live, since a new ticket gets its number later. A send changes none of them.
  const { id, number, subject, clientName } = ticket;
  const ticketFields = useMemo(
    () => ({ id, number, subject, clientName }),
    [id, number, subject, clientName],
  );

  if (formProps) return <ComposerForm {...formProps} ticket={ticketFields} />;
  return <StateScreen title={title} result={isSourceMissing ? sourceResult : { status: 'loading' }} />;
}

export function ComposerScreen() {
  const { t } = useTranslation();
  const { id, draftId } = useLocalSearchParams();
  const result = useRecord(`tickets/${id}`);
  const title = t('composer.modes.reply');
  return (
    <RoleGate permission="desk.work" title={title}>
      {result.record ? (
        <TicketComposer key={`${id}/${draftId}`} ticket={result.record} title={title} />
      ) : (
        <StateScreen title={title} result={result} />
      )}
    </RoleGate>
  );
}
