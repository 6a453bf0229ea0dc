import { useTranslation } from 'react-i18next';
import { TextField } from '../../components';
import { ClientField } from './ClientField';

export const BLANK_CONTACT = { clientId: null, name: '', jobTitle: '', email: '', phone: '' };

export function ContactFields({ form, hasClientField }) {
  const { t } = useTranslation();
  return (
    <>
      {hasClientField && <ClientField form={form} name="clientId" />}
      <TextField
        form={form}
        name="name"
        icon="person-outline"
        autoCapitalize="words"
        label={t('clients.name')}
      />
      <TextField form={form} name="email" type="email" label={t('clients.email')} />
      <TextField form={form} name="phone" type="phone" label={t('clients.phone')} />
      <TextField form={form} name="jobTitle" icon="briefcase-outline" label={t('clients.jobTitle')} />
    </>
  );
}
