import { findMentionedIds } from '@rovedesk/backend/domain/mentions.js';
import { buildPreview } from '@rovedesk/backend/domain/messages.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components';
import { READABLE_LAYOUT } from '../../config/theme';
import { useSession } from '../../context/session';
import { defineStyles } from '../../context/theme';
import { useCommands } from '../../hooks/useCommands';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useTeam } from '../../hooks/useTeam';
import { createId } from '../../services/ids';
import { NoteInput } from './NoteInput';
import { buildNoteAddRequest, buildNoteEditRequest } from './noteRequests';
import { usePresence } from './usePresence';

/** Writes a new note, or edits `editedNote`. Each has its own saved draft, apart from the reply draft. */
export function NoteComposer({ ticketId, editedNote, onEditEnd, onNoteAdded }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outbox } = useSession();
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

  function submitNote({ command, identity, replacedItemId }) {
    clearTyping();
    const input = { ...identity, ticketId, text, mentions: findMentionedIds(text, activeMembers) };
    return submit(command, input, {
      summary: t('chat.noteSummary', { text: buildPreview(text) }),
      editPath: `/tickets/${ticketId}?segment=team`,
      replacedItemId,
    });
  }

  async function addNote() {
    const submission = submitNote(buildNoteAddRequest(createId()));
    // Cleared before the save completes, so that a second tap has nothing to send.
    setText(undefined);
    if ((await submission).ok) onNoteAdded();
    else setText(text);
  }

  // After a failed save the draft remains, and the next edit of this note starts from it.
  async function saveEdit() {
    const request = buildNoteEditRequest(editedNote.id, outbox.store.getState().items);
    const isUnchanged = !request.replacedItemId && text.trim() === editedNote.text;
    onEditEnd();
    if (isUnchanged || (await submitNote(request)).ok) setText(undefined);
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
          onSubmit={editedNote ? saveEdit : addNote}
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  // Above a keyboard on a small phone, the mention list shrinks so that the field stays in view.
  bar: { flexShrink: 1, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  content: { flexShrink: 1, ...READABLE_LAYOUT },
}));
