import { useFocusEffect } from '@react-navigation/native';
import { vaultCommands } from '@rovedesk/backend/domain/commands/vault.js';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDialogs } from '../../context/DialogProvider';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { protectScreen } from '../../services/vault/screenProtection';
import { copySecret } from '../../services/vault/secretClipboard';
import { useIsAppActive } from '../../hooks/useIsAppActive';

const REVEAL_DURATION_MS = 30_000;

/** `runGuarded(operation)` calls `operation(decrypt)` once the device's identity check has passed. */
function useGuardedAction(entry, field, action) {
  const { t } = useTranslation();
  const { deviceAuthentication } = useServices();
  const session = useSession();
  const dialogs = useDialogs();
  const toaster = useToaster();
  const [isBusy, setIsBusy] = useState(false);
  const decrypt = () => session.call(vaultCommands.decrypt, { id: entry.id, field, action });

  async function runGuarded(operation) {
    if (session.connection.isOffline()) {
      toaster.show({ tone: 'amber', message: t('vault.offline') });
      return;
    }
    setIsBusy(true);
    try {
      const outcome = await deviceAuthentication.authenticate(
        t(`vault.${action}.${field}`, { title: entry.title }),
      );
      if (outcome === 'passed') await operation(decrypt);
      else if (outcome === 'failed') toaster.show({ tone: 'amber', message: t(`vault.${action}.failed`) });
      else
        dialogs.confirm({
          title: t('vault.noLockTitle'),
          message: t('vault.noLockMessage'),
          cancelLabel: null,
        });
    } catch (error) {
      toaster.showError(error);
    } finally {
      setIsBusy(false);
    }
  }

  return { isBusy, runGuarded };
}

export function useCopySecret(entry, field) {
  const { t } = useTranslation();
  const toaster = useToaster();
  const { isBusy, runGuarded } = useGuardedAction(entry, field, 'copy');

  async function copyDecrypted(decrypt) {
    const { value } = await decrypt();
    // Neither system lets an app start the background clear once it has left the screen.
    if (AppState.currentState === 'background') {
      toaster.show({ tone: 'amber', message: t('vault.copy.interrupted') });
      return;
    }
    await copySecret(value);
    toaster.show({ message: t(`vault.copied.${field}`) });
  }

  return { isBusy, copy: () => runGuarded(copyDecrypted) };
}

/**
 * `revealed` is the decrypted result with `revealedAt` and `hideAt`, or `null`. It is discarded after 30
 * seconds, on leaving the screen and on leaving the app.
 */
export function useRevealSecret(entry, field) {
  const { isBusy, runGuarded } = useGuardedAction(entry, field, 'reveal');
  const isAppActive = useIsAppActive();
  const [revealed, setRevealed] = useState(null);
  const hideCount = useRef(0);
  const needsProtection = isBusy || Boolean(revealed);

  const hide = useCallback(() => {
    hideCount.current += 1;
    setRevealed(null);
  }, []);

  useLayoutEffect(() => (needsProtection ? protectScreen() : undefined), [needsProtection]);
  useFocusEffect(useCallback(() => hide, [hide]));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && hide());
    return () => subscription.remove();
  }, [hide]);

  useEffect(() => {
    if (!revealed) return undefined;
    const timeoutId = setTimeout(hide, revealed.hideAt - Date.now());
    return () => clearTimeout(timeoutId);
  }, [revealed, hide]);

  async function showDecrypted(decrypt) {
    const hideCountAtRequest = hideCount.current;
    const result = await decrypt();
    if (hideCount.current !== hideCountAtRequest) return;
    const revealedAt = Date.now();
    setRevealed({ ...result, revealedAt, hideAt: revealedAt + REVEAL_DURATION_MS });
  }

  // Face ID and the app switcher make the app inactive, which covers the secret without discarding it.
  return { isBusy, revealed: isAppActive ? revealed : null, reveal: () => runGuarded(showDecrypted), hide };
}
