import { StyleSheet, useWindowDimensions } from 'react-native';
import { TOUCH_TARGET } from '../config/theme';
import { useAppTheme } from '../context/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS_BY_TONE = { red: 'alert-circle', amber: 'warning', green: 'checkmark-circle' };

// The actions wrap below the message when they would leave it less than this.
const MIN_CONTENT_WIDTH = 150;

/** A tinted message with optional `actions` of `{ label, onPress }`. `isBanner` makes it edge to edge. */
export function Notice({ message, tone = 'blue', icon, actions = [], isBanner = false, style }) {
  const { fill } = useAppTheme().tones[tone];
  const { fontScale } = useWindowDimensions();
  return (
    <Row
      wrap
      justify="flex-end"
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.notice, isBanner && styles.banner, { backgroundColor: fill }, style]}
    >
      <Row style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        <Icon name={icon ?? ICONS_BY_TONE[tone] ?? 'information-circle'} size={18} color={tone} />
        <Text variant="smallStrong" color={tone} style={styles.message}>
          {message}
        </Text>
      </Row>
      {actions.length > 0 && (
        <Row wrap style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.action}>
              <Text variant="smallStrong" color={tone} style={styles.actionLabel}>
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { rowGap: 0, paddingHorizontal: 12, borderRadius: 12 },
  banner: { paddingHorizontal: 16, borderRadius: 0 },
  content: { flexGrow: 1, flexShrink: 1 },
  message: { flex: 1, minWidth: 0, paddingVertical: 10 },
  actions: { flexShrink: 1, rowGap: 0, columnGap: 12 },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  actionLabel: { fontWeight: '800', textDecorationLine: 'underline' },
});
