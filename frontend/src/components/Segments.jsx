import { ScrollView, View } from 'react-native';
import { TOUCH_TARGET } from '../config/theme';
import { defineStyles } from '../context/theme';
import { CountBadge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FULL_SIZE_OPTIONS = 4;

/** The views of one screen. `options` are `{ value, label, count }`. */
export function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.segments}
    >
      <View role="tablist" aria-label={label} style={styles.segments}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.segment, option.value === value && styles.selected]}
          >
            <Text
              variant={options.length > MAX_FULL_SIZE_OPTIONS ? 'smallStrong' : 'bodyStrong'}
              color={option.value === value ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
            <CountBadge count={option.count} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.card },
  segments: { flexGrow: 1, flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 5,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 3,
    borderBottomColor: colors.card,
  },
  selected: { borderBottomColor: colors.accent },
}));
