import { ALERT_TYPES, isAlertTypeEnabled, listAlertTypes } from '@rovedesk/backend/domain/alerts.js';
import { useTranslation } from 'react-i18next';
import { RowGroup, Screen, SwitchRow, Text } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { useMember, usePrefs } from '../../hooks/useMember';

const ALL_TYPES = Object.keys(ALERT_TYPES);

export function AlertTypesScreen() {
  const { t } = useTranslation();
  const prefs = usePrefs();
  const { updatePrefs } = useCommands();
  const types = listAlertTypes(useMember().role);
  const groups = [...new Set(types.map((type) => ALERT_TYPES[type].group))];

  function setTypeEnabled(changedType, isEnabled) {
    const enabledTypes = ALL_TYPES.filter((type) =>
      type === changedType ? isEnabled : isAlertTypeEnabled(prefs, type),
    );
    updatePrefs({ alertTypes: enabledTypes.length === ALL_TYPES.length ? null : enabledTypes });
  }

  return (
    <Screen title={t('settings.alertTypes')}>
      <Text variant="small" color="textSecondary">
        {t('settings.alertTypesMessage')}
      </Text>
      {groups.map((group) => (
        <RowGroup key={group} title={t(`settings.alertGroups.${group}`)}>
          {types
            .filter((type) => ALERT_TYPES[type].group === group)
            .map((type) => (
              <SwitchRow
                key={type}
                icon={ALERT_TYPES[type].icon}
                tone={ALERT_TYPES[type].tone}
                label={t(`alerts.types.${type}`)}
                value={isAlertTypeEnabled(prefs, type)}
                onChange={(isEnabled) => setTypeEnabled(type, isEnabled)}
              />
            ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
