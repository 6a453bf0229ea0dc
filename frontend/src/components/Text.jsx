import { Text as PaperText } from 'react-native-paper';
import { TEXT_VARIANTS } from '../config/theme';
import { useColor } from '../context/theme';

/** `variant` is a key of TEXT_VARIANTS. `color` names a theme colour or tone. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  return <PaperText {...props} style={[TEXT_VARIANTS[variant], { color: useColor(color) }, style]} />;
}
