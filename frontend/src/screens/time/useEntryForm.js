import { timeEntryCommands } from '@rovedesk/backend/domain/commands/time.js';
import { t } from 'i18next';
import { useState } from 'react';
import { useSession } from '../../context/session';
import { useWorkspace } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createId } from '../../services/ids';
import { createEntryFormSchema, getChangedFields, getEntryFormValues } from './entryForm';
import { formatTicketTitle } from './timeFormat';

/** A form that edits `entry`, or adds one when that is `null`. It starts from the fields of `draft`. */
export function useEntryForm(entry, draft = entry) {
  const session = useSession();
  const { timeZone } = useWorkspace();
  // Changes are measured against the entry as the form first showed it, not against a later version.
  const [original] = useState(entry);
  const form = useSchemaForm(createEntryFormSchema(timeZone, original), getEntryFormValues(draft, timeZone));

  function addEntry(fields, replacedItemId) {
    const options = { summary: t('time.summaries.add'), editPath: '/time-entries/new', replacedItemId };
    return session.submit(timeEntryCommands.add, { id: createId(), ...fields }, options);
  }

  async function updateEntry(fields, replacedItemId) {
    const changes = getChangedFields(original, fields);
    if (Object.keys(changes).length === 0) {
      if (replacedItemId) await session.outbox.withdraw(replacedItemId);
      return;
    }
    const summary = t('time.summaries.update', { title: formatTicketTitle(original) });
    const options = { summary, editPath: `/time-entries/${original.id}`, replacedItemId };
    await session.submit(timeEntryCommands.update, { id: original.id, changes }, options);
  }

  return { form, saveEntry: original ? updateEntry : addEntry };
}
