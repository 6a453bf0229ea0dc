import { quoteCommands } from '@rovedesk/backend/domain/commands/quotes.js';
import { useTranslation } from 'react-i18next';
import { FormSheet, SelectField, Text, TextField } from '../../../components';
import { useSession } from '../../../context/session';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

export function DecisionSheet({ quote, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const command = quoteCommands.recordDecision;
  const form = useSchemaForm(command.schema, {
    id: quote.id,
    status: null,
    name: quote.contactName,
    note: '',
  });
  const options = ['accepted', 'declined'].map((value) => ({ value, label: t(`sales.statuses.${value}`) }));

  return (
    <FormSheet
      form={form}
      title={t('sales.quote.recordDecision')}
      onSubmit={(values) => session.call(command, values)}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('sales.quote.recordDecisionHint')}</Text>
      <SelectField form={form} name="status" label={t('sales.fields.decision')} options={options} />
      <TextField form={form} name="name" label={t('sales.fields.decidedBy')} autoCapitalize="words" />
      <TextField form={form} name="note" label={t('sales.fields.note')} />
    </FormSheet>
  );
}
