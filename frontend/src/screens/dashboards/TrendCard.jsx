import { countRangeDays } from '@rovedesk/backend/domain/periods.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet, ChartLegend, Column, Row, Text, Touchable } from '../../components';
import { defineStyles } from '../../context/theme';
import { formatDate, formatDateRange, formatNumber } from '../../utils/format';
import { ChartCard } from './ChartCard';

const PLOT_HEIGHT = 110;
const SERIES = [
  { figure: 'opened', field: 'openedCount', icon: 'mail-unread' },
  { figure: 'closed', field: 'closedCount', icon: 'checkmark-done' },
];
// Longer numbers do not fit above a phone's columns. The interval's sheet always shows them.
const MAX_LABELLED_COUNT = 99;

function IntervalColumns({ interval, maxCount, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openedCount, closedCount } = interval;
  return (
    <Touchable
      aria-label={t('dashboards.trend.interval', {
        range: formatDateRange(interval),
        openedCount,
        closedCount,
      })}
      onPress={onPress}
      style={styles.interval}
    >
      <Row gap={2} align="flex-end" justify="center" style={styles.plot}>
        {SERIES.map(({ figure, field }) => (
          <Column key={figure} align="center">
            {maxCount <= MAX_LABELLED_COUNT && (
              <Text variant="caption" color="textSecondary" allowFontScaling={false}>
                {interval[field]}
              </Text>
            )}
            <View
              style={[styles.column, styles[figure], { height: (PLOT_HEIGHT * interval[field]) / maxCount }]}
            />
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3} style={styles.date}>
        {formatDate(interval.from, 'short')}
      </Text>
    </Touchable>
  );
}

export function TrendCard({ dashboard: { trend }, getPressHandler }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedInterval, setSelectedInterval] = useState(null);
  const maxCount = Math.max(...trend.flatMap(({ openedCount, closedCount }) => [openedCount, closedCount]));

  return (
    <ChartCard
      title={t('dashboards.trend.title')}
      hint={t('dashboards.trend.hint', { count: countRangeDays(trend[0]) })}
      emptyMessage={maxCount === 0 && t('dashboards.trend.empty')}
    >
      <Row gap={0} align="flex-start" style={styles.chart}>
        {trend.map((interval) => (
          <IntervalColumns
            key={interval.from}
            interval={interval}
            maxCount={maxCount}
            onPress={() => setSelectedInterval(interval)}
          />
        ))}
      </Row>
      <ChartLegend
        series={SERIES.map(({ figure }) => ({
          label: t(`dashboards.figures.${figure}`),
          style: styles[figure],
        }))}
      />
      {selectedInterval && (
        <ActionSheet
          title={formatDateRange(selectedInterval)}
          onClose={() => setSelectedInterval(null)}
          actions={SERIES.map(({ figure, field, icon }) => ({
            icon,
            label: t(`dashboards.figures.${figure}`),
            value: formatNumber(selectedInterval[field]),
            onPress: getPressHandler(figure, { from: selectedInterval.from, to: selectedInterval.to }),
          }))}
        />
      )}
    </ChartCard>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  // The negative margin keeps seven intervals 44 px wide on a 360 px screen.
  chart: { marginHorizontal: -8, marginBottom: 10 },
  interval: { flex: 1, gap: 4 },
  plot: { height: PLOT_HEIGHT + 20, borderBottomWidth: 1, borderBottomColor: colors.border },
  column: { width: 17, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  opened: { backgroundColor: colors.primary },
  closed: { backgroundColor: colors.accent },
  date: { textAlign: 'center' },
}));
