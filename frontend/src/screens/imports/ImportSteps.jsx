import { IMPORT_TYPES } from '@rovedesk/backend/domain/imports/importTypes.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Card, ListRow, Notice, RowGroup, Text } from '../../components';
import { formatDate, formatNumber } from '../../utils/format';

export function ColumnGuide({ type }) {
  const { t } = useTranslation();
  return (
    <>
      {type === 'passwords' && (
        <Notice tone="amber" icon="lock-closed" message={t('imports.passwordNotice')} />
      )}
      <RowGroup title={t('imports.columnsTitle')} footer={t('imports.columnsHint')}>
        {IMPORT_TYPES[type].columns.map(({ field, header, isRequired }) => (
          <ListRow
            key={field}
            label={header}
            hint={t(`imports.types.${type}.columns.${field}`)}
            badge={isRequired && { tone: 'blue', label: t('imports.required') }}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function DateOrderQuestion({ ambiguousDate, onChoose }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="amber" message={t('imports.dateOrder.cause', { text: ambiguousDate.text })} />
      <RowGroup title={t('imports.dateOrder.question')} footer={t('imports.dateOrder.hint')}>
        {['dayFirst', 'monthFirst'].map((dateOrder) => (
          <ListRow
            key={dateOrder}
            icon="calendar"
            label={formatDate(ambiguousDate[dateOrder])}
            hint={t(`imports.dateOrder.${dateOrder}`)}
            onPress={() => onChoose(dateOrder)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ImportProgress({ sentCount, totalCount }) {
  const { t } = useTranslation();
  const label = t('imports.progress', { sent: formatNumber(sentCount), total: formatNumber(totalCount) });
  return (
    <Card gap={12}>
      <Text variant="heading">{label}</Text>
      <View style={styles.bar}>
        <ProgressBar aria-label={label} progress={sentCount / totalCount} style={styles.bar} />
      </View>
      <Text variant="small" color="textSecondary">
        {t('imports.progressHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
