import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { useServices } from '../../context/services';
import { useToaster } from '../../context/ToastProvider';
import { useIsAppActive } from '../../hooks/useIsAppActive';

/** Replaces a vault screen on a device with no passcode. It checks again on return from the system settings. */
export function DeviceLockGate({ children }) {
  const { t } = useTranslation();
  const { deviceAuthentication } = useServices();
  const toaster = useToaster();
  const isAppActive = useIsAppActive();
  const [hasDeviceLock, setHasDeviceLock] = useState(true);

  useEffect(() => {
    if (isAppActive) deviceAuthentication.hasDeviceLock().then(setHasDeviceLock, toaster.showError);
  }, [deviceAuthentication, isAppActive, toaster]);

  if (hasDeviceLock) return children;
  return (
    <Screen title={t('sections.vault')}>
      <EmptyState
        icon="lock-closed-outline"
        tone="amber"
        title={t('vault.noLockTitle')}
        message={t('vault.noLockMessage')}
      />
    </Screen>
  );
}
