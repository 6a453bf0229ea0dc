import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, EmptyState, Pill, ResultState } from '../../components';
import { GUTTER, LIST_GAP, READABLE_LAYOUT } from '../../config/theme';
import { MailHtmlProvider } from './html/MailHtmlProvider';
import { ThreadRow } from './ThreadRow';
import { useThreadRows } from './useThreadRows';
import { useThreadScroll } from './useThreadScroll';

const SPACED_ROW_TYPES = ['event', 'collapsed', 'header'];

const getRowKey = (row) => row.id;
const getRowType = (row) => row.rowType;

/** A ticket's mail and events, oldest first, under `header`. `highlight` is from useTicketMatches. */
export function Thread({ ticket, header, highlight }) {
  const { t } = useTranslation();
  const thread = useThreadRows(ticket.id, highlight);
  const { listProps, hasUnseenMessage, showNewestMessage } = useThreadScroll(thread, highlight?.active);

  function renderRow({ item: row }) {
    return (
      <View style={[styles.cell, SPACED_ROW_TYPES.includes(row.rowType) && styles.spaced]}>
        <ThreadRow {...row} highlight={highlight} setFold={thread.setFold} />
      </View>
    );
  }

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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cell: { ...READABLE_LAYOUT, paddingHorizontal: GUTTER },
  content: { paddingTop: 8, paddingBottom: GUTTER },
  spaced: { paddingTop: LIST_GAP },
  floating: { position: 'absolute', bottom: 8, alignSelf: 'center' },
});
