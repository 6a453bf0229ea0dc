import { reportCommands } from '@rovedesk/backend/domain/commands/reports.js';
import { getLastCompleteMonth, listReportMonths, REPORT_KINDS } from '@rovedesk/backend/domain/reports.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet, SelectField } from '../../components';
import { useSession } from '../../context/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ClientField } from '../clients/ClientField';
import { useToday } from '../../hooks/useToday';
import { formatReportPeriod, REPORT_APPEARANCE } from './reportFormat';

/** Calls `onGenerated(reportId)` once the server has made the report. */
export function NewReportSheet({ initialKind = 'monthly', clientId, onGenerated, onClose }) {
  const { t } = useTranslation();
  const { call } = useSession();
  const today = useToday();
  const form = useSchemaForm(reportCommands.generate.schema, {
    kind: initialKind,
    month: getLastCompleteMonth(initialKind, today),
    clientId,
  });
  const kind = useWatch({ control: form.control, name: 'kind' });

  async function generateReport(input) {
    const { reportId } = await call(reportCommands.generate, input);
    onGenerated(reportId);
  }

  return (
    <FormSheet
      title={t('reports.new')}
      submitLabel={t('reports.form.submit')}
      form={form}
      onSubmit={generateReport}
      onClose={onClose}
    >
      <SelectField
        form={form}
        name="kind"
        icon="document-text-outline"
        label={t('reports.form.kind')}
        options={REPORT_KINDS.map((value) => ({
          ...REPORT_APPEARANCE[value],
          value,
          label: t(`reports.kinds.${value}.label`),
          hint: t(`reports.kinds.${value}.hint`),
        }))}
        onChange={(value) => form.setValue('month', getLastCompleteMonth(value, today))}
      />
      <ClientField
        isClearable
        form={form}
        name="clientId"
        placeholder={kind === 'monthly' ? t('common.allClients') : undefined}
      />
      <SelectField
        form={form}
        name="month"
        icon="calendar-outline"
        label={t('reports.form.period')}
        hint={t('reports.form.periodHint')}
        options={listReportMonths(kind, today).map((month, index) => ({
          value: month,
          label: formatReportPeriod({ kind, month }),
          hint: index === 0 ? t('reports.form.partialHint') : undefined,
        }))}
      />
    </FormSheet>
  );
}
