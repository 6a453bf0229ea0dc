import { matchesFilter } from '@rovedesk/backend/domain/text.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Avatar, ListRow } from '../../components';
import { useSession } from '../../context/session';
import { useTeam } from '../../hooks/useTeam';

const MAX_SUGGESTION_COUNT = 20;

/** Lists the teammates whose name matches `prefix`, above the note field and without closing the keyboard. */
export function MentionPicker({ prefix, onSelect }) {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const suggestions = useTeam()
    .activeMembers.filter(
      ({ id, name }) => id !== memberId && matchesFilter(name, prefix) && prefix !== `${name} `,
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {suggestions.map((member) => (
        <ListRow
          key={member.id}
          aria-label={t('chat.mentionMember', { name: member.name })}
          leading={<Avatar name={member.name} status={member.status} />}
          label={member.name}
          hint={`${t(`roles.${member.role}`)} · ${t(`availability.${member.status}`)}`}
          trailing={null}
          onPress={() => onSelect(member)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0, maxHeight: 148 } });
