import { getMessagePath } from '@rovedesk/backend/domain/outboundMessages.js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleGate, StateScreen } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { ComposerForm } from './ComposerForm';
import { COMPOSER_MODES } from './composerModes';
import { useReplyContext } from './useReplyContext';

function TicketComposer({ ticket, title }) {
  const { mode, messageId, draftId } = useLocalSearchParams();
  const replyContext = useReplyContext(ticket);
  const hasTarget = Boolean(messageId) && COMPOSER_MODES.includes(mode);
  const sourceResult = useRecord(hasTarget ? getMessagePath(ticket.id, messageId) : null);
  // A reconnect can make an empty thread load again, which must not unmount the form.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && !replyContext.isLoading) setIsReady(true);

  if (hasTarget && !sourceResult.record) return <StateScreen title={title} result={sourceResult} />;
  if (!isReady) return <StateScreen title={title} result={{ status: 'loading' }} />;
  return (
    <ComposerForm
      key={draftId}
      ticket={ticket}
      replyContext={replyContext}
      target={hasTarget ? { mode, source: sourceResult.record } : null}
    />
  );
}

export function ComposerScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const result = useRecord(`tickets/${id}`);
  const title = t('composer.modes.reply');
  return (
    <RoleGate permission="desk.work" title={title}>
      {result.record ? (
        <TicketComposer ticket={result.record} title={title} />
      ) : (
        <StateScreen title={title} result={result} />
      )}
    </RoleGate>
  );
}
