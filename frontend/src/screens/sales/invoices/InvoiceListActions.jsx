import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '../../../components';
import { ExportInvoicesSheet } from './ExportInvoicesSheet';
import { UnbilledTimeSheet } from './UnbilledTimeSheet';

/** `openSheet` is `sources`, `time`, `export` or `null`. */
export function InvoiceListActions({ openSheet, setOpenSheet }) {
  const { t } = useTranslation();
  const closeSheet = () => setOpenSheet(null);
  const sources = [
    { id: 'time', icon: 'time-outline', onPress: () => setOpenSheet('time') },
    {
      id: 'quote',
      icon: 'pricetag-outline',
      onPress: () => router.setParams({ tab: 'quotes', status: 'accepted' }),
    },
    { id: 'blank', icon: 'document-outline', onPress: () => router.push('/invoices/new') },
  ].map(({ id, ...action }) => ({ ...action, ...t(`sales.invoice.sources.${id}`, { returnObjects: true }) }));

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('sales.invoice.export')}
        onPress={() => setOpenSheet('export')}
      />
      {openSheet === 'sources' && (
        <ActionSheet title={t('sales.invoice.new')} actions={sources} onClose={closeSheet} />
      )}
      {openSheet === 'time' && <UnbilledTimeSheet onClose={closeSheet} />}
      {openSheet === 'export' && <ExportInvoicesSheet onClose={closeSheet} />}
    </>
  );
}
