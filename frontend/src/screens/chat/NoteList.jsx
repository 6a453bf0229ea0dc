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

const getRowKey = (row) => row.id;
const getRowType = (row) => (row.note ? 'note' : 'day');

/** Returns the rows oldest first, with a heading before each day. */
function buildRows(notesNewestFirst) {
  return [...notesNewestFirst].reverse().flatMap((note, index, notes) => {
    const date = toDeviceDate(note.createdAt);
    const isNewDay = index === 0 || date !== toDeviceDate(notes[index - 1].createdAt);
    const noteRow = { id: note.id, note, isLast: index === notes.length - 1 };
    return isNewDay ? [{ id: date, instant: note.createdAt }, noteRow] : [noteRow];
  });
}

export function NoteList({ listRef, notes, highlight, onLoadOlder, onOpenNote, onEditNote }) {
  const { t } = useTranslation();
  const [isLoaded, setIsLoaded] = useState(false);
  const heightRef = useRef(0);
  const rows = useMemo(() => buildRows(notes), [notes]);
  const matchIndex = rows.findIndex(({ id }) => id === highlight?.active?.sourceId);

  useEffect(() => {
    if (isLoaded && matchIndex >= 0) listRef.current.scrollToIndex({ index: matchIndex, viewPosition: 0.3 });
  }, [listRef, isLoaded, matchIndex]);

  // When the keyboard or the mention list takes space, the notes at the bottom stay in view.
  function handleLayout({ nativeEvent: { layout } }) {
    const lostHeight = heightRef.current - layout.height;
    heightRef.current = layout.height;
    if (lostHeight > 0)
      listRef.current.scrollToOffset({
        offset: listRef.current.getAbsoluteLastScrollOffset() + lostHeight,
        animated: false,
      });
  }

  function renderRow({ item: { note, isLast, instant } }) {
    return (
      <View style={styles.cell}>
        {note ? (
          <NoteBubble
            note={note}
            isLast={isLast}
            highlight={highlight}
            onOpen={onOpenNote}
            onEdit={onEditNote}
          />
        ) : (
          <Text variant="overline" color="textMuted" style={styles.day}>
            {isToday(instant) ? t('common.today') : formatDate(instant, 'day')}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Column grow onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        maintainVisibleContentPosition={BOTTOM_ANCHORING}
        onLoad={() => setIsLoaded(true)}
        onStartReached={onLoadOlder}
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
  day: { paddingTop: 12, textAlign: 'center' },
});
