import { getPrefs } from '@rovedesk/backend/domain/members.js';
import { hasPermission } from '@rovedesk/backend/domain/roles.js';

export const MAX_TAB_COUNT = 5;
export const SECTION_GROUPS = ['desk', 'site', 'business', 'team', 'account'];

// Tabs, More, favourites, the start screen, icon shortcuts and the deep-link gate all read this table.
// `routeName` is the section's file in app/(tabs); `detailRoutes` are its top-level directories in app/.
// The label is the string `sections.<id>`. A section that `isPermanent` cannot be hidden.
export const SECTIONS = [
  { id: 'home', group: 'desk', icon: 'home', tone: 'primary' },
  { id: 'inbox', group: 'desk', icon: 'file-tray', tone: 'blue', detailRoutes: ['tickets'] },
  { id: 'search', group: 'desk', icon: 'search', tone: 'purple' },
  { id: 'alerts', group: 'desk', icon: 'notifications', tone: 'red' },
  {
    id: 'time',
    group: 'desk',
    icon: 'time',
    tone: 'green',
    permission: 'desk.work',
    detailRoutes: ['time-entries'],
  },
  {
    id: 'savedReplies',
    group: 'desk',
    icon: 'chatbox-ellipses',
    tone: 'amber',
    permission: 'desk.work',
    routeName: 'saved-replies',
    detailRoutes: ['saved-reply'],
  },
  { id: 'clients', group: 'site', icon: 'business', tone: 'blue', detailRoutes: ['client', 'contacts'] },
  // Expo's web server reserves the path /assets.
  {
    id: 'assets',
    group: 'site',
    icon: 'hardware-chip',
    tone: 'green',
    routeName: 'inventory',
    detailRoutes: ['asset', 'scan', 'label'],
  },
  {
    id: 'vault',
    group: 'site',
    icon: 'key',
    tone: 'amber',
    permission: 'site.work',
    detailRoutes: ['passwords'],
  },
  { id: 'radar', group: 'site', icon: 'pulse', tone: 'red', detailRoutes: ['radar-items'] },
  {
    id: 'processes',
    group: 'site',
    icon: 'checkbox',
    tone: 'purple',
    detailRoutes: ['process', 'checklists'],
  },
  {
    id: 'sales',
    group: 'business',
    icon: 'pricetags',
    tone: 'green',
    permission: 'sales.work',
    detailRoutes: ['quotes', 'invoices', 'contracts', 'agreements'],
  },
  { id: 'renewals', group: 'business', icon: 'calendar', tone: 'amber' },
  {
    id: 'dashboards',
    group: 'business',
    icon: 'stats-chart',
    tone: 'blue',
    permission: 'reports.read',
    detailRoutes: ['dashboard'],
  },
  {
    id: 'reports',
    group: 'business',
    icon: 'document-text',
    tone: 'purple',
    permission: 'reports.read',
    detailRoutes: ['report'],
  },
  {
    id: 'hr',
    group: 'team',
    icon: 'id-card',
    tone: 'purple',
    permission: 'desk.work',
    detailRoutes: ['time-off', 'timesheets'],
  },
  { id: 'people', group: 'team', icon: 'people', tone: 'blue', detailRoutes: ['person', 'reviews'] },
  {
    id: 'members',
    group: 'team',
    icon: 'person-add',
    tone: 'green',
    permission: 'workspace.manage',
    detailRoutes: ['member'],
  },
  {
    id: 'workspace',
    group: 'team',
    icon: 'construct',
    tone: 'grey',
    permission: 'workspace.manage',
    detailRoutes: ['workspace-settings'],
  },
  { id: 'import', group: 'team', icon: 'swap-vertical', tone: 'amber', permission: 'workspace.manage' },
  { id: 'outbox', group: 'account', icon: 'cloud-upload', tone: 'blue', isPermanent: true },
  {
    id: 'settings',
    group: 'account',
    icon: 'settings',
    tone: 'grey',
    isPermanent: true,
    detailRoutes: ['preferences'],
  },
].map(({ id, routeName = id, ...section }) => ({
  id,
  routeName,
  path: `/${routeName}`,
  permission: 'workspace.read',
  detailRoutes: [],
  isPermanent: false,
  ...section,
}));

/** Returns the section that owns a navigator's `routeName`, such as `quotes/[id]`. */
export function findSectionByRoute(routeName) {
  const [firstSegment] = routeName.split('/');
  return SECTIONS.find((section) => [section.routeName, ...section.detailRoutes].includes(firstSegment));
}

export function getAllowedSections(member) {
  return SECTIONS.filter((section) => hasPermission(member.role, section.permission));
}

export function getVisibleSections(member) {
  const { hidden } = getPrefs(member);
  return getAllowedSections(member).filter((section) => section.isPermanent || !hidden.includes(section.id));
}

/** Maps `sectionIds` to sections, in order, dropping those that are hidden or that the role has lost. */
export function resolveSections(member, sectionIds) {
  const visibleSections = getVisibleSections(member);
  return sectionIds.map((id) => visibleSections.find((section) => section.id === id)).filter(Boolean);
}

export function getTabSections(member) {
  return resolveSections(member, getPrefs(member).tabs);
}

export function getStartPath(member) {
  const { startScreen, tabs } = getPrefs(member);
  return resolveSections(member, [startScreen, ...tabs])[0]?.path ?? '/more';
}
