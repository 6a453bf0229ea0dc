import { savedReplyCommands } from '@rovedesk/backend/domain/commands/savedReplies.js';
import { PLACEHOLDER_NAMES } from '@rovedesk/backend/domain/savedReplies.js';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import {
  FieldFrame,
  FormScreen,
  IconButton,
  InsertableTextField,
  Pill,
  Row,
  StateScreen,
  SwitchField,
  TextField,
} from '../../components';
import { useToaster } from '../../context/ToastProvider';
import { useEditedOutboxItem } from '../../hooks/useEditedOutboxItem';
import { useRecord } from '../../hooks/useRecord';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createId } from '../../services/ids';
import { navigateBack } from '../../utils/navigation';
import { buildUndoAction } from '../../utils/prompts';
import { useSavedReplyWrites } from './useSavedReplyWrites';

const formSchema = savedReplyCommands.save.schema.omit({ id: true }).extend({ isShared: z.boolean() });
const BLANK_REPLY = { title: '', body: '', isShared: false };

/** `reply` is `null` for a new one. `editedItem` is the result of useEditedOutboxItem. */
function SavedReplyForm({ reply, editedItem }) {
  const { t } = useTranslation();
  const toaster = useToaster();
  const { saveReply, deleteReply } = useSavedReplyWrites();
  const form = useSchemaForm(formSchema, reply ?? BLANK_REPLY);
  const bodyFieldRef = useRef(null);
  const [isDeleted, setIsDeleted] = useState(false);

  // Navigation waits for the render in which the form no longer guards unsaved edits.
  useEffect(() => {
    if (isDeleted) navigateBack();
  }, [isDeleted]);

  // A document never changes owner, so sharing or unsharing replaces it with a new one.
  async function handleSubmit(values) {
    const keepsDocument = reply?.isShared === values.isShared;
    await saveReply(
      { ...values, id: keepsDocument ? reply.id : createId() },
      { replacedItemId: editedItem?.id },
    );
    if (reply && !keepsDocument) await deleteReply(reply);
  }

  async function handleDelete() {
    await deleteReply(reply);
    setIsDeleted(true);
    toaster.show({
      message: t('composer.savedReplies.deleted'),
      actions: [buildUndoAction(() => saveReply(reply).catch(toaster.showError))],
    });
  }

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      label={t('composer.savedReplies.delete')}
      onPress={() => handleDelete().catch(toaster.showError)}
    />
  );
  return (
    <FormScreen
      form={form}
      isAutosaved={isDeleted}
      title={t(reply ? 'composer.savedReplies.edit' : 'composer.savedReplies.new')}
      actions={reply && deleteButton}
      onSubmit={handleSubmit}
    >
      <TextField form={form} name="title" label={t('composer.savedReplies.title')} autoFocus={!reply} />
      <InsertableTextField
        ref={bodyFieldRef}
        form={form}
        name="body"
        label={t('composer.savedReplies.body')}
        inputStyle={styles.body}
      />
      <FieldFrame
        label={t('composer.savedReplies.placeholders')}
        hint={t('composer.savedReplies.placeholderHint')}
      >
        <Row wrap gap={6}>
          {PLACEHOLDER_NAMES.map((name) => (
            <Pill
              key={name}
              icon="add"
              label={t(`composer.savedReplies.placeholderNames.${name}`)}
              onPress={() => bodyFieldRef.current.insertText(`{${name}}`)}
            />
          ))}
        </Row>
      </FieldFrame>
      <SwitchField
        form={form}
        name="isShared"
        icon="people"
        tone="blue"
        label={t('composer.savedReplies.share')}
        hint={t('composer.savedReplies.shareHint')}
      />
    </FormScreen>
  );
}

export function SavedReplyEditorScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const editedItem = useEditedOutboxItem();
  const result = useRecord(id ? `savedReplies/${id}` : null);
  // The first version loaded is kept, because deleting or sharing removes the record before the screen closes.
  const [storedReply, setStoredReply] = useState(editedItem?.input ?? null);
  if (!storedReply && result.record) setStoredReply(result.record);

  if (id && !storedReply) {
    // The rules deny a colleague's personal reply to every role, so that is not a role refusal.
    const status = result.status === 'forbidden' ? 'missing' : result.status;
    return <StateScreen title={t('composer.savedReplies.edit')} result={{ ...result, status }} />;
  }
  const reply = storedReply && {
    id,
    title: storedReply.title,
    body: storedReply.body,
    isShared: !storedReply.ownerId,
  };
  return <SavedReplyForm reply={reply} editedItem={editedItem} />;
}

const styles = StyleSheet.create({
  body: { minHeight: 180, lineHeight: 21 },
});
