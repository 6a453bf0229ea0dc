import { assetCommands, assetFieldsSchema } from '@rovedesk/backend/domain/commands/assets.js';
import { assertAssetUnique } from '@rovedesk/backend/domain/uniqueness.js';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FormScreen, RecordFormLoader, TextField } from '../../components';
import { useRecordForm } from '../../hooks/useRecordForm';
import { ClientField } from '../clients/ClientField';
import { ContactField } from '../clients/ContactField';

const BLANK_ASSET = {
  name: '',
  model: null,
  serial: null,
  purchasedOn: null,
  warrantyEnd: null,
  userContactId: null,
};
const CODE_FIELD_PROPS = { type: 'verbatim', autoCapitalize: 'characters' };

function AssetForm({ record }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const formProps = useRecordForm({
    record,
    schema: assetFieldsSchema,
    blankValues: { ...BLANK_ASSET, clientId: params.clientId ?? null, label: params.label ?? null },
    commands: assetCommands,
    basePath: '/asset',
    collection: 'assets',
    assertUnique: assertAssetUnique,
  });
  const { form } = formProps;
  const clientId = useWatch({ control: form.control, name: 'clientId' });

  function handleClientChange(nextClientId) {
    if (nextClientId !== clientId) form.setValue('userContactId', null);
  }

  return (
    <FormScreen {...formProps} title={t(record ? 'assets.editAsset' : 'assets.newAsset')}>
      <ClientField form={form} name="clientId" onChange={handleClientChange} />
      <TextField form={form} name="name" icon="hardware-chip-outline" label={t('clients.name')} />
      <TextField
        {...CODE_FIELD_PROPS}
        form={form}
        name="label"
        icon="qr-code-outline"
        label={t('assets.label')}
        hint={t('assets.labelHint')}
      />
      <TextField form={form} name="model" icon="cube-outline" autoCorrect={false} label={t('assets.model')} />
      <TextField
        {...CODE_FIELD_PROPS}
        form={form}
        name="serial"
        icon="barcode-outline"
        label={t('assets.serial')}
      />
      <ContactField
        isClearable
        form={form}
        name="userContactId"
        clientId={clientId}
        label={t('assets.user')}
        placeholder={t('assets.noUser')}
      />
      <DateField isClearable form={form} name="purchasedOn" label={t('assets.purchasedOn')} />
      <DateField isClearable form={form} name="warrantyEnd" label={t('assets.warrantyEnd')} />
    </FormScreen>
  );
}

export function AssetFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader title={t('assets.asset')} permission="site.work" collection="assets" Form={AssetForm} />
  );
}
