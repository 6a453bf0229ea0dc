import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { ScreenFrameContext, useScreenFrame } from '../context/screenFrame';
import { defineStyles } from '../context/theme';
import { useIsTablet } from '../hooks/useIsTablet';
import { EmptyState } from './States';

/** `openRecord(id)` selects the record on a tablet, and navigates to `${detailPath}/${id}` on a phone. */
export function useSplitSelection(detailPath) {
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState(null);
  const openRecord = useCallback(
    (id) => (isTablet ? setSelectedId(id) : router.push(`${detailPath}/${id}`)),
    [isTablet, detailPath],
  );
  return { selectedId: isTablet ? selectedId : null, openRecord, clearSelection: () => setSelectedId(null) };
}

/**
 * Shows `children` alone on a phone, and beside `detail` on a tablet. `placeholder` is EmptyState props, or
 * `false` when the list has nothing to choose.
 */
export function SplitView({ detail, placeholder, children }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { hasTabBar } = useScreenFrame();
  const detailFrame = useMemo(() => ({ hasTabBar, hasBackButton: false, banners: null }), [hasTabBar]);

  return (
    <View style={styles.split}>
      <View style={isTablet ? styles.list : styles.pane}>{children}</View>
      {isTablet && (
        <View style={[styles.pane, !detail && styles.placeholder]}>
          <ScreenFrameContext value={detailFrame}>
            {detail || (placeholder && <EmptyState {...placeholder} />)}
          </ScreenFrameContext>
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  list: { width: 376, borderRightWidth: 1, borderRightColor: colors.border },
  pane: { flex: 1, minWidth: 0 },
  placeholder: { justifyContent: 'center' },
}));
