import { hasPermission } from './roles.js';

/** True when `member` may approve the requests of `subjectId`, or review them. Only an owner may for themselves. */
export function canDecideFor(member, subjectId) {
  return (
    hasPermission(member.role, 'workspace.manage') && (member.id !== subjectId || member.role === 'owner')
  );
}
