import { View } from 'react-native';
import { TOUCH_TARGET } from '../config/theme';
import { defineStyles } from '../context/theme';
import { CountBadge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Two to four views of one screen. `options` are `{ value, label, count }`. */
export function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.segments}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text variant="bodyStrong" color={option.value === value ? 'text' : 'textMuted'} numberOfLines={1}>
            {option.label}
          </Text>
          <CountBadge count={option.count} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  segments: { flexDirection: 'row', backgroundColor: colors.card },
  segment: {
    flex: 1,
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
