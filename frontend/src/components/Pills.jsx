import { View } from 'react-native';
import { GUTTER, TOUCH_TARGET } from '../config/theme';
import { defineStyles } from '../context/theme';
import { Icon } from './Icon';
import { TabStrip } from './TabStrip';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A compact button that turns orange when selected. */
export function Pill({ label, icon, trailingIcon, isSelected = false, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textSecondary';
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="smallStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** A scrolling single choice for a screen's `toolbar`. `options` are `{ value, label, icon, count }`. */
export function FilterPills(props) {
  function renderTab({ value, label, icon, count }, tabProps) {
    return (
      <Pill
        key={String(value)}
        {...tabProps}
        isSelected={value === props.value}
        icon={icon}
        label={count ? `${label} ${count}` : label}
      />
    );
  }

  return <TabStrip {...props} renderTab={renderTab} style={useStyles().pills} />;
}

const useStyles = defineStyles(({ colors }) => ({
  pills: { gap: 8, paddingHorizontal: GUTTER },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
