import { queryClientContracts } from '@rovedesk/backend/domain/queries/contracts.js';
import { useLocalSearchParams } from 'expo-router';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SelectField, TextField } from '../../../components';
import { useQuery } from '../../../hooks/useQuery';
import { formatTerm } from '../describeRecord';
import { DraftEditor } from '../editor/DraftEditor';
import { SignerEditor } from './SignerEditor';

const AgreementFields = memo(function AgreementFields({ form }) {
  const { t } = useTranslation();
  const clientId = useWatch({ control: form.control, name: 'clientId' });
  const { records: contracts } = useQuery(clientId ? queryClientContracts({ clientId }) : null);
  const contractOptions = contracts.map((contract) => ({
    value: contract.id,
    label: contract.title,
    hint: formatTerm(contract),
  }));
  return (
    <>
      <SelectField
        isClearable
        form={form}
        name="contractId"
        label={t('sales.fields.contract')}
        icon="briefcase-outline"
        placeholder={t(clientId ? 'common.none' : 'clients.chooseClientFirst')}
        disabled={contracts.length === 0}
        options={contractOptions}
      />
      <TextField form={form} name="title" label={t('sales.fields.title')} />
      <TextField
        multiline
        form={form}
        name="text"
        label={t('sales.fields.text')}
        hint={t('sales.agreement.textHint')}
        inputStyle={styles.text}
      />
      <SignerEditor form={form} clientId={clientId} />
    </>
  );
});

export function AgreementEditorScreen() {
  const { contractId = null } = useLocalSearchParams();
  return (
    <DraftEditor
      type="agreement"
      blankValues={{ contractId, text: '', signers: [] }}
      clientDependentField="contractId"
      renderFields={(form) => <AgreementFields form={form} />}
    />
  );
}

const styles = StyleSheet.create({ text: { height: 200 } });
