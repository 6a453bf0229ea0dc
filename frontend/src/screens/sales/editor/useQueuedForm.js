import { useLocalSearchParams } from 'expo-router';
import { useSession } from '../../../context/session';
import { useEditedOutboxItem } from '../../../hooks/useEditedOutboxItem';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useFormBackup } from './useFormBackup';

// Text inputs hold strings, while a stored quantity or tax rate is a number.
function toFormValues(schema, source) {
  const values = Object.fromEntries(Object.keys(schema.shape).map((name) => [name, source[name]]));
  return JSON.parse(JSON.stringify(values), (key, value) =>
    typeof value === 'number' ? String(value) : value,
  );
}

/**
 * The form of a queued `command`, on the screen at `editPath`. It starts from the outbox item that is being
 * edited, if any. `queueValues(values, summary)` submits it; `target` overrides `command` and `editPath`.
 */
export function useQueuedForm({ command, editPath, initialValues }) {
  const session = useSession();
  const { copyOf } = useLocalSearchParams();
  const item = useEditedOutboxItem();
  const form = useSchemaForm(command.schema, toFormValues(command.schema, item?.input ?? initialValues));
  useFormBackup(form, `salesForm:${item?.id ?? copyOf ?? editPath}`);

  async function queueValues(values, summary, target = { command, editPath }) {
    await session.submit(target.command, values, {
      summary,
      editPath: target.editPath,
      replacedItemId: item?.id,
    });
  }

  return { form, queueValues };
}
