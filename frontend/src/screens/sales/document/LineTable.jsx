import { calculateTotals } from '@rovedesk/backend/domain/lines.js';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, ListRow, Row, RowGroup, Text } from '../../../components';
import { formatMoney } from '../../../utils/format';
import { describeLine } from '../describeRecord';

export const PREVIEW_LINE_COUNT = 12;

const LineRow = memo(function LineRow({ desc, currency, ...amounts }) {
  return <ListRow label={desc} labelLines={0} {...describeLine(amounts, currency)} />;
});

export function LineTable({ record: { lines, currency } }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownLines = isExpanded ? lines : lines.slice(0, PREVIEW_LINE_COUNT);
  const totals = useMemo(() => calculateTotals(lines), [lines]);

  function renderTotal([name, amount]) {
    const textProps =
      name === 'total' ? { variant: 'bodyStrong' } : { variant: 'small', color: 'textSecondary' };
    return (
      <Row key={name} accessible justify="space-between">
        <Text {...textProps}>{t(`sales.lines.${name}`)}</Text>
        <Text {...textProps}>{formatMoney(amount, currency)}</Text>
      </Row>
    );
  }

  return (
    <RowGroup title={t('sales.lines.title')}>
      {shownLines.map((line, index) => (
        <LineRow key={index} {...line} currency={currency} />
      ))}
      {shownLines.length < lines.length && (
        <Button
          variant="text"
          label={t('sales.lines.showAll', { lineCount: lines.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Column gap={4} style={styles.totals}>
        {Object.entries(totals).map(renderTotal)}
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ totals: { padding: 14 } });
