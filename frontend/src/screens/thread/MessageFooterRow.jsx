import { getMessageBlocks } from '@rovedesk/backend/domain/messageBlocks.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, Text } from '../../components';
import { useServices } from '../../context/services';
import { MessageActions } from '../composer/MessageActions';
import { AttachmentRow } from './AttachmentRow';
import { CardSlice } from './CardSlice';
import { DownloadOriginalButton } from './DownloadOriginalButton';
import { TruncationNotice } from './TruncationNotice';

export function MessageFooterRow({ message, highlight }) {
  const { t } = useTranslation();
  const { media } = useServices();
  const isStored = ({ storageKey }) => Boolean(media && storageKey);
  const attachments = message.attachments.filter(
    (attachment) => !attachment.isInline || !isStored(attachment),
  );
  const isLong = getMessageBlocks(message).bodyBlocks.length > 1;
  const unlistedCount = message.unlistedAttachmentCount;
  const needsOriginal = Boolean(message.original) && (unlistedCount > 0 || !attachments.every(isStored));

  return (
    <CardSlice position="bottom" style={styles.footer}>
      {!message.bodyHtml && <Text color="textMuted">{t('thread.noText')}</Text>}
      {isLong && <TruncationNotice message={message} highlight={highlight} />}
      {attachments.map((attachment) => (
        <AttachmentRow
          key={attachment.id}
          message={message}
          attachment={attachment}
          canOpen={isStored(attachment)}
          highlight={highlight}
        />
      ))}
      {unlistedCount > 0 && <Notice message={t('thread.unlistedFiles', { count: unlistedCount })} />}
      {needsOriginal && <DownloadOriginalButton key={message.id} message={message} />}
      <MessageActions message={message} />
    </CardSlice>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: 8, paddingBottom: 10 } });
