import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { ListRow } from './ListRow';
import { Row } from './Stack';

/**
 * A pressable ListRow with `buttons` beside it, because one pressable cannot contain another. With large
 * text, the buttons go below it.
 */
export function ActionRow({ buttons, ...rowProps }) {
  const isStacked = useIsLargeText();
  return (
    <Row wrap={isStacked} gap={0} justify="flex-end">
      <View style={isStacked ? styles.stackedContent : styles.content}>
        <ListRow {...rowProps} trailing={null} />
      </View>
      <Row gap={6} style={[styles.buttons, isStacked && styles.stackedButtons]}>
        {buttons}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, minWidth: 0, marginRight: -6 },
  stackedContent: { width: '100%' },
  buttons: { paddingRight: 8 },
  stackedButtons: { paddingBottom: 8 },
});
