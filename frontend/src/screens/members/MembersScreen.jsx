import { memberCommands } from '@rovedesk/backend/domain/commands/members.js';
import { queryMembers } from '@rovedesk/backend/domain/queries/members.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  IconButton,
  ListRow,
  ResultState,
  RowGroup,
  Screen,
  SplitView,
  useSplitSelection,
} from '../../components';
import { useServerRead } from '../../hooks/useFetchedValue';
import { useQuery } from '../../hooks/useQuery';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';
import { InviteSheet } from './InviteSheet';
import { MemberDetail } from './MemberScreen';
import { PlanGroup } from './PlanGroup';

export function MembersScreen() {
  const { t } = useTranslation();
  const result = useQuery(queryMembers());
  const activeMembers = result.records.filter((member) => member.active);
  const pendingInvites = useServerRead(memberCommands.listPendingInvites, {});
  const invitedIds = pendingInvites.value?.memberIds ?? [];
  useRefocusEffect(pendingInvites.retry);
  const { selectedId, openRecord } = useSplitSelection('/member');
  const [isInviting, setIsInviting] = useState(false);

  return (
    <SplitView
      detail={selectedId && <MemberDetail key={selectedId} memberId={selectedId} />}
      placeholder={{
        icon: 'people-outline',
        title: t('members.placeholderTitle'),
        message: t('members.placeholderMessage'),
      }}
    >
      <Screen
        title={t('sections.members')}
        subtitle={t('members.count', { count: activeMembers.length })}
        actions={
          <IconButton
            variant="primary"
            icon="add"
            label={t('members.invite')}
            onPress={() => setIsInviting(true)}
          />
        }
      >
        {result.status === 'ready' ? (
          <RowGroup>
            {activeMembers.map(({ id, name, email, role }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                label={name}
                hint={`${t(`roles.${role}`)} · ${email}`}
                trailing={
                  invitedIds.includes(id) ? <Badge tone="amber" label={t('members.pending')} /> : undefined
                }
                onPress={() => openRecord(id)}
              />
            ))}
          </RowGroup>
        ) : (
          <ResultState {...result} />
        )}
        <PlanGroup memberCount={activeMembers.length} />
        {isInviting && <InviteSheet onInvited={pendingInvites.retry} onClose={() => setIsInviting(false)} />}
      </Screen>
    </SplitView>
  );
}
