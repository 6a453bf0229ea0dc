import { memberCommands } from '@rovedesk/backend/domain/commands/members.js';
import { useTranslation } from 'react-i18next';
import { FormSheet, SelectField, TextField } from '../../components';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { useMember } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getRoleOptions } from './roleOptions';

export function InviteSheet({ onInvited, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const toaster = useToaster();
  const member = useMember();
  const form = useSchemaForm(memberCommands.invite.schema, { name: '', email: '', role: 'tech' });

  async function sendInvite(values) {
    await session.call(memberCommands.invite, values);
    onInvited();
    toaster.show({ message: t('members.invited', { email: values.email }) });
  }

  return (
    <FormSheet
      title={t('members.invite')}
      form={form}
      submitLabel={t('members.sendInvite')}
      onSubmit={sendInvite}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('members.name')}
        icon="person-outline"
        autoCapitalize="words"
      />
      <TextField form={form} name="email" type="email" label={t('members.email')} />
      <SelectField
        form={form}
        name="role"
        label={t('members.role')}
        icon="shield-outline"
        options={getRoleOptions(member)}
      />
    </FormSheet>
  );
}
