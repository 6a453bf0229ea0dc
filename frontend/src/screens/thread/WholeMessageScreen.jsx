import { markHtmlMatches } from '@rovedesk/backend/domain/search/ticketMatches.js';
import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResultState, Screen, StateScreen } from '../../components';
import { GUTTER, READABLE_LAYOUT } from '../../config/theme';
import { defineStyles } from '../../context/theme';
import { DownloadOriginalButton } from './DownloadOriginalButton';
import { MailHtml } from './html/MailHtml';
import { MailHtmlProvider } from './html/MailHtmlProvider';
import { useRouteMessage } from './messageRoutes';
import { RemoteImagesNotice } from './RemoteImagesNotice';
import { useFullBody } from './useFullBody';

const getBlockKey = (block) => block.id;

function FullBodyList({ message }) {
  const styles = useStyles();
  const { highlight } = useLocalSearchParams();
  const { blocks, status, retry, loadMore } = useFullBody(message);

  const renderBlock = ({ item: { html } }) => (
    <View style={styles.cell}>
      <MailHtml message={message} html={highlight ? markHtmlMatches(html, highlight, null) : html} />
    </View>
  );
  return (
    <MailHtmlProvider>
      <FlashList
        data={blocks}
        keyExtractor={getBlockKey}
        renderItem={renderBlock}
        ListHeaderComponent={<RemoteImagesNotice message={message} />}
        ListHeaderComponentStyle={styles.cell}
        ListFooterComponent={status === 'ready' ? null : <ResultState status={status} retry={retry} />}
        ListFooterComponentStyle={styles.cell}
        onEndReached={loadMore}
        onEndReachedThreshold={4}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </MailHtmlProvider>
  );
}

/** Shows the whole of a mail that is too long for its message document. */
export function WholeMessageScreen() {
  const { t } = useTranslation();
  const result = useRouteMessage();
  const message = result.record;
  if (!message) return <StateScreen title={t('thread.wholeMessage')} result={result} />;

  return (
    <Screen
      isScrollable={false}
      title={t('thread.wholeMessage')}
      subtitle={message.subject}
      footer={<DownloadOriginalButton message={message} />}
    >
      <FullBodyList key={message.id} message={message} />
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  list: { backgroundColor: colors.card },
  content: { paddingVertical: GUTTER },
  cell: { ...READABLE_LAYOUT, paddingHorizontal: GUTTER },
}));
