import { splitMentions } from '@rovedesk/backend/domain/mentions.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Column, FailedItemNotice, IconButton, Row, Text } from '../../components';
import { useSession } from '../../context/session';
import { defineStyles } from '../../context/theme';
import { usePermission } from '../../hooks/useMember';
import { useTeam } from '../../hooks/useTeam';
import { formatNames, formatTime, joinParts } from '../../utils/format';
import { HighlightedText } from '../search/HighlightedText';
import { ReactionChips } from './ReactionChips';

function NoteText({ note, isMine, highlight }) {
  const { getMember } = useTeam();
  const segments = splitMentions(note.text, note.mentions.map(getMember).filter(Boolean));
  const textColor = isMine ? 'onPrimary' : 'text';
  return (
    <Text selectable color={textColor}>
      {segments.map(({ text, startIndex, memberId }) => (
        <Text
          key={startIndex}
          variant={memberId ? 'bodyStrong' : 'body'}
          color={memberId && !isMine ? 'primary' : textColor}
        >
          <HighlightedText
            text={text}
            precedingText={note.text.slice(0, startIndex)}
            sourceId={note.id}
            highlight={highlight}
          />
        </Text>
      ))}
    </Text>
  );
}

/** `isLast` adds who has seen the note. `onOpen(noteId)` opens its actions; `onEdit(note)` edits a failed one. */
export const NoteBubble = memo(function NoteBubble({ note, isLast, highlight, onOpen, onEdit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { memberId } = useSession();
  const { getMemberName } = useTeam();
  const canReact = usePermission('desk.work');
  const authorName = getMemberName(note.authorId);
  const isMine = note.authorId === memberId;
  const isFailed = note.pending?.state === 'failed';
  const captionParts = [
    !isMine && authorName,
    formatTime(note.createdAt),
    note.editedAt && t('chat.edited'),
    note.pending?.state === 'queued' && t('chat.queued'),
  ];

  return (
    <Row align="flex-start" style={isMine && styles.reversed}>
      {!isMine && <Avatar name={authorName} size={32} />}
      <Column grow gap={3} align={isMine ? 'flex-end' : 'flex-start'}>
        <Text variant="caption" color="textMuted">
          {joinParts(captionParts)}
        </Text>
        <Row gap={0} style={[styles.fullWidth, isMine && styles.reversed]}>
          <View
            style={[
              styles.bubble,
              isMine ? styles.mine : styles.theirs,
              !isMine && note.mentions.includes(memberId) && styles.mentioned,
            ]}
          >
            <NoteText note={note} isMine={isMine} highlight={highlight} />
          </View>
          <IconButton
            variant="plain"
            color="textMuted"
            icon={canReact && !isMine ? 'happy-outline' : 'ellipsis-horizontal'}
            label={t('chat.noteActions', { name: authorName })}
            disabled={isFailed}
            onPress={() => onOpen(note.id)}
          />
        </Row>
        <ReactionChips note={note} />
        {isFailed && (
          <FailedItemNotice pending={note.pending} onEdit={() => onEdit(note)} style={styles.fullWidth} />
        )}
        {isLast && note.seenBy.length > 0 && (
          <Text variant="caption" color="textMuted">
            {t('chat.seenBy', { names: formatNames(note.seenBy.map(getMemberName)) })}
          </Text>
        )}
      </Column>
    </Row>
  );
});

const useStyles = defineStyles(({ colors }) => ({
  reversed: { flexDirection: 'row-reverse' },
  fullWidth: { alignSelf: 'stretch' },
  bubble: { flexShrink: 1, paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18, borderWidth: 1 },
  mine: { borderTopRightRadius: 4, borderColor: colors.primary, backgroundColor: colors.primary },
  theirs: { borderTopLeftRadius: 4, borderColor: colors.border, backgroundColor: colors.card },
  mentioned: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
