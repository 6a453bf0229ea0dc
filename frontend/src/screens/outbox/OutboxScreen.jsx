import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice, RecordList, Screen } from '../../components';
import { useSession } from '../../context/session';
import { useUnsentItems } from '../../hooks/useOutbox';
import { OutboxItemCard } from './OutboxItemCard';

export function OutboxScreen() {
  const { t } = useTranslation();
  const { outbox, connection } = useSession();
  const items = useUnsentItems();
  const unreadableCount = useStore(outbox.store, ({ unreadableKeys }) => unreadableKeys.length);
  const unreadableNotice = (
    <Notice
      tone="red"
      message={t('outbox.unreadable', { count: unreadableCount })}
      actions={[{ label: t('common.remove'), onPress: outbox.removeUnreadable }]}
    />
  );

  return (
    <Screen
      isScrollable={false}
      title={t('sections.outbox')}
      subtitle={t('outbox.unsentCount', { count: items.length })}
    >
      <RecordList
        result={{ records: items, status: 'ready', refresh: connection.reconnect }}
        header={unreadableCount > 0 && unreadableNotice}
        renderRow={(item) => <OutboxItemCard item={item} />}
        empty={{
          icon: 'cloud-done-outline',
          tone: 'green',
          title: t('outbox.emptyTitle'),
          message: t('outbox.emptyMessage'),
        }}
      />
    </Screen>
  );
}
