import { findPartialMention } from '@rovedesk/backend/domain/mentions.js';
import { useTranslation } from 'react-i18next';
import { IconButton, Input, Row } from '../../components';
import { GUTTER } from '../../config/theme';
import { defineStyles } from '../../context/theme';
import { useTextInsertion } from '../../hooks/useTextInsertion';
import { MentionPicker } from './MentionPicker';

/** The amber note field, with its mention picker and its Send or Save button. */
export function NoteInput({ text, isEditing, onChangeText, onSubmit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { inputProps, cursorIndex, insertText } = useTextInsertion(text, onChangeText);
  const partialMention = findPartialMention(text, cursorIndex);
  const mentionButton = (
    <IconButton
      variant="plain"
      color="amber"
      icon="at"
      label={t('chat.mention')}
      onPress={() => insertText(/\S/.test(text[cursorIndex - 1] ?? '') ? ' @' : '@')}
      style={styles.mentionButton}
    />
  );

  return (
    <>
      {partialMention && (
        <MentionPicker
          prefix={partialMention.prefix}
          onSelect={({ name }) => insertText(`@${name} `, partialMention.startIndex)}
        />
      )}
      <Row align="flex-end" style={styles.row}>
        <Input
          {...inputProps}
          multiline
          autoFocus={isEditing}
          label={t('chat.noteField')}
          placeholder={t('chat.notePlaceholder')}
          value={text}
          trailing={mentionButton}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          color="amber"
          icon={isEditing ? 'checkmark' : 'arrow-up'}
          label={t(isEditing ? 'chat.saveNote' : 'chat.sendNote')}
          disabled={!text.trim()}
          onPress={onSubmit}
          style={styles.submit}
        />
      </Row>
    </>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  row: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  field: { flex: 1, borderColor: colors.accent, backgroundColor: tones.amber.fill },
  input: { minHeight: 45, maxHeight: 120 },
  mentionButton: { alignSelf: 'flex-end' },
  submit: {
    width: 48,
    height: 48,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: tones.amber.fill,
  },
}));
