import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../config/theme';
import { defineStyles } from '../context/theme';
import { useToaster } from '../context/ToastProvider';
import { useDismissKey } from '../hooks/useDismissKey';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

const SLIDE_ANIMATION = { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' };

export function SheetPanel({ title, toolbar, footer, isPadded = true, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(48));
  const toaster = useToaster();

  useDismissKey(onClose);
  // An earlier action's Undo would otherwise sit over this sheet's options.
  useEffect(() => toaster.dismiss(), [toaster]);
  useEffect(() => Animated.timing(translateY, SLIDE_ANIMATION).start(), [translateY]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { paddingTop: insets.top + 32 }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, { paddingBottom: insets.bottom + 8, transform: [{ translateY }] }]}
      >
        <View style={styles.handle} />
        <Row style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {toolbar && <View style={styles.bar}>{toolbar}</View>}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={isPadded && styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.bar}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet, open while it is mounted. Its content renders in a portal, outside the navigator and
 * one render late, so the state of a text input must live in a component inside the sheet.
 */
export function Sheet(props) {
  return (
    <SheetPortal>
      <SheetPanel {...props} />
    </SheetPortal>
  );
}

export function SheetPortal({ children }) {
  // Runs during the first render, before an input inside the sheet takes focus.
  useState(() => Keyboard.dismiss());
  return <Portal>{children}</Portal>;
}

const useStyles = defineStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'flex-end' },
  backdrop: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.backdrop },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: GUTTER, paddingRight: 6, paddingVertical: 2 },
  title: { flex: 1, minWidth: 0 },
  bar: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
  content: { gap: 14, paddingHorizontal: GUTTER, paddingVertical: 8 },
}));
