import { REACTION_EMOJIS } from '@rovedesk/backend/domain/notes.js';
import { View } from 'react-native';
import { Row, Text, Touchable } from '../../components';
import { TOUCH_TARGET } from '../../config/theme';
import { defineStyles } from '../../context/theme';
import { usePermission } from '../../hooks/useMember';
import { useReactionToggle } from './useReactionToggle';

export function ReactionChips({ note }) {
  const styles = useStyles();
  const canReact = usePermission('desk.work');
  const { hasReacted, toggleReaction } = useReactionToggle(note);
  const emojis = REACTION_EMOJIS.filter((emoji) => note.reactions[emoji]?.length > 0);
  if (emojis.length === 0) return null;

  function renderChip(emoji) {
    const Target = canReact ? Touchable : View;
    const toggleProps = {
      role: 'checkbox',
      'aria-checked': hasReacted(emoji),
      onPress: () => toggleReaction(emoji),
    };
    return (
      <Target key={emoji} {...(canReact && toggleProps)} style={styles.target}>
        <View style={[styles.chip, hasReacted(emoji) && styles.selected]}>
          <Text variant="smallStrong" color="textSecondary">
            {emoji} {note.reactions[emoji].length}
          </Text>
        </View>
      </Target>
    );
  }

  return (
    <Row wrap gap={4} style={styles.row}>
      {emojis.map(renderChip)}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { marginVertical: -7 },
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', paddingVertical: 7 },
  chip: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
