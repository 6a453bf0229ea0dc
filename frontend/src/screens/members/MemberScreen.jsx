import { memberCommands } from '@rovedesk/backend/domain/commands/members.js';
import { hasPermission } from '@rovedesk/backend/domain/roles.js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, Notice, OptionSheet, RowGroup, Screen, StateScreen } from '../../components';
import { useDialogs } from '../../context/DialogProvider';
import { useToaster } from '../../context/ToastProvider';
import { useCommands } from '../../hooks/useCommands';
import { useMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { RemoveMemberSheet } from './RemoveMemberSheet';
import { getRoleOptions } from './roleOptions';
import { usePendingInvites } from './usePendingInvites';

function MemberActions({ member }) {
  const { t } = useTranslation();
  const { call } = useCommands();
  const dialogs = useDialogs();
  const toaster = useToaster();
  const currentMember = useMember();
  const { invitedIds } = usePendingInvites();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function changeRole(role) {
    if (role === member.role) return;
    const values = { name: member.name, role: t(`roles.${role}`) };
    const isConfirmed = await dialogs.confirm({
      title: t('members.roleTitle', values),
      message: t(hasPermission(role, 'desk.work') ? `members.roleHints.${role}` : 'members.readOnlyWarning'),
      confirmLabel: t('members.changeRole'),
    });
    if (!isConfirmed) return;
    const { ok } = await call(memberCommands.setRole, { memberId: member.id, role });
    if (ok) toaster.show({ message: t('members.roleChanged', values) });
  }

  async function resendInvite() {
    const { ok } = await call(memberCommands.resendInvite, { memberId: member.id });
    if (ok) toaster.show({ message: t('members.invited', { email: member.email }) });
  }

  return (
    <>
      <RowGroup title={t('members.access')}>
        <ListRow
          icon="shield"
          tone="blue"
          label={t('members.role')}
          value={t(`roles.${member.role}`)}
          onPress={() => setOpenSheet('role')}
        />
        {invitedIds.includes(member.id) && (
          <ListRow
            icon="mail"
            tone="green"
            label={t('members.resend')}
            hint={t('members.resendHint')}
            trailing={null}
            onPress={resendInvite}
          />
        )}
        <ListRow
          icon="person-remove"
          tone="red"
          label={t('members.remove')}
          onPress={() => setOpenSheet('remove')}
        />
      </RowGroup>
      {openSheet === 'role' && (
        <OptionSheet
          title={t('members.role')}
          options={getRoleOptions(currentMember)}
          value={member.role}
          onSelect={changeRole}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'remove' && <RemoveMemberSheet member={member} onClose={closeSheet} />}
    </>
  );
}

export function MemberDetail({ memberId }) {
  const { t } = useTranslation();
  const currentMember = useMember();
  const result = useRecord(`members/${memberId}`);
  const member = result.record;
  if (!member) return <StateScreen title={t('sections.members')} result={result} />;
  const canEdit = member.role !== 'owner' || currentMember.role === 'owner';

  return (
    <Screen title={member.name} subtitle={t(`roles.${member.role}`)}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={member.name} size={44} />}
          label={member.email}
          hint={t(`members.roleHints.${member.role}`)}
        />
      </RowGroup>
      {!member.active && <Notice tone="grey" message={t('members.removed', { name: member.name })} />}
      {member.active &&
        (canEdit ? <MemberActions member={member} /> : <Notice message={t('members.ownerOnly')} />)}
    </Screen>
  );
}

export function MemberScreen() {
  return <MemberDetail memberId={useLocalSearchParams().id} />;
}
