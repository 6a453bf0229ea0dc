import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Icon, IconTile, Spinner, Text, Touchable } from '../../components';
import { defineStyles } from '../../context/theme';
import { formatFileSize } from '../../utils/format';
import { HighlightedText } from '../search/HighlightedText';
import { getAttachmentKind } from './attachmentKinds';
import { getAttachmentRoute } from './messageRoutes';
import { useAttachmentShare } from './useAttachmentFile';

export function AttachmentRow({ message, attachment, canOpen, highlight }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareAttachment, isSharing } = useAttachmentShare(attachment);
  const { icon, tone, viewer } = getAttachmentKind(attachment);
  const size = formatFileSize(attachment.sizeBytes);
  const summary = (
    <>
      <IconTile name={icon} tone={tone} />
      <Column grow>
        <Text variant="smallStrong" numberOfLines={1} ellipsizeMode="middle">
          <HighlightedText text={attachment.fileName} sourceId={attachment.id} highlight={highlight} />
        </Text>
        <Text variant="caption" color="textMuted">
          {!canOpen && message.original ? t('thread.onlyInOriginal', { size }) : size}
        </Text>
      </Column>
    </>
  );
  if (!canOpen) return <View style={styles.row}>{summary}</View>;

  return (
    <Touchable
      disabled={isSharing}
      onPress={viewer ? () => router.push(getAttachmentRoute(message, attachment)) : shareAttachment}
      style={styles.row}
    >
      {summary}
      {isSharing ? (
        <Spinner aria-label={t('common.loading')} />
      ) : (
        <Icon name={viewer ? 'chevron-forward' : 'share-outline'} size={18} color="textMuted" />
      )}
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
    paddingRight: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
