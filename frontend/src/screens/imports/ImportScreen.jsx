import { IMPORT_TYPE_NAMES } from '@rovedesk/backend/domain/imports/importTypes.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Skeleton, StateScreen } from '../../components';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatNumber } from '../../utils/format';
import { ImportPreview, ImportResult } from './ImportReport';
import { ColumnGuide, DateOrderQuestion, ImportProgress } from './ImportSteps';
import { useImport } from './useImport';

function ImportActions({ type, flow }) {
  const { t } = useTranslation();
  const { stage, plan } = flow;
  if (stage === 'idle')
    return (
      <Button icon="document-attach-outline" label={t('imports.chooseFile')} onPress={flow.chooseFile} />
    );
  if (stage === 'reading') return <Button isLoading label={t('imports.reading')} />;
  if (stage === 'running')
    return <Button variant="secondary" label={t('imports.stop')} onPress={flow.stopImport} />;

  const count = stage === 'preview' ? plan.newRows.length : 0;
  return (
    <>
      {count > 0 && (
        <Button
          label={t(`imports.types.${type}.submit`, { count, number: formatNumber(count) })}
          onPress={flow.startImport}
        />
      )}
      <Button variant="secondary" label={t('imports.chooseAnother')} onPress={flow.chooseFile} />
    </>
  );
}

function ImportFlow({ type }) {
  const { t } = useTranslation();
  const flow = useImport(type);
  const { stage, error } = flow;

  return (
    <Screen
      title={t(`imports.types.${type}.import`)}
      subtitle={flow.source?.name ?? t('imports.limits')}
      isScrollable={!['preview', 'done'].includes(stage)}
      footer={<ImportActions type={type} flow={flow} />}
    >
      {stage === 'idle' && error && <Notice tone="red" message={getErrorMessage(error)} />}
      {stage === 'idle' && <ColumnGuide type={type} />}
      {stage === 'reading' && <Skeleton rowCount={3} />}
      {stage === 'dateOrder' && (
        <DateOrderQuestion ambiguousDate={flow.file.ambiguousDate} onChoose={flow.chooseDateOrder} />
      )}
      {stage === 'preview' && <ImportPreview file={flow.file} plan={flow.plan} error={error} />}
      {stage === 'running' && <ImportProgress {...flow.progress} />}
      {stage === 'done' && <ImportResult type={type} result={flow.result} />}
    </Screen>
  );
}

export function ImportScreen() {
  const { t } = useTranslation();
  const { type } = useLocalSearchParams();
  if (IMPORT_TYPE_NAMES.includes(type)) return <ImportFlow key={type} type={type} />;
  return <StateScreen title={t('sections.import')} result={{ status: 'missing' }} />;
}
