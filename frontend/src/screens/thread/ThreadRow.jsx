import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, LIST_GAP, READABLE_LAYOUT } from '../../config/theme';
import { EventRow } from '../ticket/EventRow';
import { BlockRow, QuoteToggleRow } from './MessageBodyRows';
import { MessageFooterRow } from './MessageFooterRow';
import { CollapsedMessageRow, MessageHeaderRow } from './MessageHeaderRows';

const COMPONENTS_BY_ROW_TYPE = {
  event: EventRow,
  collapsed: CollapsedMessageRow,
  header: MessageHeaderRow,
  body: BlockRow,
  quoteToggle: QuoteToggleRow,
  quote: BlockRow,
  footer: MessageFooterRow,
};
const SPACED_ROW_TYPES = ['event', 'collapsed', 'header'];

// Keeps a new reply above its Undo toast. It is part of a row, because scrollToIndex ignores list padding.
const TOAST_CLEARANCE = 88;

/** Takes the fields of a row of buildThreadRows as props, so that a rebuilt but equal row does not render. */
export const ThreadRow = memo(function ThreadRow({ isLast, setFold, ...props }) {
  const RowComponent = COMPONENTS_BY_ROW_TYPE[props.rowType];
  return (
    <View
      style={[styles.cell, SPACED_ROW_TYPES.includes(props.rowType) && styles.spaced, isLast && styles.last]}
    >
      <RowComponent {...props} onFoldChange={(changes) => setFold(props.message.id, changes)} />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { ...READABLE_LAYOUT, paddingHorizontal: GUTTER },
  spaced: { paddingTop: LIST_GAP },
  last: { paddingBottom: TOAST_CLEARANCE },
});
