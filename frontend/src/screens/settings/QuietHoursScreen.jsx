import { t } from 'i18next';
import { useState } from 'react';
import { ListRow, OptionSheet, RowGroup, Screen, SwitchRow, TimePicker } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { usePrefs } from '../../hooks/useMember';
import { formatTime, formatTimeZone } from '../../utils/format';
import { formatWeekdays, WEEKDAY_OPTIONS } from '../../utils/weekdays';
import { SuppressionNotice } from '../alerts/SuppressionNotice';

const EVERY_DAY = WEEKDAY_OPTIONS.map(({ value }) => value);

function formatQuietDays(quietDays) {
  if (quietDays.length === EVERY_DAY.length) return t('settings.everyDay');
  return formatWeekdays(quietDays);
}

export function formatQuietHours({ quietDays, quietStart, quietEnd }) {
  if (quietDays.length === 0) return t('settings.off');
  return t('settings.quietSummary', {
    days: formatQuietDays(quietDays),
    start: formatTime(quietStart),
    end: formatTime(quietEnd),
  });
}

export function QuietHoursScreen() {
  const prefs = usePrefs();
  const { updatePrefs } = useCommands();
  const [editedPref, setEditedPref] = useState(null);
  const { quietDays, quietStart, quietEnd, timeZone } = prefs;
  const isEnabled = quietDays.length > 0;
  const pickerProps = editedPref && {
    title: t(`settings.${editedPref}`),
    value: prefs[editedPref],
    onSelect: (value) => updatePrefs({ [editedPref]: value }),
    onClose: () => setEditedPref(null),
  };

  return (
    <Screen title={t('settings.quietHours')}>
      <RowGroup footer={t(prefs.urgentBypass ? 'settings.quietWithBypass' : 'settings.quietWithoutBypass')}>
        <SwitchRow
          icon="bed"
          tone="purple"
          label={t('settings.useQuietHours')}
          hint={t('settings.quietHoursHint')}
          value={isEnabled}
          onChange={(isOn) => updatePrefs({ quietDays: isOn ? EVERY_DAY : [] })}
        />
      </RowGroup>
      {isEnabled && (
        <RowGroup
          title={t('settings.schedule')}
          footer={t('settings.quietFooter', { timeZone: formatTimeZone(timeZone) })}
        >
          <ListRow
            icon="moon"
            tone="blue"
            label={t('settings.quietStart')}
            value={formatTime(quietStart)}
            onPress={() => setEditedPref('quietStart')}
          />
          <ListRow
            icon="sunny"
            tone="amber"
            label={t('settings.quietEnd')}
            hint={quietEnd <= quietStart && t('settings.nextDay')}
            value={formatTime(quietEnd)}
            onPress={() => setEditedPref('quietEnd')}
          />
          <ListRow
            icon="calendar"
            tone="green"
            label={t('settings.quietDays')}
            value={formatQuietDays(quietDays)}
            onPress={() => setEditedPref('quietDays')}
          />
        </RowGroup>
      )}
      <SuppressionNotice />
      {editedPref === 'quietDays' && <OptionSheet {...pickerProps} isMultiple options={WEEKDAY_OPTIONS} />}
      {['quietStart', 'quietEnd'].includes(editedPref) && <TimePicker {...pickerProps} />}
    </Screen>
  );
}
