import { TOUCH_TARGET } from '../config/theme';
import { defineStyles } from '../context/theme';
import { CountBadge } from './Badge';
import { TabStrip } from './TabStrip';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FULL_SIZE_OPTIONS = 4;

/** The views of one screen. `options` are `{ value, label, count }`. */
export function Segments(props) {
  const styles = useStyles();
  const variant = props.options.length > MAX_FULL_SIZE_OPTIONS ? 'smallStrong' : 'bodyStrong';

  function renderTab({ value, label, count }, tabProps) {
    const isSelected = value === props.value;
    return (
      <Touchable key={value} {...tabProps} style={[styles.segment, isSelected && styles.selected]}>
        <Text
          variant={variant}
          color={isSelected ? 'text' : 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </Text>
        <CountBadge count={count} />
      </Touchable>
    );
  }

  return <TabStrip {...props} renderTab={renderTab} />;
}

const useStyles = defineStyles(({ colors }) => ({
  segment: {
    flexGrow: 1,
    paddingHorizontal: 5,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 3,
    borderBottomColor: colors.card,
  },
  selected: { borderBottomColor: colors.accent },
}));
