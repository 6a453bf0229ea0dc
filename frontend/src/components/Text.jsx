import { Text as NativeText } from 'react-native';
import { TEXT_VARIANTS } from '../config/theme';
import { useColor } from '../context/theme';

/** `variant` is a key of TEXT_VARIANTS. `color` names a theme colour or tone. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  return <NativeText {...props} style={[TEXT_VARIANTS[variant], { color: useColor(color) }, style]} />;
}

/** The uppercase caption above a group of rows. */
export function GroupHeading({ style, ...props }) {
  return (
    <Text
      {...props}
      role="heading"
      aria-level={2}
      variant="overline"
      color="textMuted"
      style={[{ paddingHorizontal: 4 }, style]}
    />
  );
}
