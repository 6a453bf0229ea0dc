import { StyleSheet, View } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';

/** `series` are `{ label, style }`, where `style` has the series' background colour. */
export function ChartLegend({ series }) {
  return (
    <Row wrap gap={16} justify="center">
      {series.map(({ label, style }) => (
        <Row key={label} gap={6}>
          <View style={[styles.swatch, style]} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 3 } });
