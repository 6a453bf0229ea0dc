import { FlashList } from '@shopify/flash-list';
import { isToday } from 'date-fns/isToday';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Text } from '../../components';
import { GUTTER, READABLE_LAYOUT } from '../../config/theme';
import { formatDate, toDeviceDate } from '../../utils/format';
import { NoteBubble } from './NoteBubble';

const BOTTOM_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
// Following the newest note would scroll away from a search match.
const MATCH_ANCHORING = { startRenderingFromBottom: true };

const getRowKey = (row) => row.note.id;

/** Returns the rows oldest first. A day heading is no row of its own, or paging would anchor to it. */
function buildRows(notesNewestFirst) {
  return [...notesNewestFirst].reverse().map((note, index, notes) => ({
    note,
    startsDay: index === 0 || toDeviceDate(note.createdAt) !== toDeviceDate(notes[index - 1].createdAt),
    isLast: index === notes.length - 1,
  }));
}

export function NoteList({ listRef, notes, highlight, onLoadOlder, onOpenNote, onEditNote }) {
  const { t } = useTranslation();
  const [isLoaded, setIsLoaded] = useState(false);
  const heightRef = useRef(0);
  const rows = useMemo(() => buildRows(notes), [notes]);
  const matchIndex = rows.findIndex(({ note }) => note.id === highlight?.active?.sourceId);

  useEffect(() => {
    if (isLoaded && matchIndex >= 0) listRef.current.scrollToIndex({ index: matchIndex, viewPosition: 0.3 });
  }, [listRef, isLoaded, matchIndex]);

  // When the keyboard or the mention list takes space, the notes at the bottom stay in view.
  function handleLayout({ nativeEvent: { layout } }) {
    const lostHeight = heightRef.current - layout.height;
    heightRef.current = layout.height;
    if (lostHeight > 0 && matchIndex < 0)
      listRef.current.scrollToOffset({
        offset: listRef.current.getAbsoluteLastScrollOffset() + lostHeight,
        animated: false,
      });
  }

  function renderRow({ item: { note, startsDay, isLast } }) {
    return (
      <View style={styles.cell}>
        {startsDay && (
          <Text variant="overline" color="textMuted" style={styles.day}>
            {isToday(note.createdAt) ? t('common.today') : formatDate(note.createdAt, 'day')}
          </Text>
        )}
        <NoteBubble
          note={note}
          isLast={isLast}
          highlight={highlight}
          onOpen={onOpenNote}
          onEdit={onEditNote}
        />
      </View>
    );
  }

  return (
    <Column grow onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        initialScrollIndex={matchIndex < 0 ? undefined : matchIndex}
        renderItem={renderRow}
        maintainVisibleContentPosition={matchIndex < 0 ? BOTTOM_ANCHORING : MATCH_ANCHORING}
        onLoad={() => setIsLoaded(true)}
        onStartReached={onLoadOlder}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    ...READABLE_LAYOUT,
    paddingHorizontal: GUTTER,
    paddingBottom: 12,
  },
  day: { paddingVertical: 12, textAlign: 'center' },
});
