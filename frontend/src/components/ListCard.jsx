import { defineStyles } from '../context/theme';
import { Card } from './Card';

/** The frame of one row of a list. `isSelected` marks the row whose detail is open beside the list. */
export function ListCard({ isSelected, children }) {
  const styles = useStyles();
  return <Card style={[styles.card, isSelected && styles.selected]}>{children}</Card>;
}

const useStyles = defineStyles(({ colors }) => ({
  card: { padding: 0 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
