import { createForbiddenError } from '../domain/errors.js';
import { hasPermission } from '../domain/roles.js';

export function assertPermission(member, permission) {
  if (!hasPermission(member.role, permission)) throw createForbiddenError();
}
