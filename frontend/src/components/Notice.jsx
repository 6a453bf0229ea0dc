import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../config/theme';
import { useAppTheme } from '../context/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS_BY_TONE = { red: 'alert-circle', amber: 'warning', green: 'checkmark-circle' };

/** A tinted message with optional `actions` of `{ label, onPress }`. `isBanner` makes it edge to edge. */
export function Notice({ message, tone = 'blue', icon, actions = [], isBanner = false, style }) {
  const { fill } = useAppTheme().tones[tone];
  return (
    <Row
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.notice, isBanner && styles.banner, { backgroundColor: fill }, style]}
    >
      <Icon name={icon ?? ICONS_BY_TONE[tone] ?? 'information-circle'} size={18} color={tone} />
      <Text variant="smallStrong" color={tone} style={styles.message}>
        {message}
      </Text>
      {actions.map(({ label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.action}>
          <Text variant="smallStrong" color={tone} style={styles.actionLabel}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, borderRadius: 12 },
  banner: { paddingHorizontal: 16, borderRadius: 0 },
  message: { flex: 1, minWidth: 0, paddingVertical: 10 },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  actionLabel: { fontWeight: '800', textDecorationLine: 'underline' },
});
