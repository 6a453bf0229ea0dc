import assert from 'node:assert/strict';
import { test } from 'node:test';
import { workspaceCommands } from '../../backend/domain/commands/workspace.js';
import { WORKSPACE_PATH } from '../../backend/domain/paths.js';
import { TEST_MAIL_PATH } from '../../backend/domain/workspace.js';
import { startTestBackend } from '../support/backend.js';

const backend = await startTestBackend();

const SCHEDULE = {
  timeZone: 'Europe/Berlin',
  businessHours: { days: [1, 2, 3], start: '08:00', end: '16:00' },
  slaHours: { urgent: '0,5', high: '2', normal: 8, low: 16 },
};

const INVALID_SCHEDULES = {
  timeZone: { timeZone: 'Mars/Olympus' },
  'businessHours.days': { businessHours: { ...SCHEDULE.businessHours, days: [] } },
  'businessHours.end': { businessHours: { ...SCHEDULE.businessHours, end: '08:00' } },
  'slaHours.low': { slaHours: { ...SCHEDULE.slaHours, low: '1,000' } },
};

test('SLA hours typed with a decimal comma are stored as numbers', async () => {
  const workspace = await backend.createWorkspace();

  await workspace.run('admin', workspaceCommands.setSchedule, SCHEDULE);

  assert.deepEqual((await workspace.get(WORKSPACE_PATH)).slaHours, {
    urgent: 0.5,
    high: 2,
    normal: 8,
    low: 16,
  });
});

for (const [field, changes] of Object.entries(INVALID_SCHEDULES)) {
  test(`an invalid ${field} is refused`, async () => {
    const workspace = await backend.createWorkspace();

    await assert.rejects(workspace.run('admin', workspaceCommands.setSchedule, { ...SCHEDULE, ...changes }), {
      field,
    });
  });
}

const DESK = { name: 'Test MSP', deskName: 'Desk', deskAddress: 'desk@msp.example', maxMessageMegabytes: 35 };
const buildSchedule = (urgent) => ({ ...SCHEDULE, slaHours: { ...SCHEDULE.slaHours, urgent } });

for (const [description, command, input] of [
  ['a company name of 101 characters', workspaceCommands.setDesk, { ...DESK, name: 'x'.repeat(101) }],
  ['a desk name of 101 characters', workspaceCommands.setDesk, { ...DESK, deskName: 'x'.repeat(101) }],
  ['a mail limit of 101 MiB', workspaceCommands.setDesk, { ...DESK, maxMessageMegabytes: 101 }],
  ['an SLA target of 0.24 hours', workspaceCommands.setSchedule, buildSchedule(0.24)],
  ['an SLA target of 1,001 hours', workspaceCommands.setSchedule, buildSchedule(1001)],
  ['a tag of 41 characters', workspaceCommands.saveLabel, { list: 'tags', id: 't', name: 'x'.repeat(41) }],
]) {
  test(`${description} is refused`, () => {
    assert.equal(command.schema.safeParse(input).error.issues.length, 1);
  });
}

test('a second tag with the same name is refused', async () => {
  const workspace = await backend.createWorkspace({ tags: [{ id: 'a', name: 'Réseau', tone: 'blue' }] });

  await assert.rejects(
    workspace.run('admin', workspaceCommands.saveLabel, { list: 'tags', id: 'b', name: 'reseau' }),
    { code: 'exists' },
  );
});

for (const list of ['boards', 'tags']) {
  test(`a workspace has at most 100 ${list}`, async () => {
    const labels = Array.from({ length: 100 }, (_, index) => ({ id: `l${index}`, name: `Label ${index}` }));
    const workspace = await backend.createWorkspace({ [list]: labels });

    await assert.rejects(
      workspace.run('admin', workspaceCommands.saveLabel, { list, id: 'extra', name: 'Extra' }),
      { code: 'limit' },
    );
  });
}

test('a test mail comes from the desk name and address', async () => {
  const workspace = await backend.createWorkspace();
  await workspace.run('admin', workspaceCommands.setDesk, {
    name: 'Oak IT',
    deskName: 'Oak, Help',
    deskAddress: 'help@oak.example',
    maxMessageMegabytes: 35,
  });

  await workspace.run('admin', workspaceCommands.sendTestMail, {});
  await workspace.drainJobs();

  assert.deepEqual(backend.smtp.mails[0].from, { name: 'Oak, Help', address: 'help@oak.example' });
});

test("a refused test mail records the mail server's reason", async () => {
  const workspace = await backend.createWorkspace();
  backend.smtp.hooks.onRecipient = () =>
    Promise.reject(Object.assign(new Error('Relay denied'), { responseCode: 554 }));

  await workspace.run('admin', workspaceCommands.sendTestMail, {});
  await workspace.drainJobs();

  assert.match((await workspace.get(TEST_MAIL_PATH)).reason, /Relay denied/);
});
