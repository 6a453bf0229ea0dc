import { TOUCH_TARGET } from '../config/theme';
import { defineStyles } from '../context/theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = { primary: 'onAccent', secondary: 'primary', text: 'primary', danger: 'red' };

/** `variant` is `primary` (one per screen), `secondary`, `text` or `danger`. */
export function Button({ label, icon, variant = 'primary', isLoading = false, onPress, style, ...props }) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <Spinner aria-hidden color={color} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 12,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.primaryTint },
  text: { paddingHorizontal: 10 },
  danger: { backgroundColor: tones.red.fill },
  label: { flexShrink: 1, textAlign: 'center' },
}));
