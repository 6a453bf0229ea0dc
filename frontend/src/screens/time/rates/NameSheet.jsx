import { hasUniqueNames, rateNameSchema } from '@rovedesk/backend/domain/commands/rates.js';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormSheet, TextField } from '../../../components';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

/** Asks for the name of a new tier or work type. */
export function NameSheet({ title, existingNames, onAdd, onClose }) {
  const { t } = useTranslation();
  const nameSchema = rateNameSchema.refine(
    (name) => hasUniqueNames([...existingNames, name]),
    t('time.rates.nameTaken'),
  );
  const form = useSchemaForm(z.object({ name: nameSchema }), { name: '' });
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={t('common.add')}
      onSubmit={({ name }) => onAdd(name)}
      onClose={onClose}
    >
      <TextField autoFocus form={form} name="name" label={t('time.rates.name')} />
    </FormSheet>
  );
}
