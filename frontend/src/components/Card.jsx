import { View } from 'react-native';
import { defineStyles } from '../context/theme';
import { Touchable } from './Touchable';

export function Card({ onPress, gap = 8, isSelected = false, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selected, { gap }, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  selected: { borderColor: colors.primary },
  card: {
    padding: 14,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
