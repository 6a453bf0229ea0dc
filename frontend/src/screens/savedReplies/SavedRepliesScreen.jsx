import { buildPreview } from '@rovedesk/backend/domain/messages.js';
import { replacePlaceholders } from '@rovedesk/backend/domain/savedReplies.js';
import { matchesFilter } from '@rovedesk/backend/domain/text.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Card,
  IconButton,
  RecordList,
  Row,
  Screen,
  SearchInput,
  Text,
  ToolbarItem,
} from '../../components';
import { useSavedReplies } from './useSavedReplies';

const openNewReply = () => router.push('/saved-reply/new');

function SavedReplyCard({ reply }) {
  const { t } = useTranslation();
  const describePlaceholder = (name) => `[${t(`composer.savedReplies.placeholderNames.${name}`)}]`;
  return (
    <Card gap={4} onPress={() => router.push(`/saved-reply/${reply.id}`)}>
      <Row wrap gap={4} justify="space-between">
        <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {reply.title}
        </Text>
        {reply.ownerId ? (
          <Badge tone="purple" icon="person" label={t('composer.savedReplies.personal')} />
        ) : (
          <Badge tone="blue" icon="people" label={t('composer.savedReplies.shared')} />
        )}
      </Row>
      <Text variant="small" color="textSecondary" numberOfLines={2}>
        {buildPreview(replacePlaceholders(reply.body, describePlaceholder))}
      </Text>
    </Card>
  );
}

export function SavedRepliesScreen() {
  const { t } = useTranslation();
  const result = useSavedReplies();
  const [filter, setFilter] = useState('');
  const firstUseState = {
    icon: 'chatbox-ellipses-outline',
    title: t('composer.savedReplies.emptyTitle'),
    message: t('composer.savedReplies.emptyMessage'),
    action: { label: t('composer.savedReplies.writeFirst'), onPress: openNewReply },
  };

  return (
    <Screen
      isScrollable={false}
      title={t('sections.savedReplies')}
      subtitle={
        result.status === 'ready' && t('composer.savedReplies.count', { count: result.records.length })
      }
      actions={
        <IconButton
          variant="primary"
          icon="add"
          label={t('composer.savedReplies.new')}
          onPress={openNewReply}
        />
      }
      toolbar={
        <ToolbarItem>
          <SearchInput label={t('composer.savedReplies.search')} value={filter} onChangeText={setFilter} />
        </ToolbarItem>
      }
    >
      <RecordList
        result={result}
        rows={result.records.filter(({ title, body }) => matchesFilter(`${title} ${body}`, filter))}
        renderRow={(reply) => <SavedReplyCard reply={reply} />}
        empty={filter ? { icon: 'search', title: t('common.noMatches') } : firstUseState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { maxWidth: '100%' } });
