/** The version of the Firestore layout under a workspace. A change to stored shapes raises it. */
const WORKSPACE_FORMAT_VERSION = 1;

export const ENTITLEMENTS_PATH = 'settings/entitlements';
export const TEST_MAIL_PATH = 'settings/testMail';

export function buildWorkspace({ name, deskAddress, timeZone, currency = 'USD' }) {
  return {
    formatVersion: WORKSPACE_FORMAT_VERSION,
    name,
    deskName: `${name} Support`,
    deskAddress,
    maxMessageMegabytes: 35,
    timeZone,
    businessHours: { days: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' },
    slaHours: { urgent: 1, high: 4, normal: 8, low: 16 },
    boards: [],
    tags: [],
    currency,
    timeIncrement: 6,
    workTypes: ['Remote support', 'On site', 'Project'],
    tiers: ['Standard'],
  };
}
