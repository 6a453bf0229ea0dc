import { Children, Fragment } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Divider, Switch } from 'react-native-paper';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Badge } from './Badge';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './Stack';
import { GroupHeading, Text } from './Text';
import { Touchable } from './Touchable';

/** A card of rows under an optional `title`. `action` sits at the right of the title. */
export function RowGroup({ title, action, footer, children }) {
  return (
    <Column gap={8}>
      {Boolean(title) && (
        <Row wrap justify="space-between" style={action && styles.titleWithAction}>
          <GroupHeading>{title}</GroupHeading>
          {action}
        </Row>
      )}
      <Card gap={0} style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
      {Boolean(footer) && (
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {footer}
        </Text>
      )}
    </Column>
  );
}

/**
 * `leading` replaces the icon tile. `trailing` replaces the chevron that a row with `onPress` has. `badge`
 * is the props of a Badge.
 */
export function ListRow({
  label,
  hint,
  value,
  badge,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  labelLines = 2,
  ...props
}) {
  const lineFactor = useIsLargeText() ? 2 : 1;
  const Container = onPress ? Touchable : View;
  return (
    <Container {...props} {...(onPress && { onPress })} style={styles.row}>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Row grow wrap gap={2} style={styles.content}>
        <Column grow gap={1} style={styles.text}>
          <Text numberOfLines={labelLines * lineFactor} style={styles.label}>
            {label}
          </Text>
          {Boolean(hint) && (
            <Text variant="caption" color="textMuted" numberOfLines={3 * lineFactor}>
              {hint}
            </Text>
          )}
        </Column>
        {Boolean(value) && (
          <Text variant="small" color="textSecondary" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )}
        {Boolean(badge) && <Badge {...badge} />}
      </Row>
      {trailing === undefined
        ? onPress && <Icon name="chevron-forward" size={18} color="textMuted" />
        : trailing}
    </Container>
  );
}

/** The whole row is the touch target, while screen readers and keyboards reach only the switch. */
export function SwitchRow({ value, onChange, disabled, ...props }) {
  const control = (
    <>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        aria-label={props.label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        style={disabled && styles.disabled}
      />
    </>
  );
  return <ListRow {...props} trailing={control} />;
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: 4 },
  titleWithAction: { marginBottom: -6 },
  group: { padding: 0 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  content: { minWidth: '40%', columnGap: 12 },
  // A value or badge that needs more than the remaining width wraps below the label.
  text: { minWidth: '55%' },
  label: { fontWeight: '500' },
  value: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
