import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, ResultState, Screen, StateScreen } from '../../components';
import { PdfView } from '../../components/PdfView';
import { GUTTER } from '../../config/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatFileSize } from '../../utils/format';
import { getAttachmentKind } from './attachmentKinds';
import { useRouteMessage } from './messageRoutes';
import { useAttachmentShare, useAttachmentUrl } from './useAttachmentFile';
import { ZoomableImage } from './ZoomableImage';

function AttachmentPreview({ attachment, onRetry }) {
  const isOffline = useIsOffline();
  const { url, status } = useAttachmentUrl(attachment.storageKey);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = () => setHasFailed(true);

  if (hasFailed || !url) {
    const failureStatus = isOffline ? 'offline' : 'error';
    return (
      <View style={styles.state}>
        <ResultState status={hasFailed ? failureStatus : status} retry={onRetry} />
      </View>
    );
  }
  return getAttachmentKind(attachment).viewer === 'pdf' ? (
    <PdfView url={url} title={attachment.fileName} onError={handleError} />
  ) : (
    <ZoomableImage
      source={{ uri: url, cacheKey: attachment.storageKey }}
      accessibilityLabel={attachment.fileName}
      onError={handleError}
    />
  );
}

function AttachmentViewer({ attachment }) {
  const { t } = useTranslation();
  const { shareAttachment, isSharing } = useAttachmentShare(attachment);
  const [retryCount, setRetryCount] = useState(0);
  const { icon, tone, viewer } = getAttachmentKind(attachment);
  return (
    <Screen
      isWide
      isScrollable={!viewer}
      title={attachment.fileName}
      subtitle={formatFileSize(attachment.sizeBytes)}
      actions={
        <IconButton
          icon="share-outline"
          label={t('common.share')}
          disabled={isSharing}
          onPress={shareAttachment}
        />
      }
    >
      {viewer ? (
        <AttachmentPreview
          key={retryCount}
          attachment={attachment}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      ) : (
        <EmptyState
          icon={icon}
          tone={tone}
          title={t('thread.noPreviewTitle')}
          message={t('thread.noPreviewMessage')}
          action={{ label: t('thread.openInApp'), isLoading: isSharing, onPress: shareAttachment }}
        />
      )}
    </Screen>
  );
}

/** Shows a picture or PDF that is attached to a message, and offers any other file to the share sheet. */
export function AttachmentScreen() {
  const { t } = useTranslation();
  const { attachmentId } = useLocalSearchParams();
  const result = useRouteMessage();
  const attachment = result.record?.attachments.find(({ id }) => id === attachmentId);
  if (attachment) return <AttachmentViewer attachment={attachment} />;
  return (
    <StateScreen title={t('thread.attachment')} result={result.record ? { status: 'missing' } : result} />
  );
}

const styles = StyleSheet.create({ state: { padding: GUTTER } });
