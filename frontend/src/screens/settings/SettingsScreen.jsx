import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AVAILABILITY_TONES, Avatar, ListRow, OptionSheet, RowGroup, Screen } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { useMember, usePrefs } from '../../hooks/useMember';
import { PermissionNotice } from '../alerts/PermissionNotice';
import { AlertSettings } from './AlertSettings';
import { AVAILABILITY_ICONS, AvailabilitySheet } from './AvailabilitySheet';

const THEME_ICONS = { system: 'phone-portrait', light: 'sunny', dark: 'moon' };

export function SettingsScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const prefs = usePrefs();
  const { updatePrefs } = useCommands();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen title={t('sections.settings')} subtitle={t('settings.subtitle')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={member.name} size={36} />}
          label={member.name}
          hint={`${t(`roles.${member.role}`)} · ${member.email}`}
        />
        <ListRow
          icon={AVAILABILITY_ICONS[member.status]}
          tone={AVAILABILITY_TONES[member.status]}
          label={t('settings.availability')}
          value={t(`availability.${member.status}`)}
          onPress={() => setOpenSheet('availability')}
        />
      </RowGroup>
      <PermissionNotice />
      <AlertSettings />
      <RowGroup
        title={t('sectionGroups.account')}
        footer={t('settings.version', { version: Constants.expoConfig.version })}
      >
        <ListRow
          icon="grid"
          tone="amber"
          label={t('settings.customise')}
          hint={t('settings.customiseHint')}
          onPress={() => router.push('/preferences/customise')}
        />
        <ListRow
          icon="contrast"
          tone="grey"
          label={t('settings.theme')}
          value={t(`settings.themes.${prefs.theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <ListRow
          icon="image"
          tone="green"
          label={t('settings.imageSenders')}
          hint={t('settings.imageSenderCount', { count: prefs.imageSenders.length })}
          onPress={() => router.push('/preferences/image-senders')}
        />
      </RowGroup>
      {openSheet === 'availability' && <AvailabilitySheet onClose={closeSheet} />}
      {openSheet === 'theme' && (
        <OptionSheet
          title={t('settings.theme')}
          options={Object.entries(THEME_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`settings.themes.${value}`),
          }))}
          value={prefs.theme}
          onSelect={(theme) => updatePrefs({ theme })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
