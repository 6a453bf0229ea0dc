import { memberCommands } from '@rovedesk/backend/domain/commands/members.js';
import { hasPermission } from '@rovedesk/backend/domain/roles.js';
import { useTranslation } from 'react-i18next';
import { SelectField, Sheet, SubmitButton, Text } from '../../components';
import { useSession } from '../../context/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTeam } from '../../hooks/useTeam';

export function RemoveMemberSheet({ member, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const form = useSchemaForm(memberCommands.remove.schema, { memberId: member.id, successorId: null });
  const successors = useTeam().activeMembers.filter(
    ({ id, role }) => id !== member.id && hasPermission(role, 'desk.work'),
  );
  const options = [
    { value: null, label: t('members.noSuccessor') },
    ...successors.map(({ id, name }) => ({ value: id, label: name })),
  ];

  async function removeMember(values) {
    await session.call(memberCommands.remove, values);
    onClose();
  }

  return (
    <Sheet
      title={t('members.removeTitle', { name: member.name })}
      onClose={onClose}
      footer={
        <SubmitButton variant="danger" form={form} label={t('common.remove')} onSubmit={removeMember} />
      }
    >
      <Text color="textSecondary">{t('members.removeMessage')}</Text>
      <SelectField
        form={form}
        name="successorId"
        label={t('members.successor')}
        icon="person-outline"
        options={options}
      />
    </Sheet>
  );
}
