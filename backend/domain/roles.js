export const ROLES = ['owner', 'admin', 'lead', 'tech', 'sales', 'viewer'];

// firestore.rules repeats the read permissions; the rules tests compare the two.
const ROLES_BY_PERMISSION = {
  'workspace.read': ROLES,
  'desk.work': ['owner', 'admin', 'lead', 'tech', 'sales'],
  'site.work': ['owner', 'admin', 'lead', 'tech'],
  'sales.work': ['owner', 'admin', 'sales'],
  'reports.read': ['owner', 'admin', 'lead', 'sales'],
  'time.readAll': ['owner', 'admin', 'lead'],
  'workspace.manage': ['owner', 'admin'],
};

export function hasPermission(role, permission) {
  const roles = ROLES_BY_PERMISSION[permission];
  if (!roles) throw new Error(`Unknown permission: ${permission}`);
  return roles.includes(role);
}
