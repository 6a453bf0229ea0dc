import { View } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../components';
import { TOUCH_TARGET } from '../../config/theme';
import { defineStyles, useColor } from '../../context/theme';
import { ChartCard } from './ChartCard';

function BarRow({ row: { label, value, valueText, color = 'primary', onPress }, maxValue }) {
  const styles = useStyles();
  const backgroundColor = useColor(color);
  const Container = onPress ? Touchable : View;
  return (
    <Container {...(onPress && { onPress })} style={styles.row}>
      <Row gap={4}>
        <Text variant="small" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <Text variant="smallStrong">{valueText}</Text>
        {onPress && <Icon name="chevron-forward" size={14} color="textMuted" />}
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { backgroundColor, width: `${(100 * value) / maxValue}%` }]} />
      </View>
    </Container>
  );
}

/** A card of horizontal bars. `rows` are `{ id, label, value, valueText, color, onPress }`. */
export function BarChartCard({ rows, ...cardProps }) {
  const maxValue = Math.max(1, ...rows.map(({ value }) => value));
  return (
    <ChartCard {...cardProps}>
      {rows.map((row) => (
        <BarRow key={String(row.id)} row={row} maxValue={maxValue} />
      ))}
    </ChartCard>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 4, paddingVertical: 6 },
  label: { flex: 1 },
  track: { borderRadius: 4, backgroundColor: colors.inset },
  bar: { height: 8, borderRadius: 4 },
}));
