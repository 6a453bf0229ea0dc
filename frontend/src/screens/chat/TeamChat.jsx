import { queryTicketNotes } from '@rovedesk/backend/domain/queries/notes.js';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Column, EmptyState, Notice, ResultState } from '../../components';
import { GUTTER } from '../../config/theme';
import { useSession } from '../../context/session';
import { usePermission } from '../../hooks/useMember';
import { useThreadQuery } from '../search/useThreadQuery';
import { NoteComposer } from './NoteComposer';
import { NoteList } from './NoteList';
import { NoteSheet } from './NoteSheet';
import { getWrittenNote } from './noteRequests';
import { useMarkNotesSeen } from './useMarkNotesSeen';

/** The `{ id, text }` being edited, as state. It starts as the note that the Outbox screen opened, if any. */
function useEditedNote() {
  const { outbox } = useSession();
  const { outboxItemId } = useLocalSearchParams();
  return useState(() => getWrittenNote(outbox.getItem(outboxItemId)));
}

/** A ticket's Team segment: banner, notes and note field. `highlight` is the search highlight or `null`. */
export function TeamChat({ ticket, highlight = null }) {
  const { t } = useTranslation();
  const canWrite = usePermission('desk.work');
  const {
    records: notes,
    status,
    retry,
    loadMore,
  } = useThreadQuery(queryTicketNotes({ ticketId: ticket.id }), { isSearched: Boolean(highlight) });
  const listRef = useRef(null);
  const [openNoteId, setOpenNoteId] = useState(null);
  const [editedNote, setEditedNote] = useEditedNote();
  const openNote = notes.find(({ id }) => id === openNoteId);

  useMarkNotesSeen(ticket.id, notes);

  return (
    <Column grow>
      <Notice isBanner tone="amber" icon="lock-closed" message={t('chat.banner')} />
      {notes.length > 0 ? (
        <NoteList
          listRef={listRef}
          notes={notes}
          highlight={highlight}
          onLoadOlder={loadMore}
          onOpenNote={setOpenNoteId}
          onEditNote={setEditedNote}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.placeholder}>
          {status === 'ready' || ticket.pending ? (
            <EmptyState
              icon="chatbubbles-outline"
              tone="amber"
              title={t('chat.emptyTitle')}
              message={t(canWrite ? 'chat.emptyMessage' : 'chat.emptyReadOnly')}
            />
          ) : (
            <ResultState status={status} retry={retry} />
          )}
        </ScrollView>
      )}
      {canWrite && (
        <NoteComposer
          ticketId={ticket.id}
          editedNote={editedNote}
          onEditEnd={() => setEditedNote(null)}
          onNoteAdded={() => listRef.current?.scrollToEnd()}
        />
      )}
      {openNote && <NoteSheet note={openNote} onEdit={setEditedNote} onClose={() => setOpenNoteId(null)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ placeholder: { padding: GUTTER } });
