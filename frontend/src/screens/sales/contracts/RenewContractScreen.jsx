import { contractCommands } from '@rovedesk/backend/domain/commands/contracts.js';
import { getNextTerm } from '@rovedesk/backend/domain/contracts.js';
import { calculateTotals } from '@rovedesk/backend/domain/lines.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormScreen, Notice, StateScreen } from '../../../components';
import { useRecord } from '../../../hooks/useRecord';
import { formatMoney } from '../../../utils/format';
import { formatTerm } from '../describeRecord';
import { useQueuedForm } from '../editor/useQueuedForm';
import { TermFields } from './TermFields';

function AcceptedQuoteNotice({ form, quoteId }) {
  const { t } = useTranslation();
  const { record: quote } = useRecord(quoteId && `quotes/${quoteId}`);
  if (quote?.status !== 'accepted') return null;

  const { subtotal } = calculateTotals(quote.lines);
  const applySubtotal = () => form.setValue('value', subtotal, { shouldDirty: true, shouldValidate: true });
  return (
    <Notice
      tone="green"
      message={t('sales.contract.acceptedQuote', { amount: formatMoney(subtotal, quote.currency) })}
      actions={[{ label: t('sales.contract.useQuoteValue'), onPress: applySubtotal }]}
    />
  );
}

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
      <AcceptedQuoteNotice form={form} quoteId={contract.renewalQuoteId} />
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
