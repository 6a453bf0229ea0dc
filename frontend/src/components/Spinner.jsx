import { ActivityIndicator } from 'react-native';
import { useColor } from '../context/theme';

/** The platform's activity indicator. `color` names a theme colour or tone. */
export function Spinner({ color = 'primary', ...props }) {
  return <ActivityIndicator {...props} color={useColor(color)} />;
}
