import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Pill, Row, Text } from '../../components';
import { useRemoteImages } from './useRemoteImages';

export function RemoteImagesNotice({ message }) {
  const { t } = useTranslation();
  const { isAllowed, allowMessage, setSenderTrusted } = useRemoteImages(message);
  if (!message.hasRemoteImages || isAllowed) return null;

  return (
    <Column>
      <Text variant="caption" color="textMuted">
        {t('thread.imagesBlocked')}
      </Text>
      <Row wrap gap={0} style={styles.actions}>
        <Pill icon="image-outline" label={t('thread.loadImages')} onPress={allowMessage} />
        {Boolean(message.from) && (
          <Pill label={t('thread.alwaysLoadImages')} onPress={() => setSenderTrusted(true)} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ actions: { columnGap: 6 } });
