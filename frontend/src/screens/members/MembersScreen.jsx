import { queryMembers } from '@rovedesk/backend/domain/queries/members.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Column,
  IconButton,
  ListCard,
  ListRow,
  ResultState,
  Screen,
  SplitView,
  useSplitSelection,
} from '../../components';
import { LIST_GAP } from '../../config/theme';
import { useQuery } from '../../hooks/useQuery';
import { InviteSheet } from './InviteSheet';
import { MemberDetail } from './MemberScreen';
import { PlanGroup } from './PlanGroup';
import { usePendingInvites } from './usePendingInvites';

export function MembersScreen() {
  const { t } = useTranslation();
  const result = useQuery(queryMembers());
  const activeMembers = result.records.filter((member) => member.active);
  const { invitedIds, refreshInvites } = usePendingInvites();
  const { selectedId, openRecord } = useSplitSelection('/member');
  const [isInviting, setIsInviting] = useState(false);

  return (
    <SplitView
      detail={selectedId && <MemberDetail key={selectedId} memberId={selectedId} />}
      placeholder={{
        icon: 'people-outline',
        title: t('common.noSelection'),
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
          <Column gap={LIST_GAP}>
            {activeMembers.map(({ id, name, email, role }) => (
              <ListCard key={id} isSelected={id === selectedId}>
                <ListRow
                  leading={<Avatar name={name} />}
                  label={name}
                  hint={`${t(`roles.${role}`)} · ${email}`}
                  badge={invitedIds.includes(id) && { tone: 'amber', label: t('members.pending') }}
                  onPress={() => openRecord(id)}
                />
              </ListCard>
            ))}
          </Column>
        ) : (
          <ResultState {...result} />
        )}
        <PlanGroup memberCount={activeMembers.length} />
        {isInviting && <InviteSheet onInvited={refreshInvites} onClose={() => setIsInviting(false)} />}
      </Screen>
    </SplitView>
  );
}
