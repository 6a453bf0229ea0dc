import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, RowGroup, Screen } from '../../components';
import { getTabSections, getVisibleSections, SECTION_GROUPS } from '../../config/sections';
import { useMember, useWorkspace } from '../../hooks/useMember';
import { useUnsentItems } from '../../hooks/useOutbox';
import { useSignOut } from '../../hooks/useSignOut';

function SectionRow({ section }) {
  const { t } = useTranslation();
  const unsentCount = useUnsentItems().length;
  return (
    <ListRow
      icon={section.icon}
      tone={section.tone}
      label={t(`sections.${section.id}`)}
      hint={t(`sectionHints.${section.id}`)}
      value={section.id === 'outbox' && unsentCount > 0 && t('outbox.unsentCount', { count: unsentCount })}
      onPress={() => router.navigate(section.path)}
    />
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const workspace = useWorkspace();
  const confirmSignOut = useSignOut();
  const tabSections = getTabSections(member);
  const sections = getVisibleSections(member).filter((section) => !tabSections.includes(section));
  const groups = SECTION_GROUPS.filter((group) => sections.some((section) => section.group === group));

  return (
    <Screen title={t('sections.more')} subtitle={workspace.name}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={member.name} size={44} status={member.status} />}
          label={member.name}
          hint={`${t(`roles.${member.role}`)} · ${t(`availability.${member.status}`)}`}
          onPress={() => router.navigate('/settings')}
        />
      </RowGroup>
      {groups.map((group) => (
        <RowGroup key={group} title={t(`sectionGroups.${group}`)}>
          {sections
            .filter((section) => section.group === group)
            .map((section) => (
              <SectionRow key={section.id} section={section} />
            ))}
        </RowGroup>
      ))}
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          tone="red"
          label={t('account.signOut')}
          hint={member.email}
          trailing={null}
          onPress={confirmSignOut}
        />
      </RowGroup>
    </Screen>
  );
}
