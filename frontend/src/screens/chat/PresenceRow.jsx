import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Row, Text } from '../../components';
import { GUTTER } from '../../config/theme';
import { useTeam } from '../../hooks/useTeam';
import { formatNames } from '../../utils/format';
import { usePresence } from './usePresence';

const MAX_AVATAR_COUNT = 3;

/** Announces the member on the ticket, and shows who else is there. The count includes the member. */
export function PresenceRow({ ticketId }) {
  const { t } = useTranslation();
  const { getMemberName } = useTeam();
  const { viewers } = usePresence(ticketId);
  if (viewers.length === 0) return null;

  const typingViewers = viewers.filter(({ typingIn }) => typingIn);
  const isTyping = typingViewers.length > 0;
  const names = formatNames(
    (isTyping ? typingViewers : viewers).map(({ memberId }) => getMemberName(memberId)),
  );
  return (
    <Row role="status" style={styles.row}>
      <Row gap={2}>
        {viewers.slice(0, MAX_AVATAR_COUNT).map(({ memberId }) => (
          <Avatar key={memberId} name={getMemberName(memberId)} size={24} />
        ))}
      </Row>
      <Text variant="smallStrong" color={isTyping ? 'amber' : 'textSecondary'} style={styles.label}>
        {t(isTyping ? 'chat.presence.typing' : 'chat.presence.viewing', {
          viewerCount: viewers.length + 1,
          names,
        })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: 4 },
  label: { flex: 1 },
});
