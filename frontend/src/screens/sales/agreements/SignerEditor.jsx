import { MAX_SIGNER_COUNT } from '@rovedesk/backend/domain/agreements.js';
import { queryClientContacts } from '@rovedesk/backend/domain/queries/clients.js';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';
import { useMember } from '../../../hooks/useMember';
import { useQuery } from '../../../hooks/useQuery';
import { FieldArrayCard } from '../editor/FieldArrayCard';
import { FieldArrayFrame } from '../editor/FieldArrayFrame';
import { SuggestionPills } from '../editor/SuggestionPills';

/** Signers are typed in, or added with one tap from the client's contacts and the member. */
export function SignerEditor({ form, clientId }) {
  const { t } = useTranslation();
  const member = useMember();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'signers' });
  const signers = useWatch({ control: form.control, name: 'signers' });
  const { records: contacts } = useQuery(clientId ? queryClientContacts({ clientId }) : null);
  const suggestions = [...contacts, member]
    .filter(({ email }) => email && !signers.some((signer) => signer.email === email))
    .map(({ id, name, email }) => ({
      id,
      label: name,
      onPress: () => append({ name, email }, { shouldFocus: false }),
    }));

  return (
    <FieldArrayFrame
      form={form}
      name="signers"
      label={t('sales.agreement.signers')}
      addLabel={t('sales.agreement.addSigner')}
      maxCount={MAX_SIGNER_COUNT}
      limitMessage={t('sales.agreement.signerLimit', { maxCount: MAX_SIGNER_COUNT })}
      onAdd={() => append({ name: '', email: '' })}
    >
      {fields.map(({ id }, index) => (
        <FieldArrayCard
          key={id}
          label={t('sales.agreement.numberedSigner', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <TextField
            form={form}
            name={`signers.${index}.name`}
            label={t('sales.fields.name')}
            icon="person-outline"
            autoCapitalize="words"
          />
          <TextField
            form={form}
            name={`signers.${index}.email`}
            label={t('sales.fields.email')}
            type="email"
          />
        </FieldArrayCard>
      ))}
      {fields.length < MAX_SIGNER_COUNT && <SuggestionPills suggestions={suggestions} />}
    </FieldArrayFrame>
  );
}
