import { TNodeChildrenRenderer } from '@native-html/render';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { defineStyles } from '../../../context/theme';
import { computeTableLayout } from './tableLayout';

function TableCell({ slot: { node, width }, kind }) {
  const styles = useStyles();
  const backgroundColor = node?.getNativeStyles().backgroundColor;
  const isOwnColor = backgroundColor !== node?.parent.getNativeStyles().backgroundColor;
  const frameStyle = kind === 'layout' ? isOwnColor && styles.coloredCell : styles.gridCell;
  return (
    <View style={[styles.cell, frameStyle, { width, flexGrow: width, backgroundColor }]}>
      {node && <TNodeChildrenRenderer tnode={node} />}
    </View>
  );
}

/** The renderer of `table`. A table of data keeps its columns and scrolls sideways when it is wide. */
export function MailTable({ tnode, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { kind, rows } = useMemo(() => computeTableLayout(tnode, fontScale), [tnode, fontScale]);
  const caption = tnode.children.find(({ tagName }) => tagName === 'caption');

  const table = (
    <View style={[style, kind !== 'layout' && styles.grid]}>
      {rows.map((slots, rowIndex) => (
        <View key={rowIndex} style={[styles.row, kind === 'layout' && styles.wrappingRow]}>
          {slots.map((slot) => (
            <TableCell key={slot.columnIndex} slot={slot} kind={kind} />
          ))}
        </View>
      ))}
    </View>
  );
  return (
    <>
      {caption && <TNodeChildrenRenderer tnode={caption} />}
      {kind === 'wide' ? (
        <ScrollView
          horizontal
          persistentScrollbar
          role="group"
          aria-label={t('thread.table')}
          tabIndex={0}
          contentContainerStyle={styles.scrollContent}
        >
          {table}
        </ScrollView>
      ) : (
        table
      )}
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
  grid: { flexGrow: 1, marginVertical: 8, borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row' },
  wrappingRow: { flexWrap: 'wrap' },
  cell: { maxWidth: '100%', flexShrink: 1 },
  gridCell: {
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  coloredCell: { padding: 8 },
}));
