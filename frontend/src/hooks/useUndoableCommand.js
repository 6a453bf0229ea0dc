import { useTranslation } from 'react-i18next';
import { useToaster } from '../context/ToastProvider';
import { buildUndoAction } from '../utils/prompts';
import { useCommands } from './useCommands';

/** Returns a function that queues `command` with `input`, then offers an Undo that queues `undoInput`. */
export function useUndoableCommand(command) {
  const { t } = useTranslation();
  const { submit } = useCommands();
  const toaster = useToaster();

  return async function submitWithUndo({ input, undoInput, message }) {
    const { ok } = await submit(command, input, { summary: message });
    const undo = () => submit(command, undoInput, { summary: t('common.undoSummary', { message }) });
    if (ok) toaster.show({ message, actions: [buildUndoAction(undo)] });
  };
}
