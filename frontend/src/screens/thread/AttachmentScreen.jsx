import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, ResultState, Screen, StateScreen } from '../../components';
import { PdfView } from '../../components/PdfView';
import { GUTTER } from '../../config/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatFileSize } from '../../utils/format';
import { getAttachmentKind } from './attachmentKinds';
import { useRouteMessage } from './messageRoutes';
import { useAttachmentShare, useAttachmentUrl } from './useAttachmentFile';
import { ZoomableImage } from './ZoomableImage';

function AttachmentContent({ attachment }) {
  const isOffline = useIsOffline();
  const { url, status } = useAttachmentUrl(attachment.storageKey);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = () => setHasFailed(true);

  if (hasFailed)
    return <ResultState status={isOffline ? 'offline' : 'error'} retry={() => setHasFailed(false)} />;
  if (!url) {
    return (
      <View style={styles.state}>
        <ResultState status={status} />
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
  return (
    <Screen
      isScrollable={false}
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
      <AttachmentContent attachment={attachment} />
    </Screen>
  );
}

/** Shows a picture or PDF that is attached to a message. */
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
