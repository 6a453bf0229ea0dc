import { router } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/session';
import { createId } from '../services/ids';
import { navigateBack } from '../utils/navigation';
import { useEditedOutboxItem } from './useEditedOutboxItem';
import { useSchemaForm } from './useSchemaForm';

/**
 * Returns the FormScreen props for a client, contact or asset. Saving queues `commands.create` and opens
 * the new record when `record` is `null`, or else queues `commands.update` with the changed fields.
 * First, `assertUnique(values, records)` checks the values against the cached records of `collection`.
 */
export function useRecordForm({ record, schema, blankValues, commands, basePath, collection, assertUnique }) {
  const { t } = useTranslation();
  const session = useSession();
  const item = useEditedOutboxItem();
  const queuedValues = item?.input.changes ?? item?.input ?? {};
  const [initialValues] = useState(() => ({ id: createId(), ...blankValues, ...record, ...queuedValues }));
  const form = useSchemaForm(schema, initialValues);
  const { id } = initialValues;

  function pickChanges(values) {
    const isChanged = ([field, value]) => field in queuedValues || !isEqual(value, initialValues[field]);
    return Object.fromEntries(Object.entries(values).filter(isChanged));
  }

  async function saveRecord(values) {
    const { name } = values;
    const cachedRecords = Object.values(session.recordCache.store.getState()[collection] ?? {});
    assertUnique({ ...values, id }, cachedRecords);
    if (record) {
      const options = { summary: t('form.editSummary', { name }), editPath: `${basePath}/${id}/edit` };
      await session.submit(
        commands.update,
        { id, changes: pickChanges(values) },
        { ...options, replacedItemId: item?.id },
      );
    } else {
      const options = { summary: t('form.addSummary', { name }), editPath: `${basePath}/new` };
      await session.submit(commands.create, { ...values, id }, { ...options, replacedItemId: item?.id });
    }
  }

  return {
    form,
    onSubmit: saveRecord,
    onSaved: record || item ? navigateBack : () => router.replace(`${basePath}/${id}`),
  };
}
