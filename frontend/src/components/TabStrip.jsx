import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

// Leaves part of the previous tab in view, to show that the strip scrolls back.
const LEADING_SPACE = 120;

/**
 * A horizontal list of tabs that keeps the selected one in view. `renderTab(option, tabProps)` must spread
 * `tabProps` on a pressable.
 */
export function TabStrip({ label, options, value, onChange, renderTab, style }) {
  const scrollRef = useRef(null);
  const offsetsByValueRef = useRef(new Map());

  useEffect(() => scrollToTab(scrollRef.current, offsetsByValueRef.current.get(value)), [value]);

  function getTabProps(option) {
    return {
      role: 'tab',
      'aria-selected': option.value === value,
      onPress: () => onChange(option.value),
      onLayout({ nativeEvent: { layout } }) {
        offsetsByValueRef.current.set(option.value, layout.x);
        if (option.value === value) scrollToTab(scrollRef.current, layout.x);
      },
    };
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      <View role="tablist" aria-label={label} style={[styles.tabs, style]}>
        {options.map((option) => renderTab(option, getTabProps(option)))}
      </View>
    </ScrollView>
  );
}

function scrollToTab(scrollView, offset) {
  if (offset !== undefined) scrollView?.scrollTo({ x: Math.max(0, offset - LEADING_SPACE) });
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1, flexDirection: 'row' },
});
