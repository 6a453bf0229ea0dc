import { ScrollView, StyleSheet } from 'react-native';
import { Pill } from '../../../components';

/** A scrolling row of `suggestions`, each `{ id, label, onPress }`. */
export function SuggestionPills({ suggestions }) {
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.pills}
    >
      {suggestions.map(({ id, label, onPress }) => (
        <Pill key={id} icon="add" label={label} onPress={onPress} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pills: { gap: 8 } });
