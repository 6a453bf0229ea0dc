import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Notice } from '../../components';
import { useNotificationPermission } from './useNotificationPermission';

/** Says why notifications are off on this device, and offers the way to turn them on. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;

  const actionsByPermission = {
    undetermined: [{ label: t('alerts.turnOn'), onPress: requestPermission }],
    denied:
      Platform.OS === 'web'
        ? []
        : [{ label: t('alerts.openSystemSettings'), onPress: () => Linking.openSettings() }],
  };
  return (
    <Notice
      tone={permission === 'undetermined' ? 'blue' : 'amber'}
      icon="notifications-off"
      message={t(`alerts.permissions.${permission}`)}
      actions={actionsByPermission[permission]}
    />
  );
}
