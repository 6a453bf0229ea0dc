import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, Text } from '../../components';
import { useServices } from '../../context/services';
import { MessageActions } from '../composer/MessageActions';
import { AttachmentRow } from './AttachmentRow';
import { CardSlice } from './CardSlice';
import { DownloadOriginalButton } from './DownloadOriginalButton';
import { getMessageRoute } from './messageRoutes';

export function MessageFooterRow({ ticket, message, highlight }) {
  const { t } = useTranslation();
  const { media } = useServices();
  const isStored = ({ storageKey }) => Boolean(media && storageKey);
  const attachments = message.attachments.filter(
    (attachment) => !attachment.isInline || !isStored(attachment),
  );
  const unlistedCount = message.unlistedAttachmentCount;
  const needsOriginal = Boolean(message.original) && (unlistedCount > 0 || !attachments.every(isStored));

  function openWholeMessage() {
    router.push({
      pathname: getMessageRoute(message),
      params: highlight ? { highlight: highlight.text } : {},
    });
  }

  return (
    <CardSlice position="bottom" style={styles.footer}>
      {!message.bodyHtml && <Text color="textMuted">{t('thread.noText')}</Text>}
      {message.isTruncated && (
        <Notice
          message={t('thread.truncated')}
          actions={[{ label: t('thread.readWhole'), onPress: openWholeMessage }]}
        />
      )}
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
      <MessageActions ticket={ticket} message={message} />
    </CardSlice>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: 8, paddingBottom: 10 } });
