import { checklistCommands, processCommands } from '@rovedesk/backend/domain/commands/checklists.js';
import { radarCommands } from '@rovedesk/backend/domain/commands/radar.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rovedesk/backend/domain/dates.js';
import { parseRadarEvents } from '@rovedesk/backend/domain/radarEvents.js';
import { reportRadarEvents } from '@rovedesk/backend/services/radar.js';

const TEMPLATES = {
  'new-starter': {
    title: 'New starter',
    description: 'Start at least three working days before their first day.',
    steps: [
      'Confirm the start date, role and manager',
      'Create the account and assign a licence',
      'Add to groups and shared mailboxes',
      'Enrol and encrypt the laptop',
      'Set up multi-factor sign-in',
      'Call on day one',
    ],
  },
  leaver: {
    title: 'Leaver',
    description: 'Needs written approval from the client.',
    steps: [
      'Block sign-in and end all sessions',
      'Convert the mailbox to shared',
      'Change shared passwords',
      'Collect and wipe devices',
      'Release the licence',
    ],
  },
  maintenance: {
    title: 'Monthly server maintenance',
    description: 'Run in the agreed window.',
    steps: [
      'Restore one file from backup',
      'Install updates and restart',
      'Check disks and the event log',
      'Test the UPS',
    ],
  },
};

const RUNS = [
  { processId: 'new-starter', clientId: 'birch', memberKeys: ['tech', 'tech', 'tech2'], ageMs: 5 * HOUR_MS },
  { processId: 'leaver', clientId: 'fjord', memberKeys: ['tech2'], ageMs: DAY_MS },
  {
    processId: 'maintenance',
    clientId: 'alder',
    memberKeys: ['tech', 'tech', 'lead', 'tech'],
    ageMs: 6 * DAY_MS,
  },
];

const INCIDENTS = [
  {
    clientId: 'alder',
    condition: 'Backup failed',
    severity: 'critical',
    summary: 'The nightly job could not reach its target.',
    repeatCount: 3,
    ageMs: 50 * MINUTE_MS,
  },
  {
    clientId: 'birch',
    condition: 'Disk almost full',
    severity: 'warning',
    summary: 'Volume D: is 92% full.',
    repeatCount: 46,
    ageMs: 9 * HOUR_MS,
    status: 'acknowledged',
  },
  {
    clientId: 'dunmore',
    condition: 'Packet loss',
    severity: 'warning',
    summary: '14% loss to the gateway over 10 minutes.',
    repeatCount: 12,
    ageMs: 2 * HOUR_MS,
  },
  {
    clientId: 'cedar',
    condition: 'Restart pending',
    severity: 'info',
    summary: 'Updates are waiting for a restart.',
    repeatCount: 180,
    ageMs: 2 * DAY_MS,
    status: 'muted',
  },
  {
    clientId: 'fjord',
    condition: 'Not responding',
    severity: 'warning',
    summary: 'No answer for 5 minutes.',
    repeatCount: 4,
    ageMs: DAY_MS,
    status: 'resolved',
  },
];

function buildTemplate(processId) {
  const { steps, ...fields } = TEMPLATES[processId];
  return { ...fields, steps: steps.map((text) => ({ text })) };
}

async function seedRun(demo, { processId, clientId, memberKeys, ageMs }) {
  const checklistId = `${processId}-${clientId}`;
  const startedAt = Date.now() - ageMs;
  const input = { ...buildTemplate(processId), id: checklistId, processId, clientId };
  await demo.run(memberKeys[0], checklistCommands.start, input, { now: startedAt });
  for (const [itemIndex, memberKey] of memberKeys.entries()) {
    const tickedAt = startedAt + (itemIndex + 1) * 17 * MINUTE_MS;
    await demo.run(memberKey, checklistCommands.tick, { checklistId, itemIndex, done: true, tickedAt });
  }
}

async function seedIncident(demo, assets, { clientId, repeatCount, ageMs, status, ...fields }) {
  const clientAssets = assets.filter((asset) => asset.clientId === clientId && !asset.retired);
  const asset = clientAssets.find(({ name }) => /server|nas/i.test(name)) ?? clientAssets[0];
  const [event] = parseRadarEvents({ ...fields, client: `${clientId}.example`, asset: asset?.name });
  const firstSeenAt = Date.now() - ageMs;
  await reportRadarEvents(await demo.openScope(firstSeenAt), [event]);
  const lastSeenAt = Date.now() - Math.round(ageMs / 10);
  await reportRadarEvents(await demo.openScope(lastSeenAt), Array(repeatCount - 1).fill(event));
  if (!status) return;

  const item = (await demo.list('radarItems')).find(({ condition }) => condition === fields.condition);
  const input = { itemId: item.id, firstSeenAt, status, mutedUntil: Date.now() + 5 * DAY_MS };
  await demo.run('tech2', radarCommands.setStatus, input, { now: lastSeenAt + MINUTE_MS });
}

export async function seedOperations(demo) {
  for (const id of Object.keys(TEMPLATES))
    await demo.run('lead', processCommands.save, { ...buildTemplate(id), id });
  for (const run of RUNS) await seedRun(demo, run);
  const assets = await demo.list('assets');
  for (const incident of INCIDENTS) await seedIncident(demo, assets, incident);
}
