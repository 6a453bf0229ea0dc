import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, formatCount, ListRow, Row, RowGroup, Screen } from '../../components';
import { getTabSections, getVisibleSections, SECTION_GROUPS } from '../../config/sections';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useMember, useWorkspace } from '../../hooks/useMember';
import { useUnsentItems } from '../../hooks/useOutbox';
import { useSignOut } from '../../hooks/useSignOut';
import { useUnreadAlerts } from '../alerts/useUnreadAlerts';

/** A card for each of `groups`, with those of `sections` that belong to it. */
function SectionGroups({ groups, sections }) {
  const { t } = useTranslation();
  const unsentCount = useUnsentItems().length;
  const unreadCount = useUnreadAlerts().records.length;
  const valuesBySectionId = {
    alerts:
      unreadCount > 0 &&
      t('alerts.unreadCount', { count: unreadCount, shownCount: formatCount(unreadCount) }),
    outbox: unsentCount > 0 && t('outbox.unsentCount', { count: unsentCount }),
  };

  return groups.map((group) => (
    <RowGroup key={group} title={t(`sectionGroups.${group}`)}>
      {sections
        .filter((section) => section.group === group)
        .map(({ id, icon, tone, path }) => (
          <ListRow
            key={id}
            icon={icon}
            tone={tone}
            label={t(`sections.${id}`)}
            hint={t(`sectionHints.${id}`)}
            value={valuesBySectionId[id]}
            onPress={() => router.navigate(path)}
          />
        ))}
    </RowGroup>
  ));
}

function SectionColumns({ groups, sections }) {
  const splitIndex = Math.floor(groups.length / 2);
  return (
    <Row gap={16} align="flex-start">
      <Column grow gap={16}>
        <SectionGroups groups={groups.slice(0, splitIndex)} sections={sections} />
      </Column>
      <Column grow gap={16}>
        <SectionGroups groups={groups.slice(splitIndex)} sections={sections} />
      </Column>
    </Row>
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
  const Sections = useIsTablet() ? SectionColumns : SectionGroups;

  return (
    <Screen isWide title={t('sections.more')} subtitle={workspace.name}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={member.name} size={44} status={member.status} />}
          label={member.name}
          hint={`${t(`roles.${member.role}`)} · ${t(`availability.${member.status}`)}`}
          onPress={() => router.navigate('/settings')}
        />
      </RowGroup>
      <Sections groups={groups} sections={sections} />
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
