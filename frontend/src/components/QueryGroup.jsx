import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useQuery } from '../hooks/useQuery';
import { Button } from './Button';
import { RowGroup } from './ListRow';
import { Text } from './Text';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 25;

/** A row for a group with no records: `emptyLabel`, or why they cannot be shown. */
export function PlaceholderRow({ status, emptyLabel }) {
  const { t } = useTranslation();
  const labelsByStatus = { ready: emptyLabel, loading: t('common.loading') };
  return (
    <Text color="textMuted" style={styles.placeholder}>
      {labelsByStatus[status] ?? t(`states.${status}.title`)}
    </Text>
  );
}

/** A RowGroup of the first records of `query`, with "Show more". `action` is the props of a Button. */
export function QueryGroup({ title, query, renderRow, emptyLabel, action }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { records, status } = useQuery({ ...query, limit: rowCount + 1 });
  if (records.length === 0 && !emptyLabel) return null;

  return (
    <RowGroup title={title} action={action && <Button variant="text" icon="add" {...action} />}>
      {records.slice(0, rowCount).map(renderRow)}
      {records.length === 0 && <PlaceholderRow status={status} emptyLabel={emptyLabel} />}
      {records.length > rowCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ placeholder: { padding: 14 } });
