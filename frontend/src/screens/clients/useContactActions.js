import { buildContactLinks } from '@rovedesk/backend/domain/clients.js';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useToaster } from '../../context/ToastProvider';

const ICONS_BY_KIND = { call: 'call-outline', text: 'chatbubble-outline', email: 'mail-outline' };

/** Returns `{ kind, icon, label, onPress }` for each way in which the device can reach `contact`. */
export function useContactActions(contact) {
  const { t } = useTranslation();
  const toaster = useToaster();
  return Object.entries(buildContactLinks(contact)).map(([kind, url]) => ({
    kind,
    icon: ICONS_BY_KIND[kind],
    label: t(`clients.actionLabels.${kind}`, { name: contact.name }),
    onPress: () =>
      openURL(url).catch(() => toaster.show({ tone: 'red', message: t('clients.noAppForLink') })),
  }));
}
