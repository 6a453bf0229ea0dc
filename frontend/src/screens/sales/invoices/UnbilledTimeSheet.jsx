import { invoiceCommands } from '@rovedesk/backend/domain/commands/invoices.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FormSheet, Notice, Row, TextField } from '../../../components';
import { useSession } from '../../../context/session';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useServerRead } from '../../../hooks/useFetchedValue';
import { useWorkspace } from '../../../hooks/useMember';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import { createId } from '../../../services/ids';
import { formatDuration, formatMoney } from '../../../utils/format';
import { ClientField } from '../../clients/ClientField';

const MESSAGE_KEYS_BY_STATUS = { loading: 'sales.unbilled.loading', offline: 'errors.offline' };

function UnbilledTimePreview({ form }) {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const [clientId, throughDate] = useWatch({ control: form.control, name: ['clientId', 'throughDate'] });
  const { value, fetchStatus } = useServerRead(
    invoiceCommands.previewUnbilledTime,
    clientId && { clientId, throughDate },
  );
  if (!clientId) return null;
  // A cached preview may count time that has been invoiced since.
  if (fetchStatus !== 'ready') {
    return <Notice tone="grey" message={t(MESSAGE_KEYS_BY_STATUS[fetchStatus] ?? 'errors.fault')} />;
  }

  const { entryCount, minutes, subtotal, unratedCount, hasMore } = value;
  const figures = {
    count: entryCount,
    duration: formatDuration(minutes),
    amount: formatMoney(subtotal, currency),
  };
  return (
    <>
      <Notice icon="time" message={t('sales.unbilled.summary', figures)} />
      {hasMore && <Notice tone="amber" message={t('sales.unbilled.hasMore')} />}
      {unratedCount > 0 && (
        <Notice tone="amber" message={t('sales.unbilled.unrated', { count: unratedCount })} />
      )}
    </>
  );
}

export function UnbilledTimeSheet({ onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const today = useToday();
  const [id] = useState(createId);
  const [taxPct, setTaxPct] = useDeviceValue('salesDefaults:timeTaxPct', 0);
  const command = invoiceCommands.createFromTime;
  const form = useSchemaForm(command.schema, {
    id,
    clientId: null,
    throughDate: today,
    taxPct: String(taxPct),
  });

  async function createInvoice(values) {
    await session.call(command, values);
    setTaxPct(values.taxPct);
    router.push(`/invoices/${id}`);
  }

  return (
    <FormSheet
      form={form}
      title={t('sales.unbilled.title')}
      submitLabel={t('sales.unbilled.submit')}
      onSubmit={createInvoice}
      onClose={onClose}
    >
      <ClientField form={form} name="clientId" />
      <Row align="flex-start">
        <DateField grow form={form} name="throughDate" label={t('sales.fields.throughDate')} icon={null} />
        <TextField
          grow
          form={form}
          name="taxPct"
          label={t('sales.fields.taxPct')}
          type="decimal"
          selectTextOnFocus
        />
      </Row>
      <UnbilledTimePreview form={form} />
    </FormSheet>
  );
}
