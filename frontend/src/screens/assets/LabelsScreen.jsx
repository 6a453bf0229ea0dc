import { assetCommands } from '@rovedesk/backend/domain/commands/assets.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PdfScreen } from '../../components/PdfScreen';

export function LabelsScreen() {
  const { t } = useTranslation();
  const { paper = 'a4', assetId, clientId, fileIndex = 0 } = useLocalSearchParams();
  return (
    <PdfScreen
      title={t('assets.labels')}
      subtitle={t('assets.printHint')}
      command={assetCommands.renderLabels}
      input={{ paper, assetId, clientId, fileIndex: Number(fileIndex) }}
    />
  );
}
