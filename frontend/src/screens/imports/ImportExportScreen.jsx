import { importCommands } from '@rovedesk/backend/domain/commands/imports.js';
import { IMPORT_TYPE_NAMES } from '@rovedesk/backend/domain/imports/importTypes.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, RowGroup, Screen, Spinner } from '../../components';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { shareFile } from '../../services/shareFile';
import { TYPE_APPEARANCE } from './typeAppearance';

function ExportRow({ type }) {
  const { t } = useTranslation();
  const session = useSession();
  const toaster = useToaster();
  const [isExporting, setIsExporting] = useState(false);

  async function exportRecords() {
    setIsExporting(true);
    try {
      await shareFile({ ...(await session.call(importCommands.export, { type })), mime: 'text/csv' });
    } catch (error) {
      toaster.showError(error);
    }
    setIsExporting(false);
  }

  return (
    <ListRow
      icon={TYPE_APPEARANCE[type].icon}
      tone="grey"
      label={t(`imports.types.${type}.export`)}
      hint={type === 'passwords' && t('imports.noSecrets')}
      disabled={isExporting}
      trailing={isExporting ? <Spinner aria-hidden /> : <Icon name="share-outline" color="primary" />}
      onPress={exportRecords}
    />
  );
}

export function ImportExportScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('sections.import')} subtitle={t('sectionHints.import')}>
      <RowGroup title={t('imports.importGroup')} footer={t('imports.orderHint')}>
        {IMPORT_TYPE_NAMES.map((type) => (
          <ListRow
            key={type}
            {...TYPE_APPEARANCE[type]}
            label={t(`imports.types.${type}.import`)}
            hint={t(`imports.types.${type}.hint`)}
            onPress={() => router.push(`/import/${type}`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('imports.exportGroup')}>
        {IMPORT_TYPE_NAMES.map((type) => (
          <ExportRow key={type} type={type} />
        ))}
      </RowGroup>
    </Screen>
  );
}
