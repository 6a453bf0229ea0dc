import { REACTION_EMOJIS } from '@rovedesk/backend/domain/notes.js';
import { useTranslation } from 'react-i18next';
import { ListRow, Row, Sheet, Text, Touchable } from '../../components';
import { GUTTER } from '../../config/theme';
import { useSession } from '../../context/session';
import { defineStyles } from '../../context/theme';
import { usePermission } from '../../hooks/useMember';
import { useTeam } from '../../hooks/useTeam';
import { useReactionToggle } from './useReactionToggle';

/** A note's reactions, who has seen it, and Edit for its author. */
export function NoteSheet({ note, onEdit, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { memberId } = useSession();
  const { getMemberName } = useTeam();
  const canWrite = usePermission('desk.work');
  const { hasReacted, toggleReaction } = useReactionToggle(note);
  const joinNames = (memberIds) => memberIds.map(getMemberName).join(', ');

  function handleReaction(emoji) {
    onClose();
    toggleReaction(emoji);
  }

  function handleEdit() {
    onClose();
    onEdit(note);
  }

  return (
    <Sheet
      isPadded={false}
      title={t('chat.noteBy', { name: getMemberName(note.authorId) })}
      onClose={onClose}
    >
      {canWrite && (
        <Row gap={6} style={styles.emojis}>
          {REACTION_EMOJIS.map((emoji) => (
            <Touchable
              key={emoji}
              role="checkbox"
              aria-checked={hasReacted(emoji)}
              aria-label={t('chat.reactWith', { emoji })}
              onPress={() => handleReaction(emoji)}
              style={[styles.emoji, hasReacted(emoji) && styles.selected]}
            >
              <Text variant="figure" allowFontScaling={false}>
                {emoji}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
      {canWrite && note.authorId === memberId && (
        <ListRow icon="create" label={t('chat.editNote')} onPress={handleEdit} />
      )}
      <ListRow
        icon="checkmark-done"
        tone="green"
        labelLines={0}
        label={
          note.seenBy.length > 0 ? t('chat.seenBy', { names: joinNames(note.seenBy) }) : t('chat.notSeen')
        }
      />
      {REACTION_EMOJIS.filter((emoji) => note.reactions[emoji]?.length > 0).map((emoji) => (
        <ListRow
          key={emoji}
          labelLines={0}
          label={joinNames(note.reactions[emoji])}
          leading={
            <Text variant="title" style={styles.leadingEmoji}>
              {emoji}
            </Text>
          }
        />
      ))}
    </Sheet>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  emojis: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  emoji: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  leadingEmoji: { minWidth: 36, textAlign: 'center' },
}));
