import { useRoute } from '@react-navigation/native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components';
import { useSession } from '../../context/session';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUnsentItems } from '../../hooks/useOutbox';

const selectHasDroppedListener = (listeners) =>
  Object.values(listeners).some(({ state }) => state === 'dropped');

export function SyncBanner() {
  const { t } = useTranslation();
  const route = useRoute();
  const isOffline = useIsOffline();
  const { liveQueries, outbox } = useSession();
  const unreadableCount = useStore(outbox.store, ({ unreadableKeys }) => unreadableKeys.length);
  const hasDroppedListener = useStore(liveQueries.store, selectHasDroppedListener);
  const unsentItems = useUnsentItems();
  const waitingCount = unsentItems.filter((item) => item.state !== 'failed').length;
  const failedCount = unsentItems.length - waitingCount + unreadableCount;
  const actions =
    route.name === 'outbox' ? [] : [{ label: t('outbox.view'), onPress: () => router.navigate('/outbox') }];

  return (
    <>
      {(isOffline || hasDroppedListener) && (
        <Notice
          isBanner
          tone="amber"
          icon="cloud-offline"
          message={t('outbox.offlineBanner', { count: waitingCount })}
          actions={waitingCount > 0 ? actions : []}
        />
      )}
      {failedCount > 0 && (
        <Notice
          isBanner
          tone="red"
          message={t('outbox.failedBanner', { count: failedCount })}
          actions={actions}
        />
      )}
    </>
  );
}
