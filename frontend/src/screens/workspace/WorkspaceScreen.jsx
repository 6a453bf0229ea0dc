import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { formatTime, formatTimeZone } from '../../utils/format';
import { formatWeekdays } from '../../utils/weekdays';
import { LabelGroup } from './LabelGroup';
import { TestMailRow } from './TestMailRow';

export function WorkspaceScreen() {
  const { t } = useTranslation();
  const { name, deskName, deskAddress, businessHours, timeZone, currency, timeIncrement } = useWorkspace();
  const scheduleHint = t('workspace.scheduleHint', {
    days: formatWeekdays(businessHours.days),
    start: formatTime(businessHours.start),
    end: formatTime(businessHours.end),
    zone: formatTimeZone(timeZone),
  });
  const openSettings = (page) => router.push(`/workspace-settings/${page}`);

  return (
    <Screen title={t('sections.workspace')} subtitle={name}>
      <RowGroup title={t('workspace.mail')}>
        <ListRow
          icon="mail"
          tone="blue"
          label={t('workspace.desk')}
          hint={`${deskName} · ${deskAddress}`}
          onPress={() => openSettings('desk')}
        />
        <TestMailRow />
      </RowGroup>
      <RowGroup title={t('workspace.service')}>
        <ListRow
          icon="alarm"
          tone="amber"
          label={t('workspace.schedule')}
          hint={scheduleHint}
          onPress={() => openSettings('schedule')}
        />
        <ListRow
          icon="cash"
          tone="green"
          label={t('workspace.rates')}
          hint={t('workspace.ratesHint', { currency, timeIncrement })}
          onPress={() => openSettings('rates')}
        />
      </RowGroup>
      <LabelGroup list="boards" />
      <LabelGroup list="tags" />
    </Screen>
  );
}
