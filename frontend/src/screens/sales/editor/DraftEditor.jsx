import { DOCUMENT_TYPES, getDocumentPath } from '@rovedesk/backend/domain/salesDocuments.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, Notice } from '../../../components';
import { useRecord } from '../../../hooks/useRecord';
import { createId } from '../../../services/ids';
import { navigateBack } from '../../../utils/navigation';
import { ClientField } from '../../clients/ClientField';
import { RECORD_TYPES } from '../recordTypes';
import { SourceRecordLoader } from './SourceRecordLoader';
import { useQueuedForm } from './useQueuedForm';

function DraftForm({
  type,
  title,
  editedId,
  initialValues,
  clientDependentField,
  renderFields,
  renderAccessory,
  onQueued,
}) {
  const { t } = useTranslation();
  const { collection, commands } = RECORD_TYPES[type];
  const createTarget = { command: commands.create, editPath: `/${collection}/new` };
  const updateTarget = { command: commands.update, editPath: `/${collection}/${editedId}/edit` };
  const [newId] = useState(createId);
  const { form, queueValues } = useQueuedForm({
    ...(editedId ? updateTarget : createTarget),
    initialValues: { ...initialValues, id: editedId ?? newId },
  });
  const { record, status } = useRecord(editedId ? getDocumentPath(type, editedId) : null);
  const isLocked = Boolean(editedId) && (record ? record.status !== 'draft' : status === 'missing');
  const isClientFixed = record?.status === 'draft' && DOCUMENT_TYPES[type].isClientFixed(record);

  async function handleSubmit(values) {
    const id = isLocked ? newId : values.id;
    const summary = t(`sales.${type}.saveSummary`, { title: values.title });
    await queueValues({ ...values, id }, summary, isLocked ? createTarget : undefined);
    onQueued?.(values);
    return id;
  }

  function handleSaved(id) {
    if (id === editedId) navigateBack();
    else router.replace(`/${collection}/${id}`);
  }

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t(isLocked ? 'sales.editor.saveAsNew' : 'sales.editor.save')}
      submitProps={{ accessory: renderAccessory?.(form) }}
      footer={
        isLocked && <Notice tone="red" message={t(record ? 'sales.editor.sent' : 'sales.editor.deleted')} />
      }
      onSubmit={handleSubmit}
      onSaved={handleSaved}
    >
      <ClientField
        form={form}
        name="clientId"
        disabled={isClientFixed}
        onChange={() => form.setValue(clientDependentField, null)}
      />
      {renderFields(form)}
    </FormScreen>
  );
}

/**
 * Edits the draft that the route's `id` names, or starts one: a copy of `?copyOf=`, or `blankValues` for
 * `?clientId=`. A new draft, copied or not, also gets `freshValues`. Choosing a client clears the field
 * named `clientDependentField`. Saving renders the editor several times, so `renderFields` and
 * `renderAccessory` should return memoized components.
 */
export function DraftEditor({ type, blankValues, freshValues, ...formProps }) {
  const { t } = useTranslation();
  const { id, copyOf, clientId = null } = useLocalSearchParams();
  const sourceId = id ?? copyOf;
  const title = t(id ? `sales.${type}.edit` : `sales.${type}.new`);
  return (
    <SourceRecordLoader
      path={sourceId ? getDocumentPath(type, sourceId) : null}
      title={title}
      renderForm={(source) => (
        <DraftForm
          {...formProps}
          type={type}
          title={title}
          editedId={id}
          initialValues={id ? source : { clientId, title: '', ...blankValues, ...source, ...freshValues }}
        />
      )}
    />
  );
}
