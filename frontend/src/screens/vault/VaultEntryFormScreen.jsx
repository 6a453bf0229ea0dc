import {
  vaultCommands,
  vaultEditSchema,
  vaultFieldsSchema,
} from '@rovedesk/backend/domain/commands/vault.js';
import { useLocalSearchParams } from 'expo-router';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FormScreen, RecordFormLoader, SwitchField, TextField } from '../../components';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createId } from '../../services/ids';
import { protectScreen } from '../../services/vault/screenProtection';
import { ClientField } from '../clients/ClientField';
import { DeviceLockGate } from './DeviceLockGate';
import { PasswordGenerator } from './PasswordGenerator';

// Stops the system from offering to save a client's password in the member's personal password manager.
const NO_AUTOFILL_PROPS = { autoComplete: 'off', importantForAutofill: 'no', textContentType: 'oneTimeCode' };

function VaultEntryForm({ record: entry }) {
  const { t } = useTranslation();
  const session = useSession();
  const toaster = useToaster();
  const { clientId = null, assetId } = useLocalSearchParams();
  const [id] = useState(() => entry?.id ?? createId());
  const form = useSchemaForm(entry ? vaultEditSchema : vaultFieldsSchema, {
    clientId,
    title: '',
    username: '',
    url: '',
    secret: '',
    totp: '',
    removeTotp: false,
    ...entry,
  });

  useLayoutEffect(() => protectScreen(), []);

  async function saveEntry(values) {
    await session.call(entry ? vaultCommands.update : vaultCommands.create, { ...values, id, assetId });
    toaster.show({ message: t('vault.saved') });
  }

  return (
    <FormScreen title={t(entry ? 'vault.editEntry' : 'vault.newEntry')} form={form} onSubmit={saveEntry}>
      <TextField form={form} name="title" icon="key-outline" label={t('vault.fields.title')} />
      <ClientField isClearable form={form} name="clientId" placeholder={t('vault.internal')} />
      <TextField
        form={form}
        name="username"
        type="verbatim"
        icon="person-outline"
        label={t('vault.fields.username')}
        autoComplete="off"
      />
      <Column gap={8}>
        <TextField
          {...NO_AUTOFILL_PROPS}
          form={form}
          name="secret"
          type="password"
          label={t('vault.fields.secret')}
          hint={entry && t('vault.keepSecretHint')}
        />
        <PasswordGenerator
          onGenerate={(password) =>
            form.setValue('secret', password, { shouldDirty: true, shouldValidate: true })
          }
        />
      </Column>
      <TextField form={form} name="url" type="url" label={t('vault.fields.url')} />
      <TextField
        {...NO_AUTOFILL_PROPS}
        form={form}
        name="totp"
        type="password"
        icon="timer-outline"
        label={t('vault.totpKey')}
        hint={t(entry?.hasTotp ? 'vault.keepTotpHint' : 'vault.totpHint')}
      />
      {entry?.hasTotp && <SwitchField form={form} name="removeTotp" label={t('vault.removeTotp')} />}
    </FormScreen>
  );
}

export function VaultEntryFormScreen() {
  const { t } = useTranslation();
  return (
    <DeviceLockGate>
      <RecordFormLoader
        title={t('vault.fields.secret')}
        permission="site.work"
        collection="vaultEntries"
        Form={VaultEntryForm}
      />
    </DeviceLockGate>
  );
}
