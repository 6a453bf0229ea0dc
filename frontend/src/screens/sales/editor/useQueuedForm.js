import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/session';
import { useToaster } from '../../../context/ToastProvider';
import { useEditedOutboxItem } from '../../../hooks/useEditedOutboxItem';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const BACKUP_DELAY_MS = 500;

// Text inputs hold strings, while a stored quantity or tax rate is a number.
function toFormValues(schema, source) {
  const values = Object.fromEntries(Object.keys(schema.shape).map((name) => [name, source[name]]));
  return JSON.parse(JSON.stringify(values), (key, value) =>
    typeof value === 'number' ? String(value) : value,
  );
}

/** Keeps a copy of the form on the device while it is open, and restores it after the app was terminated. */
function useFormBackup(form, storageKey) {
  const { t } = useTranslation();
  const { deviceValues } = useSession();
  const toaster = useToaster();

  useEffect(() => {
    const saveBackup = (values) => deviceValues.setValue(storageKey, values).catch(toaster.showError);
    const backup = deviceValues.store.getState()[storageKey];
    if (backup) {
      form.reset(backup, { keepDefaultValues: true });
      toaster.show({ message: t('sales.editor.restored'), tone: 'blue' });
    }

    let timeoutId;
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(() => saveBackup(form.getValues()), BACKUP_DELAY_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
      saveBackup(undefined);
    };
  }, [form, storageKey, deviceValues, toaster, t]);
}

/**
 * The form of a queued `command`, on the screen at `editPath`. It starts from the outbox item that is being
 * edited, if any. `queueValues(values, summary)` submits it; `target` overrides `command` and `editPath`.
 */
export function useQueuedForm({ command, editPath, initialValues }) {
  const session = useSession();
  const { item, withdrawItem } = useEditedOutboxItem();
  const form = useSchemaForm(command.schema, toFormValues(command.schema, item?.input ?? initialValues));
  useFormBackup(form, `salesForm:${editPath}`);

  async function queueValues(values, summary, target = { command, editPath }) {
    await withdrawItem();
    await session.submit(target.command, values, {
      summary,
      editPath: target.editPath,
      sequence: item?.sequence,
    });
  }

  return { form, queueValues };
}
