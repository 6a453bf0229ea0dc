import { useTranslation } from 'react-i18next';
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
      <Row wrap gap={6}>
        <Pill label={t('thread.loadImages')} onPress={allowMessage} />
        {Boolean(message.from) && (
          <Pill label={t('thread.alwaysLoadImages')} onPress={() => setSenderTrusted(true)} />
        )}
      </Row>
    </Column>
  );
}
