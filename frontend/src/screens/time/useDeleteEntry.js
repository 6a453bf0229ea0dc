import { timeEntryCommands } from '@rovedesk/backend/domain/commands/time.js';
import { t } from 'i18next';
import { useState } from 'react';
import { useDialogs } from '../../context/DialogProvider';
import { useCommands } from '../../hooks/useCommands';
import { formatDuration } from '../../utils/format';
import { buildDeletePrompt } from '../../utils/prompts';
import { formatTicketTitle } from './timeFormat';

/** `deleteEntry()` asks for confirmation, queues the deletion of `entry` and then calls `onDeleted`. */
export function useDeleteEntry(entry, onDeleted) {
  const dialogs = useDialogs();
  const commands = useCommands();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteEntry() {
    const isConfirmed = await dialogs.confirm(
      buildDeletePrompt({
        title: t('time.entry.deleteTitle'),
        message: t('time.entry.deleteMessage', { duration: formatDuration(entry.minutes) }),
      }),
    );
    if (!isConfirmed) return;
    setIsDeleting(true);
    const summary = t('time.summaries.remove', { title: formatTicketTitle(entry) });
    const { ok } = await commands.submit(timeEntryCommands.remove, { id: entry.id }, { summary });
    if (ok) onDeleted();
    else setIsDeleting(false);
  }

  return { isDeleting, deleteEntry };
}
