import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { ClientSheet } from './ClientSheet';

/** A form field whose value is a client id. */
export function ClientField({ label, ...props }) {
  const { t } = useTranslation();
  const clientId = useWatch({ control: props.form.control, name: props.name });
  const { record: client } = useRecord(clientId ? `clients/${clientId}` : null);
  return (
    <PickerField
      icon="business-outline"
      {...props}
      label={label ?? t('clients.client')}
      formatValue={(value) => value && (client?.name ?? t('clients.client'))}
      renderPicker={(picker) => <ClientSheet {...picker} />}
    />
  );
}
