import { noteCommands } from '@rovedesk/backend/domain/commands/notes.js';
import { findMentionedIds } from '@rovedesk/backend/domain/mentions.js';
import { buildPreview } from '@rovedesk/backend/domain/messages.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components';
import { READABLE_WIDTH } from '../../config/theme';
import { defineStyles } from '../../context/theme';
import { useCommands } from '../../hooks/useCommands';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useTeam } from '../../hooks/useTeam';
import { createId } from '../../services/ids';
import { NoteInput } from './NoteInput';
import { usePresence } from './usePresence';

/** Writes a new note, or edits `editedNote`. Each has its own saved draft, apart from the reply draft. */
export function NoteComposer({ ticketId, editedNote, onEditEnd, onNoteAdded }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { submit } = useCommands();
  const { activeMembers } = useTeam();
  const { reportTyping, clearTyping } = usePresence(ticketId);
  const [text, setText] = useDeviceValue(`noteDraft/${editedNote?.id ?? ticketId}`, editedNote?.text ?? '');

  function handleChangeText(nextText) {
    setText(nextText);
    reportTyping('team');
  }

  function handleCancelEdit() {
    setText(undefined);
    onEditEnd();
  }

  async function submitNote(command, identity, onQueued) {
    const input = { ...identity, ticketId, text, mentions: findMentionedIds(text, activeMembers) };
    const submission = submit(command, input, {
      summary: t('chat.noteSummary', { text: buildPreview(text) }),
    });
    // Cleared before the save completes, so that a second tap has nothing to send.
    setText(undefined);
    clearTyping();
    if ((await submission).ok) onQueued();
    else setText(text);
  }

  function handleSubmit() {
    if (!editedNote) submitNote(noteCommands.add, { id: createId() }, onNoteAdded);
    else if (text.trim() === editedNote.text) handleCancelEdit();
    else submitNote(noteCommands.edit, { noteId: editedNote.id }, onEditEnd);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        {editedNote && (
          <Notice
            isBanner
            tone="primary"
            icon="create"
            message={t('chat.editing')}
            actions={[{ label: t('common.cancel'), onPress: handleCancelEdit }]}
          />
        )}
        <NoteInput
          key={editedNote?.id}
          text={text}
          isEditing={Boolean(editedNote)}
          onChangeText={handleChangeText}
          onSubmit={handleSubmit}
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  // Above a keyboard on a small phone, the mention list shrinks so that the field stays in view.
  bar: { flexShrink: 1, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  content: { flexShrink: 1, width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
}));
