import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../config/theme';
import { defineStyles } from '../context/theme';
import { Notice } from './Notice';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

export function Toast({ message, tone = 'green', actions = [], onDismiss }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const dismissingActions = actions.map(({ label, onPress }) => ({
    label,
    onPress() {
      onDismiss();
      onPress();
    },
  }));

  return (
    <View style={[styles.container, { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }]}>
      <Notice
        message={message}
        tone={tone}
        actions={dismissingActions}
        style={[styles.toast, actions.length === 0 && styles.passive]}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 48,
    borderRadius: 14,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  passive: { pointerEvents: 'none' },
}));
