import { fromCents } from '@rovedesk/backend/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RecordList, Row, Text } from '../../../components';
import { useAggregate } from '../../../hooks/useFetchedValue';
import { useWorkspace } from '../../../hooks/useMember';
import { useToday } from '../../../hooks/useToday';
import { formatMoney } from '../../../utils/format';
import { RECORD_TYPES } from '../recordTypes';
import { ContractRenewalRow } from './ContractRenewalRow';
import { SalesRow } from './SalesRow';

/** A list that is fully loaded is summed here, which keeps its totals live. A longer one asks the server. */
function ListTotals({ type, result, summedQuery }) {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const { records, hasMore } = result;
  const { value: aggregate } = useAggregate(hasMore ? summedQuery : null);
  const [centsField] = summedQuery.sum;
  const isKnown = !hasMore || Boolean(aggregate);
  const count = aggregate?.count ?? records.length;
  const cents = aggregate?.[centsField] ?? records.reduce((sum, record) => sum + record[centsField], 0);

  return (
    <Row wrap justify="space-between" style={styles.totals}>
      <Text variant="overline" color="textMuted">
        {isKnown && t(`sales.${type}.count`, { count })}
      </Text>
      {isKnown && Boolean(centsField) && (
        <Text variant="smallStrong" color="textSecondary">
          {t('sales.listTotal', { amount: formatMoney(fromCents(cents), currency) })}
        </Text>
      )}
    </Row>
  );
}

export function SalesList({ tab, filter, result, selectedId, createAction, onOpen }) {
  const { t } = useTranslation();
  const today = useToday();
  const summedQuery = tab.buildQuery({ filter, today, isSummed: true });
  const RecordRow = tab.id === 'renewals' ? ContractRenewalRow : SalesRow;
  const emptyState =
    filter === tab.filters[0]
      ? {
          title: t(`sales.tabs.${tab.id}.emptyTitle`),
          message: t(`sales.tabs.${tab.id}.emptyMessage`),
          action: createAction,
        }
      : { title: t('sales.noMatchTitle'), message: t('sales.noMatchMessage') };

  return (
    <RecordList
      result={result}
      extraData={selectedId}
      header={
        result.records.length > 0 && <ListTotals type={tab.type} result={result} summedQuery={summedQuery} />
      }
      empty={{ icon: RECORD_TYPES[tab.type].icon, ...emptyState }}
      renderRow={(record) => (
        <RecordRow type={tab.type} record={record} isSelected={record.id === selectedId} onOpen={onOpen} />
      )}
    />
  );
}

const styles = StyleSheet.create({ totals: { minHeight: 18, paddingHorizontal: 4 } });
