import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, GroupHeading, Notice, RecordList } from '../../components';
import { ResultRow } from './ResultRow';

function buildResultRows(groups, canShowMore) {
  return groups.flatMap(({ type, results, hasMore }) => [
    { id: type, rowType: 'heading', type },
    ...results.map((result) => ({ id: `${type}/${result.record.id}`, rowType: 'result', type, ...result })),
    ...(hasMore ? [{ id: `more/${type}`, rowType: canShowMore ? 'more' : 'limit', type }] : []),
  ]);
}

/** The grouped results of useSearch. `onShowMore` is `null` at the limit, and `onClearType` with no filter. */
export function ResultList({ search, selectedId, onOpen, onShowMore, onClearType }) {
  const { t } = useTranslation();
  const { groups, status, resultText, retry } = search;
  const noticesByStatus = {
    offline: <Notice tone="amber" icon="phone-portrait-outline" message={t('search.offline')} />,
    error: (
      <Notice
        tone="red"
        message={t('search.failed')}
        actions={[{ label: t('common.retry'), onPress: retry }]}
      />
    ),
  };
  const renderersByRowType = {
    heading: ({ type }) => <GroupHeading style={styles.heading}>{t(`search.types.${type}`)}</GroupHeading>,
    result: (row) => (
      <ResultRow
        {...row}
        queryText={resultText}
        isSelected={row.record.id === selectedId}
        onPress={() => onOpen(row)}
      />
    ),
    more: ({ type }) => (
      <Button
        variant="secondary"
        label={t(`search.more.${type}`)}
        isLoading={status === 'loading'}
        onPress={() => onShowMore(type)}
      />
    ),
    limit: () => <Notice message={t('search.limitReached')} />,
  };

  return (
    <RecordList
      key={resultText}
      result={{
        records: buildResultRows(groups, Boolean(onShowMore)),
        status: status === 'loading' ? status : 'ready',
      }}
      header={noticesByStatus[status]}
      renderRow={(row) => renderersByRowType[row.rowType](row)}
      keyboardDismissMode="on-drag"
      empty={{
        icon: 'search',
        title: t('search.emptyTitle', { text: resultText }),
        message: t('search.emptyMessage'),
        action: onClearType && { label: t('search.searchAll'), onPress: onClearType },
      }}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 4 } });
