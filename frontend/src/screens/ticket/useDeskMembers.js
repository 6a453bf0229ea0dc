import { hasPermission } from '@rovedesk/backend/domain/roles.js';
import { useTeam } from '../../hooks/useTeam';

/** Returns the active members who can work tickets, by name. */
export function useDeskMembers() {
  return useTeam().activeMembers.filter(({ role }) => hasPermission(role, 'desk.work'));
}
