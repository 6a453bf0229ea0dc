import { ROLES } from '@rovedesk/backend/domain/roles.js';
import { t } from 'i18next';

/** Returns the roles that `member` may give. Only an owner makes owners. */
export function getRoleOptions(member) {
  return ROLES.filter((role) => role !== 'owner' || member.role === 'owner').map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    hint: t(`members.roleHints.${role}`),
  }));
}
