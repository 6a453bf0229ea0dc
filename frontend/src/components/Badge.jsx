import { View } from 'react-native';
import { defineStyles, useAppTheme } from '../context/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export const MAX_SHOWN_COUNT = 99;

export function formatCount(count) {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

/** `tone` is `blue`, `amber`, `green`, `red`, `purple`, `grey` or `primary`. */
export function Badge({ label, tone = 'grey', icon }) {
  const styles = useStyles();
  const { fill, text } = useAppTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={12} style={{ color: text }} />}
      <Text variant="captionStrong" numberOfLines={1} style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

/** An orange count, hidden at zero. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.count, style]}>
      <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.3}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

/** `label` is the dot's accessible name. */
export function UnreadDot({ label }) {
  return <View role="img" aria-label={label} style={useStyles().unreadDot} />;
}

const useStyles = defineStyles(({ colors, tones }) => ({
  unreadDot: { width: 8, height: 8, borderRadius: 4, backgroundColor: tones.blue.text },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    flexShrink: 1,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 6,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 12,
    alignItems: 'center',
    backgroundColor: colors.accent,
  },
}));
