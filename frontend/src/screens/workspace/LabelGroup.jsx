import { BRAND_TONES } from '@rovedesk/backend/domain/brand.js';
import { workspaceCommands } from '@rovedesk/backend/domain/commands/workspace.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormSheet, ListRow, RowGroup, SelectField, TextField } from '../../components';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { useCommands } from '../../hooks/useCommands';
import { useWorkspace } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createId } from '../../services/ids';
import { buildUndoAction } from '../../utils/prompts';

const ICONS_BY_LIST = { boards: 'albums', tags: 'pricetag' };

function LabelSheet({ list, label, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const toaster = useToaster();
  const { call } = useCommands();
  const form = useSchemaForm(workspaceCommands.saveLabel.schema, { list, tone: 'blue', ...label });
  const isNew = label.name === '';
  const toneOptions = Object.keys(BRAND_TONES).map((tone) => ({
    value: tone,
    tone,
    icon: 'pricetag',
    label: t(`workspace.tones.${tone}`),
  }));

  async function removeLabel() {
    onClose();
    const { ok } = await call(workspaceCommands.removeLabel, { list, id: label.id });
    const undo = buildUndoAction(() => call(workspaceCommands.saveLabel, { list, ...label }));
    if (ok) toaster.show({ message: t('workspace.labelRemoved', { name: label.name }), actions: [undo] });
  }

  return (
    <FormSheet
      title={t(isNew ? `workspace.${list}.add` : `workspace.${list}.edit`)}
      form={form}
      onSubmit={(values) => session.call(workspaceCommands.saveLabel, values)}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('workspace.labelName')} autoFocus={isNew} />
      {list === 'tags' && (
        <SelectField form={form} name="tone" label={t('workspace.colour')} options={toneOptions} />
      )}
      {!isNew && (
        <Button variant="danger" icon="trash-outline" label={t('common.remove')} onPress={removeLabel} />
      )}
    </FormSheet>
  );
}

/** Lists and edits the workspace's `boards` or `tags`. */
export function LabelGroup({ list }) {
  const { t } = useTranslation();
  const labels = useWorkspace()[list];
  const [editedLabel, setEditedLabel] = useState(null);

  return (
    <>
      <RowGroup title={t(`workspace.${list}.title`)} footer={t(`workspace.${list}.footer`)}>
        {labels.map((label) => (
          <ListRow
            key={label.id}
            icon={ICONS_BY_LIST[list]}
            tone={label.tone ?? 'blue'}
            label={label.name}
            onPress={() => setEditedLabel(label)}
          />
        ))}
        <ListRow
          icon="add"
          tone="accent"
          label={t(`workspace.${list}.add`)}
          trailing={null}
          onPress={() => setEditedLabel({ id: createId(), name: '' })}
        />
      </RowGroup>
      {editedLabel && <LabelSheet list={list} label={editedLabel} onClose={() => setEditedLabel(null)} />}
    </>
  );
}
