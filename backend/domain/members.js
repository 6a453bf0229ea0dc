export const AVAILABILITY_STATUSES = ['available', 'busy', 'ooo'];

export const MAX_MEMBER_COUNT = 500;

// A member document stores only the preferences that the member has set.
const DEFAULT_PREFS = {
  tabs: ['inbox', 'time', 'home', 'search'],
  hidden: [],
  favourites: ['clients', 'assets', 'vault', 'sales'],
  homeOrder: [],
  startScreen: 'inbox',
  shortcuts: [],
  alertTypes: null, // null enables every type, including ones added later.
  dnd: false,
  quietStart: '22:00',
  quietEnd: '07:00',
  quietDays: [],
  urgentBypass: true,
  timeZone: 'UTC',
  theme: 'system',
  imageSenders: [],
};

export function getPrefs(member) {
  return { ...DEFAULT_PREFS, ...member.prefs };
}

export function buildMember({ workspace, name, email, role, now }) {
  return {
    workspaceId: workspace.id,
    name,
    email,
    role,
    active: true,
    status: 'available',
    prefs: { timeZone: workspace.timeZone },
    createdAt: now,
  };
}
