import { StyleSheet } from 'react-native';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A row of a detail card: `label` over a selectable `value`, or over `children`, with `buttons` beside. */
export function FactRow({ label, value, buttons, children }) {
  return (
    <Row style={styles.row}>
      <Column grow gap={2}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        {children ?? <Text selectable>{value}</Text>}
      </Column>
      {buttons}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: 11 } });
