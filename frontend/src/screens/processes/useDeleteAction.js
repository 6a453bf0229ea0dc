import { t } from 'i18next';
import { useDialogs } from '../../context/DialogProvider';
import { useCommands } from '../../hooks/useCommands';
import { buildDeletePrompt } from '../../utils/prompts';

/** Returns a function that asks, queues the delete `command`, and then calls `onDeleted`. */
export function useDeleteAction({ command, message, onDeleted }) {
  const dialogs = useDialogs();
  const { submit } = useCommands();

  return async function confirmDelete(title, input) {
    const summary = t('operations.deleteSummary', { title });
    const prompt = buildDeletePrompt({ title: t('operations.deleteTitle', { title }), message });
    if (!(await dialogs.confirm(prompt))) return;
    const { ok } = await submit(command, input, { summary });
    if (ok) onDeleted();
  };
}
