import { invoiceCommands } from '@rovedesk/backend/domain/commands/invoices.js';
import { addDays } from '@rovedesk/backend/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { DateField, FormSheet } from '../../../components';
import { useSession } from '../../../context/session';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import { shareFile } from '../../../services/shareFile';

const DEFAULT_PERIOD_DAYS = 90;

export function ExportInvoicesSheet({ onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const today = useToday();
  const command = invoiceCommands.exportCsv;
  const form = useSchemaForm(command.schema, {
    fromDate: addDays(today, -DEFAULT_PERIOD_DAYS),
    toDate: today,
  });

  async function exportInvoices(period) {
    await shareFile({ ...(await session.call(command, period)), mime: 'text/csv' });
  }

  return (
    <FormSheet
      form={form}
      title={t('sales.invoice.export')}
      submitLabel={t('sales.invoice.exportCsv')}
      onSubmit={exportInvoices}
      onClose={onClose}
    >
      <DateField form={form} name="fromDate" label={t('sales.fields.issuedFrom')} />
      <DateField form={form} name="toDate" label={t('sales.fields.throughDate')} />
    </FormSheet>
  );
}
