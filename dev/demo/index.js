import { buildWorkspace } from '@rovedesk/backend/domain/workspace.js';
import { readFileSync } from 'node:fs';
import { DEMO_WORKSPACE_ID } from '../settings.js';
import { createWorkspaceDriver } from '../workspaceDriver.js';
import { seedAlerts } from './alerts.js';
import { seedAssets } from './assets.js';
import { seedChat } from './chat.js';
import { seedClients } from './clients.js';
import { seedHistory } from './history.js';
import { seedHr } from './hr.js';
import { seedOperations } from './operations.js';
import { seedRates } from './rates.js';
import { seedSales } from './sales.js';
import { seedSavedReplies } from './savedReplies.js';
import { seedTickets } from './tickets.js';
import { seedTime } from './time.js';

export const DEMO_LOGINS = JSON.parse(readFileSync(new URL('../logins.json', import.meta.url), 'utf8'));

// In dependency order. Each step receives the workspace driver.
const SEED_STEPS = [
  seedClients,
  seedRates,
  seedTickets,
  seedSavedReplies,
  seedChat,
  seedAssets,
  seedTime,
  seedSales,
  seedOperations,
  seedHr,
  seedHistory,
  seedAlerts,
];

const COMPLETION_PATH = 'demo/completion';

const WORKSPACE_FIELDS = {
  ...buildWorkspace({
    name: 'Harbourline IT',
    deskAddress: 'help@harbourline.example',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  }),
  tiers: ['Standard', 'Premium'],
  boards: [
    { id: 'service-desk', name: 'Service desk' },
    { id: 'projects', name: 'Projects' },
    { id: 'procurement', name: 'Procurement' },
  ],
  tags: [
    { id: 'network', name: 'Network', tone: 'blue' },
    { id: 'security', name: 'Security', tone: 'red' },
    { id: 'hardware', name: 'Hardware', tone: 'amber' },
    { id: 'onboarding', name: 'Onboarding', tone: 'green' },
    { id: 'microsoft-365', name: 'Microsoft 365', tone: 'purple' },
  ],
};

/** Keys members by role. The second technician is `tech2`. */
function buildMembers() {
  const members = {};
  for (const login of DEMO_LOGINS) {
    const key = login.role in members ? `${login.role}2` : login.role;
    members[key] = { ...login, id: `demo-${key}` };
  }
  return members;
}

export async function hasDemoWorkspace({ db }) {
  return (await db.doc(`workspaces/${DEMO_WORKSPACE_ID}/${COMPLETION_PATH}`).get()).exists;
}

export async function seedDemoWorkspace(services) {
  // An interrupted run can have left part of a workspace behind.
  await services.db.recursiveDelete(services.db.doc(`workspaces/${DEMO_WORKSPACE_ID}`));
  const members = buildMembers();
  const demo = await createWorkspaceDriver({
    services,
    workspaceId: DEMO_WORKSPACE_ID,
    fields: WORKSPACE_FIELDS,
    members,
  });
  await Promise.all(Object.keys(members).map(demo.createLogin));
  for (const seedStep of SEED_STEPS) await seedStep(demo);
  await demo.sweep();
  await demo.seed({ [COMPLETION_PATH]: { completedAt: Date.now() } });
}
