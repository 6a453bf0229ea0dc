import { contractCommands } from '@rovedesk/backend/domain/commands/contracts.js';
import { getNextTerm } from '@rovedesk/backend/domain/contracts.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormScreen, Notice, StateScreen } from '../../../components';
import { useRecord } from '../../../hooks/useRecord';
import { formatTerm } from '../describeRecord';
import { useQueuedForm } from '../editor/useQueuedForm';
import { TermFields } from './TermFields';

function RenewalForm({ title, contract }) {
  const { t } = useTranslation();
  const { form, queueValues } = useQueuedForm({
    command: contractCommands.renew,
    editPath: `/contracts/${contract.id}/renew`,
    initialValues: { ...contract, ...getNextTerm(contract) },
  });
  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={contract.title}
      submitLabel={title}
      onSubmit={(values) => queueValues(values, t('sales.contract.renewSummary', { title: contract.title }))}
    >
      <Notice message={t('sales.contract.currentTerm', { term: formatTerm(contract) })} />
      <TermFields form={form} />
    </FormScreen>
  );
}

export function RenewContractScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const result = useRecord(`contracts/${id}`);
  const title = t('sales.contract.renewTitle');
  return result.record ? (
    <RenewalForm title={title} contract={result.record} />
  ) : (
    <StateScreen title={title} result={result} />
  );
}
