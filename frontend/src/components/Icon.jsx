import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useAppTheme, useColor } from '../context/theme';

/** A decorative Ionicon. `color` names a theme colour or tone. */
export function Icon({ name, size = 20, color = 'textSecondary', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={useColor(color)} style={style} />;
}

/** An icon in a tinted square. */
export function IconTile({ name, tone = 'primary', size = 36 }) {
  const { fill, text } = useAppTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={{ ...shape, backgroundColor: fill, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons aria-hidden name={name} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
}
