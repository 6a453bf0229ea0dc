import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Icon, IconTile, Row, Text } from '../../components';
import { LIST_GAP } from '../../config/theme';
import { useIsTablet } from '../../hooks/useIsTablet';
import { formatDuration, formatMeanDuration, formatNumber, formatPercent } from '../../utils/format';

// Scaled with the text, so that large text gets fewer columns.
const MIN_TILE_WIDTH = 90;

const TILES = [
  { figure: 'opened', field: 'openedCount', format: formatNumber, icon: 'mail-unread', tone: 'blue' },
  { figure: 'closed', field: 'closedCount', format: formatNumber, icon: 'checkmark-done', tone: 'green' },
  {
    figure: 'firstResponse',
    field: 'firstResponseMinutes',
    format: formatMeanDuration,
    icon: 'flash',
    tone: 'purple',
  },
  { figure: 'reopened', field: 'reopenedCount', format: formatNumber, icon: 'refresh', tone: 'amber' },
  { figure: 'slaMet', field: 'slaMetPercent', format: formatPercent, icon: 'ribbon', tone: 'green' },
  { figure: 'slaBreached', field: 'slaBreachedCount', format: formatNumber, icon: 'warning', tone: 'red' },
  { figure: 'hours', field: 'minutes', format: formatDuration, icon: 'time', tone: 'blue' },
  { figure: 'billable', field: 'billablePercent', format: formatPercent, icon: 'pie-chart', tone: 'amber' },
];

export function SummaryTiles({ dashboard: { summary }, getPressHandler }) {
  const { t } = useTranslation();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const tileStyle = [useIsTablet() ? styles.quarterWidth : styles.halfWidth, { minWidth }];
  const tiles = TILES.map((tile) => ({ ...tile, onPress: getPressHandler(tile.figure) }));
  return (
    <Row wrap align="stretch" gap={LIST_GAP}>
      {tiles.map(({ figure, field, format, icon, tone, onPress }) => (
        <Card key={figure} gap={6} onPress={onPress} style={tileStyle}>
          <Row wrap>
            <IconTile size={26} name={icon} tone={tone} />
            <Text variant="smallStrong" color="textSecondary">
              {t(`dashboards.figures.${figure}`)}
            </Text>
          </Row>
          <Row gap={0}>
            <Text variant="figure" style={styles.value}>
              {format(summary[field])}
            </Text>
            {onPress && <Icon name="chevron-forward" size={16} color="textMuted" />}
          </Row>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  quarterWidth: { flexGrow: 1, flexBasis: '22%' },
  value: { flex: 1 },
});
