import { checklistCommands } from '@rovedesk/backend/domain/commands/checklists.js';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useCommands } from '../../hooks/useCommands';
import { createId } from '../../services/ids';

/** Returns a function that starts a run of `template` for `{ clientId }` or `{ ticketId }`, and opens it. */
export function useStartChecklist() {
  const { submit } = useCommands();
  return async function startChecklist({ id: processId, title, steps }, target) {
    const input = { id: createId(), processId, title, steps, ...target };
    const { ok } = await submit(checklistCommands.start, input, {
      summary: t('operations.checklists.startSummary', { title }),
    });
    if (ok) router.push(`/checklists/${input.id}`);
  };
}
