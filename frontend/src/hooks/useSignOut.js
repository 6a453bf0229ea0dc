import { useTranslation } from 'react-i18next';
import { useDialogs } from '../context/DialogProvider';
import { signOutMember } from '../services/authState';
import { useUnsentItems } from './useOutbox';

/** Returns a function that asks, with a warning about unsent work, and then signs out. */
export function useSignOut() {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const count = useUnsentItems().length;

  return async function confirmSignOut() {
    const isConfirmed = await dialogs.confirm({
      title: t('account.signOutTitle', { count }),
      message: t('account.signOutMessage', { count }),
      confirmLabel: t('account.signOut'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await signOutMember();
  };
}
