import { timesheetCommands } from '@rovedesk/backend/domain/commands/timesheets.js';
import { addDays } from '@rovedesk/backend/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { DateField, FormSheet, SwitchField } from '../../components';
import { useSession } from '../../context/session';
import { usePermission } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { shareFile } from '../../services/shareFile';

export function ExportSheet({ weekStart, includesTeam = false, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const canReadAll = usePermission('time.readAll');
  const form = useSchemaForm(timesheetCommands.export.schema, {
    fromDate: weekStart,
    toDate: addDays(weekStart, 6),
    includesTeam,
  });

  async function exportEntries(input) {
    await shareFile({ ...(await session.call(timesheetCommands.export, input)), mime: 'text/csv' });
  }

  return (
    <FormSheet
      title={t('time.export.title')}
      form={form}
      submitLabel={t('time.export.submit')}
      onSubmit={exportEntries}
      onClose={onClose}
    >
      <DateField form={form} name="fromDate" label={t('time.export.from')} />
      <DateField form={form} name="toDate" label={t('time.export.to')} />
      {canReadAll && <SwitchField form={form} name="includesTeam" label={t('time.export.everyone')} />}
    </FormSheet>
  );
}
