import { MAX_STEP_COUNT } from '@rovedesk/backend/domain/checklists.js';
import { processCommands } from '@rovedesk/backend/domain/commands/checklists.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Button,
  FormScreen,
  IconButton,
  RoleGate,
  StateScreen,
  TextField,
} from '../../components';
import { useSession } from '../../context/session';
import { useEditedOutboxItem } from '../../hooks/useEditedOutboxItem';
import { useRecord } from '../../hooks/useRecord';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createId } from '../../services/ids';

const EMPTY_STEP = { text: '' };

function StepFields({ form }) {
  const { t } = useTranslation();
  const { fields, insert, move, remove } = useFieldArray({ control: form.control, name: 'steps' });
  const [menuIndex, setMenuIndex] = useState(null);
  const canAddStep = fields.length < MAX_STEP_COUNT;
  const getStepLabel = (index) => t('operations.processes.step', { number: index + 1 });

  function listStepActions(index) {
    return [
      index > 0 && {
        icon: 'arrow-up',
        label: t('operations.processes.moveUp'),
        onPress: () => move(index, index - 1),
      },
      index < fields.length - 1 && {
        icon: 'arrow-down',
        label: t('operations.processes.moveDown'),
        onPress: () => move(index, index + 1),
      },
      canAddStep && {
        icon: 'add',
        label: t('operations.processes.insertStep'),
        onPress: () => insert(index + 1, EMPTY_STEP),
      },
      fields.length > 1 && {
        icon: 'trash',
        tone: 'red',
        label: t('common.remove'),
        onPress: () => remove(index),
      },
    ];
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <TextField
          key={id}
          form={form}
          name={`steps.${index}.text`}
          label={getStepLabel(index)}
          trailing={
            <IconButton
              variant="plain"
              icon="ellipsis-vertical"
              label={t('operations.processes.stepMenu', { number: index + 1 })}
              onPress={() => setMenuIndex(index)}
            />
          }
        />
      ))}
      {canAddStep && (
        <Button
          variant="secondary"
          icon="add"
          label={t('operations.processes.addStep')}
          onPress={() => insert(fields.length, EMPTY_STEP)}
        />
      )}
      {menuIndex !== null && (
        <ActionSheet
          title={getStepLabel(menuIndex)}
          actions={listStepActions(menuIndex)}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </>
  );
}

function ProcessForm({ title, template, editPath, onSaved }) {
  const { t } = useTranslation();
  const session = useSession();
  const item = useEditedOutboxItem();
  const form = useSchemaForm(processCommands.save.schema, item?.input ?? template);

  async function saveProcess(values) {
    const summary = t('operations.processes.saveSummary', { title: values.title });
    await session.submit(processCommands.save, values, { summary, editPath, replacedItemId: item?.id });
    return values.id;
  }

  return (
    <RoleGate permission="desk.work" title={title}>
      <FormScreen title={title} form={form} onSubmit={saveProcess} onSaved={onSaved}>
        <TextField form={form} name="title" label={t('operations.processes.name')} />
        <TextField multiline form={form} name="description" label={t('operations.processes.description')} />
        <StepFields form={form} />
      </FormScreen>
    </RoleGate>
  );
}

export function NewProcessScreen() {
  const { t } = useTranslation();
  const [id] = useState(createId);
  return (
    <ProcessForm
      title={t('operations.processes.new')}
      template={{ id, title: '', description: '', steps: [EMPTY_STEP] }}
      editPath="/process/new"
      onSaved={(processId) => router.replace(`/process/${processId}`)}
    />
  );
}

export function EditProcessScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const result = useRecord(`processes/${id}`);
  const title = t('operations.processes.edit');
  if (!result.record) return <StateScreen title={title} result={result} />;
  return <ProcessForm title={title} template={result.record} editPath={`/process/${id}/edit`} />;
}
