import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet, RowGroup, Screen, SwitchRow } from '../../components';
import { getAllowedSections, getStartPath, getVisibleSections } from '../../config/sections';
import { useCommands } from '../../hooks/useCommands';
import { useMember, usePrefs } from '../../hooks/useMember';
import { ORDERED_PREFS, toSectionOption } from './orderedPrefs';

function StartScreenRow() {
  const { t } = useTranslation();
  const member = useMember();
  const { updatePrefs } = useCommands();
  const [isOpen, setIsOpen] = useState(false);
  const sections = getVisibleSections(member);
  const startPath = getStartPath(member);
  const sectionId = sections.find(({ path }) => path === startPath)?.id ?? 'more';

  return (
    <>
      <ListRow
        icon="play"
        tone="green"
        label={t('settings.startScreen')}
        hint={t(`sections.${sectionId}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.startScreen')}
          options={sections.map(toSectionOption)}
          value={sectionId}
          onSelect={(startScreen) => updatePrefs({ startScreen })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function CustomiseScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const { hidden } = usePrefs();
  const { updatePrefs } = useCommands();
  const hideableOptions = getAllowedSections(member)
    .filter((section) => !section.isPermanent)
    .map(toSectionOption);

  function setSectionShown(sectionId, isShown) {
    const otherIds = hidden.filter((id) => id !== sectionId);
    updatePrefs({ hidden: isShown ? otherIds : [...otherIds, sectionId] });
  }

  return (
    <Screen title={t('settings.customise')}>
      <RowGroup title={t('settings.layout')}>
        {Object.entries(ORDERED_PREFS).map(([prefName, { icon, tone, listSelection }]) => (
          <ListRow
            key={prefName}
            icon={icon}
            tone={tone}
            label={t(`settings.lists.${prefName}.title`)}
            hint={
              listSelection(member)
                .map(({ label }) => label)
                .join(', ') || t('common.none')
            }
            onPress={() => router.push(`/preferences/order/${prefName}`)}
          />
        ))}
        <StartScreenRow />
      </RowGroup>
      <RowGroup title={t('settings.shownSections')} footer={t('settings.shownSectionsFooter')}>
        {hideableOptions.map(({ value: id, ...rowProps }) => (
          <SwitchRow
            key={id}
            {...rowProps}
            value={!hidden.includes(id)}
            onChange={(isShown) => setSectionShown(id, isShown)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
