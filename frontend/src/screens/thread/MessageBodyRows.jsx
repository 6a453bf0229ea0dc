import { markHtmlMatches } from '@rovedesk/backend/domain/search/ticketMatches.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill, Row } from '../../components';
import { defineStyles } from '../../context/theme';
import { CardSlice } from './CardSlice';
import { MailHtml } from './html/MailHtml';

export function BlockRow({ id, rowType, html, message, highlight }) {
  const styles = useStyles();
  const activeIndex = highlight?.active?.blockId === id ? highlight.active.matchIndex : null;
  return (
    <CardSlice>
      <View style={rowType === 'quote' && styles.quote}>
        <MailHtml
          message={message}
          html={highlight ? markHtmlMatches(html, highlight.text, activeIndex) : html}
        />
      </View>
    </CardSlice>
  );
}

export function QuoteToggleRow({ isShown, onFoldChange }) {
  const { t } = useTranslation();
  return (
    <CardSlice>
      <Row>
        <Pill
          aria-expanded={isShown}
          icon={isShown ? 'chevron-up' : 'ellipsis-horizontal'}
          label={t(isShown ? 'thread.hideQuoted' : 'thread.showQuoted')}
          onPress={() => onFoldChange({ isQuoteShown: !isShown })}
        />
      </Row>
    </CardSlice>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  quote: { paddingLeft: 10, borderLeftWidth: 3, borderLeftColor: colors.border },
}));
