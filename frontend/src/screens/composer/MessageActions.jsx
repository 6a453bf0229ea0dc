import { isMailMessage } from '@rovedesk/backend/domain/replyRecipients.js';
import { useTranslation } from 'react-i18next';
import { Pill, Row } from '../../components';
import { usePermission } from '../../hooks/useMember';
import { COMPOSER_MODES, ICONS_BY_MODE, openComposer } from './composerModes';

export function MessageActions({ message }) {
  const { t } = useTranslation();
  const canReply = usePermission('desk.work');
  if (!canReply || message.pending || !isMailMessage(message)) return null;

  return (
    <Row wrap gap={6}>
      {COMPOSER_MODES.map((mode) => (
        <Pill
          key={mode}
          icon={ICONS_BY_MODE[mode]}
          label={t(`composer.modes.${mode}`)}
          aria-label={t(`composer.messageActions.${mode}`)}
          onPress={() => openComposer(message.ticketId, { mode, messageId: message.id })}
        />
      ))}
    </Row>
  );
}
