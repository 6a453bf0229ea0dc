import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../components';
import { TOUCH_TARGET } from '../../config/theme';
import { useToaster } from '../../context/ToastProvider';
import { useDismissKey } from '../../hooks/useDismissKey';
import { useTicketActions } from '../ticket/useTicketActions';

const ICONS_BY_ACTION = {
  assignee: 'person-outline',
  status: 'swap-horizontal',
  priority: 'flag-outline',
  tags: 'pricetag-outline',
  snooze: 'moon-outline',
  archive: 'archive-outline',
};

/** Actions on the selected `tickets`. `onEdit(name, tickets)` opens a sheet; `onClose` ends the selection. */
export function BulkBar({ tickets, onEdit, onClose }) {
  const { t } = useTranslation();
  const actions = useTicketActions();
  const toaster = useToaster();
  useDismissKey(onClose);

  // The previous action's toast would cover the bar.
  useEffect(() => toaster.dismiss(), [toaster]);

  function archiveTickets() {
    onClose();
    actions.archive(tickets);
  }

  return (
    <Row role="toolbar" aria-label={t('inbox.bulk.label')} gap={0}>
      {Object.entries(ICONS_BY_ACTION).map(([name, icon]) => (
        <Touchable
          key={name}
          disabled={tickets.length === 0}
          onPress={name === 'archive' ? archiveTickets : () => onEdit(name, tickets)}
          style={styles.action}
        >
          <Icon name={icon} size={22} color="primary" />
          <Text variant="captionStrong" color="primary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {t(`inbox.bulk.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
