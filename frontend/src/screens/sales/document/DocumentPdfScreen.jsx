import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PdfScreen } from '../../../components/PdfScreen';
import { RECORD_TYPES, useRouteRecordType } from '../recordTypes';

export function DocumentPdfScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { commands } = RECORD_TYPES[useRouteRecordType()];
  return (
    <PdfScreen
      title={t('sales.document.preview')}
      subtitle={t('sales.document.previewHint')}
      command={commands.getPdf}
      input={{ id }}
    />
  );
}
