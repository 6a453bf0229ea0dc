import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  IconButton,
  ListRow,
  ResultState,
  RowGroup,
  Screen,
  SplitView,
  useSplitSelection,
} from '../../components';
import { useTeam } from '../../hooks/useTeam';
import { InviteSheet } from './InviteSheet';
import { MemberDetail } from './MemberScreen';
import { PlanGroup } from './PlanGroup';

export function MembersScreen() {
  const { t } = useTranslation();
  const { activeMembers, status } = useTeam();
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
        {status === 'ready' ? (
          <RowGroup>
            {activeMembers.map(({ id, name, email, role }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                label={name}
                hint={`${t(`roles.${role}`)} · ${email}`}
                onPress={() => openRecord(id)}
              />
            ))}
          </RowGroup>
        ) : (
          <ResultState status={status} />
        )}
        <PlanGroup memberCount={activeMembers.length} />
        {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      </Screen>
    </SplitView>
  );
}
