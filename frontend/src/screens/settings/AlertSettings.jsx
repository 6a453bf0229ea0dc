import { buildPushPayload, isAlertTypeEnabled, listAlertTypes } from '@rovedesk/backend/domain/alerts.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SwitchRow } from '../../components';
import { useServices } from '../../context/services';
import { useToaster } from '../../context/ToastProvider';
import { useCommands } from '../../hooks/useCommands';
import { useMember, usePrefs } from '../../hooks/useMember';
import { presentAlert } from '../../services/alerts/alertDelivery';
import { createId } from '../../services/ids';
import { useNotificationPermission } from '../alerts/useNotificationPermission';
import { formatQuietHours } from './QuietHoursScreen';

function TestAlertRow() {
  const { t } = useTranslation();
  const { push, notifications } = useServices();
  const toaster = useToaster();
  const member = useMember();

  function sendTestAlert() {
    const alert = buildPushPayload(member.id, {
      id: createId(),
      type: 'test',
      title: t('settings.testAlertTitle'),
      body: t('settings.testAlertBody'),
      path: '/alerts',
    });
    const delivery = push ? push.send(member.id, alert) : presentAlert(notifications, alert);
    delivery.catch(toaster.showError);
  }

  return (
    <ListRow
      icon="paper-plane"
      tone="green"
      label={t('settings.sendTestAlert')}
      trailing={null}
      onPress={sendTestAlert}
    />
  );
}

export function AlertSettings() {
  const { t } = useTranslation();
  const { push } = useServices();
  const { updatePrefs } = useCommands();
  const { permission } = useNotificationPermission();
  const prefs = usePrefs();
  const types = listAlertTypes(useMember().role);
  const enabledCount = types.filter((type) => isAlertTypeEnabled(prefs, type)).length;

  return (
    <RowGroup
      title={t('sections.alerts')}
      footer={t(push ? 'settings.alertsFooter' : 'settings.noPushFooter')}
    >
      <ListRow
        icon="notifications"
        tone="blue"
        label={t('settings.alertTypes')}
        hint={t('settings.enabledCount', { enabledCount, totalCount: types.length })}
        onPress={() => router.push('/preferences/alert-types')}
      />
      <SwitchRow
        icon="moon"
        tone="purple"
        label={t('settings.dnd')}
        hint={t('settings.dndHint')}
        value={prefs.dnd}
        onChange={(dnd) => updatePrefs({ dnd })}
      />
      <ListRow
        icon="bed"
        tone="purple"
        label={t('settings.quietHours')}
        hint={formatQuietHours(prefs)}
        onPress={() => router.push('/preferences/quiet-hours')}
      />
      <SwitchRow
        icon="flash"
        tone="red"
        label={t('settings.urgentBypass')}
        hint={t('settings.urgentBypassHint')}
        value={prefs.urgentBypass}
        onChange={(urgentBypass) => updatePrefs({ urgentBypass })}
      />
      {permission === 'granted' && <TestAlertRow />}
    </RowGroup>
  );
}
