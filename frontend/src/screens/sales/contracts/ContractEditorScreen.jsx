import { contractCommands } from '@rovedesk/backend/domain/commands/contracts.js';
import { getTermEnd } from '@rovedesk/backend/domain/contracts.js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { createId } from '../../../services/ids';
import { ClientField } from '../../clients/ClientField';
import { SourceRecordLoader } from '../editor/SourceRecordLoader';
import { useQueuedForm } from '../editor/useQueuedForm';
import { TermFields } from './TermFields';

const DEFAULT_TERM_MONTHS = 12;

function buildBlankContract(clientId, start) {
  const end = getTermEnd(start, DEFAULT_TERM_MONTHS);
  return { id: createId(), clientId, title: '', value: '', start, end, renewalDate: end, notes: '' };
}

function ContractForm({ title, contract }) {
  const { t } = useTranslation();
  const { clientId = null } = useLocalSearchParams();
  const today = useToday();
  const [initialValues] = useState(() => contract ?? buildBlankContract(clientId, today));
  const { form, queueValues } = useQueuedForm({
    command: contract ? contractCommands.update : contractCommands.create,
    editPath: contract ? `/contracts/${contract.id}/edit` : '/contracts/new',
    initialValues,
  });
  const saveContract = (values) =>
    queueValues(values, t('sales.contract.saveSummary', { title: values.title }));

  return (
    <FormScreen form={form} title={title} subtitle={contract?.clientName} onSubmit={saveContract}>
      {!contract && <ClientField form={form} name="clientId" />}
      <TextField form={form} name="title" label={t('sales.fields.title')} />
      <TermFields form={form} />
      <TextField multiline form={form} name="notes" label={t('sales.fields.notes')} />
    </FormScreen>
  );
}

export function ContractEditorScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  if (!id) return <ContractForm title={t('sales.contract.new')} contract={null} />;
  const title = t('sales.contract.edit');
  return (
    <SourceRecordLoader
      path={`contracts/${id}`}
      title={title}
      renderForm={(contract) => <ContractForm title={title} contract={contract} />}
    />
  );
}
