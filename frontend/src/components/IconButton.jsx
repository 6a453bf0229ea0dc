import { TOUCH_TARGET } from '../config/theme';
import { defineStyles } from '../context/theme';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { tinted: 'primary', plain: 'textSecondary', primary: 'onAccent', header: 'onHeader' };

/** A square button. `label` is its accessible name; `variant` is `tinted`, `plain`, `primary` or `header`. */
export function IconButton({ icon, label, variant = 'tinted', color, count = 0, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, styles[variant], style]}>
      <Icon name={icon} size={21} color={color ?? ICON_COLORS[variant]} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: colors.inset },
  primary: { backgroundColor: colors.accent },
  header: { backgroundColor: colors.headerInset },
  count: { position: 'absolute', top: -4, right: -4 },
}));
