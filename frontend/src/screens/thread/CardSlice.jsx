import { StyleSheet } from 'react-native';
import { Card } from '../../components';

/** One row of a card that a list draws in several rows. `position` is `top`, `middle` or `bottom`. */
export function CardSlice({ position = 'middle', style, ...props }) {
  return (
    <Card
      {...props}
      style={[position !== 'top' && styles.openTop, position !== 'bottom' && styles.openBottom, style]}
    />
  );
}

const styles = StyleSheet.create({
  openTop: { paddingTop: 0, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: {
    paddingBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
