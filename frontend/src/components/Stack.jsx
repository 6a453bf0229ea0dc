import { View } from 'react-native';

/** A vertical layout. `grow` fills the remaining space of its parent. */
export function Column({ gap = 0, align, grow = false, style, ...props }) {
  return <View {...props} style={[{ gap, alignItems: align }, grow && { flex: 1, minWidth: 0 }, style]} />;
}

/** A horizontal layout, centred vertically unless `align` says otherwise. */
export function Row({ gap = 8, align = 'center', justify, wrap = false, style, ...props }) {
  const layout = { flexDirection: 'row', justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column {...props} gap={gap} align={align} style={[layout, style]} />;
}
