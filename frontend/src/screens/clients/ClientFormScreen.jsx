import { clientCommands, clientFieldsSchema } from '@rovedesk/backend/domain/commands/clients.js';
import { assertClientUnique } from '@rovedesk/backend/domain/uniqueness.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, RecordFormLoader, SelectField, TextField } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { useRecordForm } from '../../hooks/useRecordForm';

function ClientForm({ record }) {
  const { t } = useTranslation();
  const { tiers } = useWorkspace();
  const formProps = useRecordForm({
    record,
    schema: clientFieldsSchema,
    blankValues: { name: '', tier: tiers[0], domains: [], address: null, notes: null },
    commands: clientCommands,
    basePath: '/client',
    collection: 'clients',
    assertUnique: assertClientUnique,
  });
  const { form } = formProps;
  // The value is the stored list until it is edited, and text from then on.
  const domainsText = [useWatch({ control: form.control, name: 'domains' })].flat().join(', ');

  return (
    <FormScreen {...formProps} title={t(record ? 'clients.editClient' : 'clients.newClient')}>
      <TextField
        form={form}
        name="name"
        icon="business-outline"
        autoCapitalize="words"
        label={t('clients.name')}
      />
      <SelectField
        form={form}
        name="tier"
        icon="ribbon-outline"
        label={t('clients.tier')}
        hint={t('clients.tierHint')}
        options={tiers.map((tier) => ({ value: tier, label: tier }))}
      />
      <TextField
        form={form}
        name="domains"
        type="verbatim"
        icon="at"
        value={domainsText}
        label={t('clients.domains')}
        hint={t('clients.domainsHint')}
      />
      <TextField multiline form={form} name="address" label={t('clients.address')} />
      <TextField
        multiline
        form={form}
        name="notes"
        label={t('clients.notes')}
        hint={t('clients.notesHint')}
      />
    </FormScreen>
  );
}

export function ClientFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader
      title={t('clients.client')}
      permission="desk.work"
      collection="clients"
      Form={ClientForm}
    />
  );
}
