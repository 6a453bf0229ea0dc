import { rateCommands } from '@rovedesk/backend/domain/commands/rates.js';
import { CURRENCIES, findRate, RATES_PATH } from '@rovedesk/backend/domain/rates.js';
import { TIME_INCREMENTS } from '@rovedesk/backend/domain/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, SelectField, StateScreen } from '../../../components';
import { useSession } from '../../../context/session';
import { useToaster } from '../../../context/ToastProvider';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useWorkspace } from '../../../hooks/useMember';
import { useRecord } from '../../../hooks/useRecord';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { RateFields } from './RateFields';

function getFormValues({ currency, timeIncrement, tiers, workTypes }, settings) {
  const getRates = (workType) => tiers.map((tier) => findRate(settings, workType, tier) ?? '');
  return {
    currency,
    timeIncrement,
    tiers,
    workTypes: workTypes.map((name) => ({ name, rates: getRates(name) })),
  };
}

function RatesForm({ settings }) {
  const { t } = useTranslation();
  const session = useSession();
  const toaster = useToaster();
  const workspace = useWorkspace();
  const form = useSchemaForm(rateCommands.save.schema, getFormValues(workspace, settings));
  const currencies = [...new Set([...CURRENCIES, workspace.currency])];

  async function saveRates(input) {
    await session.call(rateCommands.save, input);
    toaster.show({ message: t('time.rates.saved') });
  }

  return (
    <FormScreen title={t('time.rates.title')} form={form} onSubmit={saveRates}>
      <SelectField
        form={form}
        name="currency"
        icon="cash-outline"
        label={t('time.rates.currency')}
        hint={t('time.rates.currencyHint')}
        options={currencies.map((code) => ({ value: code, label: t(`time.rates.currencies.${code}`, code) }))}
      />
      <SelectField
        form={form}
        name="timeIncrement"
        icon="stopwatch-outline"
        label={t('time.rates.increment')}
        hint={t('time.rates.incrementHint')}
        options={TIME_INCREMENTS.map((count) => ({
          value: count,
          label: t('time.rates.incrementOption', { count }),
        }))}
      />
      <RateFields form={form} />
    </FormScreen>
  );
}

export function RatesScreen() {
  const { t } = useTranslation();
  const result = useRecord(RATES_PATH);
  const isOffline = useIsOffline();
  // Saving replaces every rate, so the form waits for the server's copy. Once open, it stays open.
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && (result.isSynced || (isOffline && result.record))) setIsOpen(true);

  if (isOpen) return <RatesForm settings={result.record} />;
  return (
    <StateScreen title={t('time.rates.title')} result={result.record ? { status: 'loading' } : result} />
  );
}
