import { alertCommands, MAX_PATCHED_ALERT_COUNT } from '@rovedesk/backend/domain/commands/alerts.js';
import { queryAlerts } from '@rovedesk/backend/domain/queries/alerts.js';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FilterPills, formatCount, IconButton, RecordList, Screen } from '../../components';
import { LIST_GAP } from '../../config/theme';
import { useSession } from '../../context/session';
import { useCommands } from '../../hooks/useCommands';
import { useQuery } from '../../hooks/useQuery';
import { markAlertsRead } from '../../services/alerts/alertActions';
import { AlertRow } from './AlertRow';
import { PermissionNotice } from './PermissionNotice';
import { SuppressionNotice } from './SuppressionNotice';
import { useUnreadAlerts } from './useUnreadAlerts';

export function AlertsScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { submit } = useCommands();
  const [filter, setFilter] = useState('all');
  const allAlerts = useQuery(queryAlerts({ memberId: session.memberId }));
  const unreadAlerts = useUnreadAlerts();
  const unreadCount = unreadAlerts.records.length;

  const openAlert = useCallback(
    (alert) => {
      if (alert.readAt === null) markAlertsRead(session, [alert]);
      router.navigate(alert.path);
    },
    [session],
  );

  function markAllRead() {
    const alerts = unreadAlerts.records.slice(0, MAX_PATCHED_ALERT_COUNT);
    const input = { createdUntil: alerts[0].createdAt, alertIds: alerts.map(({ id }) => id) };
    submit(alertCommands.markAllRead, input, { summary: t('alerts.markAllRead') });
  }

  return (
    <Screen
      title={t('sections.alerts')}
      subtitle={
        unreadAlerts.status === 'ready' &&
        t('alerts.unreadCount', { count: unreadCount, shownCount: formatCount(unreadCount) })
      }
      isScrollable={false}
      actions={
        <>
          {unreadCount > 0 && (
            <IconButton icon="checkmark-done" label={t('alerts.markAllRead')} onPress={markAllRead} />
          )}
          <IconButton
            icon="options-outline"
            label={t('alerts.settings')}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
      toolbar={
        <FilterPills
          label={t('alerts.filter')}
          options={[
            { value: 'all', label: t('common.all') },
            { value: 'unread', label: t('alerts.unread') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <RecordList
        result={filter === 'all' ? allAlerts : unreadAlerts}
        header={
          <Column gap={LIST_GAP}>
            <PermissionNotice />
            <SuppressionNotice />
          </Column>
        }
        renderRow={(alert) => <AlertRow alert={alert} onPress={openAlert} />}
        empty={{
          icon: 'notifications-outline',
          title: t(`alerts.emptyTitles.${filter}`),
          message: t('alerts.emptyMessage'),
        }}
      />
    </Screen>
  );
}
