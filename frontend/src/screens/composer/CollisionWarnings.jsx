import { queryTicketMessages } from '@rovedesk/backend/domain/queries/messages.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, Sheet } from '../../components';
import { useSession } from '../../context/session';
import { useQuery } from '../../hooks/useQuery';
import { useTeam } from '../../hooks/useTeam';
import { formatNames } from '../../utils/format';
import { formatSenderName } from '../ticket/ticketLabels';
import { MessagePreview } from './MessagePreview';

/** Warns, without blocking, when a colleague is typing a reply or the thread has grown since the composer opened. */
export function CollisionWarnings({ form, ticketId, viewers }) {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const { getMemberName } = useTeam();
  const { records: messages } = useQuery(queryTicketMessages({ ticketId }));
  const seenInboundAt = useWatch({ control: form.control, name: 'seenInboundAt' });
  const [shownMessages, setShownMessages] = useState([]);
  const typistNames = viewers
    .filter(({ typingIn }) => typingIn === 'reply')
    .map((viewer) => getMemberName(viewer.memberId));
  const unseenMessages = messages.filter(
    ({ sentAt, automatic, authorId }) => sentAt > seenInboundAt && !automatic && authorId !== memberId,
  );
  const [newestMessage] = unseenMessages;

  function showUnseenMessages() {
    setShownMessages(unseenMessages);
    form.setValue('seenInboundAt', newestMessage.sentAt);
  }

  return (
    <>
      {typistNames.length > 0 && (
        <Notice
          isBanner
          tone="amber"
          message={t('composer.colleagueTyping', {
            count: typistNames.length,
            names: formatNames(typistNames),
          })}
        />
      )}
      {newestMessage && (
        <Notice
          isBanner
          icon="mail-unread"
          message={t(newestMessage.direction === 'in' ? 'composer.newMail' : 'composer.newReply', {
            name: formatSenderName(newestMessage),
          })}
          actions={[{ label: t('composer.read'), onPress: showUnseenMessages }]}
        />
      )}
      {shownMessages.length > 0 && (
        <Sheet title={t('composer.newMessages')} onClose={() => setShownMessages([])}>
          {shownMessages.map((message) => (
            <MessagePreview key={message.id} message={message} />
          ))}
        </Sheet>
      )}
    </>
  );
}
