import { StyleSheet } from 'react-native';
import { ListRow } from './ListRow';
import { Column, Row } from './Stack';

/** A pressable ListRow with `buttons` beside it, because one pressable cannot contain another. */
export function ActionRow({ buttons, ...rowProps }) {
  return (
    <Row gap={6} style={styles.row}>
      <Column grow style={styles.content}>
        <ListRow {...rowProps} trailing={null} />
      </Column>
      {buttons}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: 8 }, content: { marginRight: -12 } });
