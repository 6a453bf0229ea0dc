import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, EmptyState, Pill, ResultState } from '../../components';
import { GUTTER, LIST_GAP, READABLE_LAYOUT } from '../../config/theme';
import { MailHtmlProvider } from './html/MailHtmlProvider';
import { ThreadRow } from './ThreadRow';
import { useThreadRows } from './useThreadRows';
import { useThreadScroll } from './useThreadScroll';

const getRowKey = (row) => row.id;
const getRowType = (row) => row.rowType;

// Keeps its previous `children` while `isFrozen`.
const Freeze = memo(
  function Freeze({ children }) {
    return children;
  },
  (previousProps, { isFrozen }) => isFrozen,
);

function ThreadList({ thread, header, highlight }) {
  const { t } = useTranslation();
  const { listProps, hasUnseenMessage, showNewestMessage } = useThreadScroll(thread, highlight?.active);

  const renderRow = ({ item: row, index }) => (
    <ThreadRow
      {...row}
      isLast={index === thread.rows.length - 1}
      highlight={highlight}
      setFold={thread.setFold}
    />
  );

  const listHeader = (
    <Column gap={LIST_GAP} style={styles.cell}>
      {header}
      {thread.hasEarlier && (
        <Button
          variant="secondary"
          icon="chevron-expand"
          label={t('thread.showEarlier', { count: thread.earlierCount })}
          onPress={thread.showEarlier}
        />
      )}
    </Column>
  );
  const placeholder =
    thread.status === 'ready' ? (
      <EmptyState
        icon="mail-open-outline"
        title={t('thread.emptyTitle')}
        message={t('thread.emptyMessage')}
      />
    ) : (
      <ResultState status={thread.status} retry={thread.retry} />
    );

  return (
    <MailHtmlProvider>
      <View style={styles.fill}>
        <FlashList
          {...listProps}
          data={thread.rows}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={<View style={[styles.cell, styles.spaced]}>{placeholder}</View>}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
        {hasUnseenMessage && (
          <View style={styles.floating}>
            <Pill isSelected icon="arrow-down" label={t('thread.newMessage')} onPress={showNewestMessage} />
          </View>
        )}
      </View>
    </MailHtmlProvider>
  );
}

/** A ticket's mail and events, oldest first, under `header`. `highlight` is from useTicketMatches. */
export function Thread({ ticket, header, highlight }) {
  const thread = useThreadRows(ticket.id, highlight);
  // Under the composer the list cannot scroll to the new reply, and rendering it would delay the send.
  // The value is deferred so that the composer closes first.
  const isCovered = useDeferredValue(!useIsFocused());
  return (
    <Freeze isFrozen={isCovered}>
      <ThreadList thread={thread} header={header} highlight={highlight} />
    </Freeze>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cell: { ...READABLE_LAYOUT, paddingHorizontal: GUTTER },
  spaced: { paddingTop: LIST_GAP },
  content: { paddingTop: 8 },
  floating: { position: 'absolute', bottom: 8, alignSelf: 'center' },
});
