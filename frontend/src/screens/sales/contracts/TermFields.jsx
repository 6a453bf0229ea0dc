import { shiftRenewalDate } from '@rovedesk/backend/domain/contracts.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, TextField } from '../../../components';
import { useWorkspace } from '../../../hooks/useMember';

export function TermFields({ form }) {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const [end, renewalDate] = useWatch({ control: form.control, name: ['end', 'renewalDate'] });

  function handleEndChange(newEnd) {
    const newTerm = { start: form.getValues('start'), end: newEnd };
    form.setValue('renewalDate', shiftRenewalDate({ end, renewalDate }, newTerm), { shouldValidate: true });
  }

  return (
    <>
      <TextField
        form={form}
        name="value"
        type="decimal"
        icon="cash-outline"
        label={t('sales.fields.value', { currency })}
        hint={t('sales.contract.valueHint')}
      />
      <DateField form={form} name="start" label={t('sales.fields.start')} />
      <DateField form={form} name="end" label={t('sales.fields.end')} onChange={handleEndChange} />
      <DateField
        form={form}
        name="renewalDate"
        label={t('sales.fields.renewalDate')}
        hint={t('sales.contract.renewalHint')}
      />
    </>
  );
}
