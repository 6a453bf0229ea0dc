import { useTranslation } from 'react-i18next';
import { useToaster } from '../context/ToastProvider';
import { usePdfFile } from '../hooks/usePdfFile';
import { shareFile } from '../services/shareFile';
import { IconButton } from './IconButton';
import { PdfView } from './PdfView';
import { Screen, StateScreen } from './Screen';

/** Shows and shares the `{ fileName, base64 }` that the read `command` returns for `input`. */
export function PdfScreen({ title, subtitle, command, input }) {
  const { t } = useTranslation();
  const toaster = useToaster();
  const { file, ...result } = usePdfFile(command, input);
  if (!file) return <StateScreen title={title} result={result} />;

  const sharePdf = () => shareFile({ ...file, mime: 'application/pdf' }).catch(toaster.showError);
  return (
    <Screen
      isWide
      isScrollable={false}
      title={title}
      subtitle={subtitle}
      actions={<IconButton icon="share-outline" label={t('common.share')} onPress={sharePdf} />}
    >
      <PdfView title={file.fileName} base64={file.base64} onError={toaster.showError} />
    </Screen>
  );
}
