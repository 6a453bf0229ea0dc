import { t } from 'i18next';

/** Returns the Undo action of a toast. */
export function buildUndoAction(onPress) {
  return { label: t('common.undo'), onPress };
}

/** Returns the options of `dialogs.confirm` for an irreversible deletion. */
export function buildDeletePrompt({ title, message }) {
  return { title, message, confirmLabel: t('common.delete'), isDestructive: true };
}
