import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, LIST_GAP, READABLE_LAYOUT } from '../config/theme';
import { KEYBOARD_SCROLLING } from './Screen';
import { Spinner } from './Spinner';
import { EmptyState, ResultState } from './States';

const getRowKey = (row) => row.id;
const getRowType = (row) => row.rowType;

// By default FlashList holds its position, which would hide a row that arrives at the top.
const SCROLL_ANCHORING = { disabled: true };

/**
 * A paged list for the `result` of useQuery, with its loading, empty, offline and error states.
 * `rows` replaces `result.records` when they are filtered or grouped; each needs an `id` and may have a
 * `rowType`. `empty` is the props of an EmptyState.
 */
export function RecordList({ result, rows = result.records, renderRow, empty, header, ...props }) {
  const { t } = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    result.refresh().finally(() => setIsRefreshing(false));
  }

  const placeholder = result.status === 'ready' ? <EmptyState {...empty} /> : <ResultState {...result} />;
  return (
    <FlashList
      {...KEYBOARD_SCROLLING}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={({ item }) => <View style={styles.cell}>{renderRow(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ListEmptyComponent={<View style={styles.cell}>{placeholder}</View>}
      ListFooterComponent={result.hasMore ? <Spinner aria-label={t('common.loadingMore')} /> : null}
      onEndReached={result.loadMore}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={result.refresh && handleRefresh}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 12, paddingBottom: 24 },
  cell: {
    ...READABLE_LAYOUT,
    paddingHorizontal: GUTTER,
    paddingBottom: LIST_GAP,
  },
});
