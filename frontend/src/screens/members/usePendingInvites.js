import { memberCommands } from '@rovedesk/backend/domain/commands/members.js';
import { useServerRead } from '../../hooks/useFetchedValue';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';

/** Returns the `invitedIds` of the members who have not yet accepted their invite. */
export function usePendingInvites() {
  const { value, retry } = useServerRead(memberCommands.listPendingInvites, {});
  useRefocusEffect(retry);
  return { invitedIds: value?.memberIds ?? [], refreshInvites: retry };
}
