import { memo } from 'react';
import { View } from 'react-native';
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

/** Takes the fields of a row of buildThreadRows as props, so that a rebuilt but equal row does not render. */
export const ThreadRow = memo(function ThreadRow({ setFold, style, ...props }) {
  const RowComponent = COMPONENTS_BY_ROW_TYPE[props.rowType];
  return (
    <View style={style}>
      <RowComponent {...props} onFoldChange={(changes) => setFold(props.message.id, changes)} />
    </View>
  );
});
