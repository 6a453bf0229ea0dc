import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MAX_STEP_COUNT } from '../../backend/domain/checklists.js';
import { buildClient } from '../../backend/domain/clients.js';
import { checklistCommands, processCommands } from '../../backend/domain/commands/checklists.js';
import { queryProcesses } from '../../backend/domain/queries/checklists.js';
import { buildTicket } from '../../backend/domain/tickets.js';
import { startTestBackend } from '../support/backend.js';
import { LEAVER_TEMPLATE } from '../support/operations.js';

const TICKED_AT = Date.parse('2024-03-05T10:00Z');

const backend = await startTestBackend();
let workspace;

function startRun(fields) {
  return workspace.run('tech', checklistCommands.start, {
    ...LEAVER_TEMPLATE,
    processId: 'leaver',
    ...fields,
  });
}

function tickItem(memberKey, itemIndex, done = true) {
  return workspace.run(memberKey, checklistCommands.tick, {
    checklistId: 'run',
    itemIndex,
    done,
    tickedAt: TICKED_AT,
  });
}

const getRun = () => workspace.get('checklists/run');
const saveTemplate = (fields) =>
  workspace.run('lead', processCommands.save, { ...LEAVER_TEMPLATE, id: 'leaver', ...fields });

beforeEach(async () => {
  workspace = await backend.createWorkspace();
  await workspace.seed({ 'clients/alder': buildClient({ name: 'Alder' }) });
  await startRun({ id: 'run', clientId: 'alder' });
});

test('a tick records its member and the time of the tap', async () => {
  await tickItem('tech', 0);
  assert.deepEqual((await getRun()).ticks, {
    0: { memberId: workspace.members.tech.id, tickedAt: TICKED_AT },
  });
});

test('two members ticking together lose nothing', async () => {
  await Promise.all([tickItem('tech', 0), tickItem('tech2', 1)]);
  const { items, status } = await getRun();
  assert.deepEqual([items.map(({ done }) => done), status], [[true, true], 'complete']);
});

test('the first tick of a step stands', async () => {
  await tickItem('tech', 0);
  await tickItem('tech2', 0);
  assert.equal((await getRun()).ticks[0].memberId, workspace.members.tech.id);
});

test('unticking a step reopens a complete run', async () => {
  await tickItem('tech', 0);
  await tickItem('tech', 1);
  await tickItem('tech', 1, false);
  assert.equal((await getRun()).status, 'active');
});

test('a tick beyond the last step is refused', async () => {
  await assert.rejects(tickItem('tech', 2), { code: 'not-found' });
});

test('a tick on a deleted run is refused', async () => {
  await workspace.run('lead', checklistCommands.delete, { checklistId: 'run' });
  await assert.rejects(tickItem('tech', 0), /has been deleted/);
});

test('a viewer cannot change templates or runs', async () => {
  for (const command of [...Object.values(processCommands), ...Object.values(checklistCommands)]) {
    await assert.rejects(workspace.run('viewer', command, {}), { code: 'forbidden' });
  }
});

test('every other role can tick', async () => {
  for (const memberKey of ['owner', 'admin', 'lead', 'tech', 'sales']) {
    await assert.doesNotReject(tickItem(memberKey, 0));
  }
});

test("a run for a ticket takes the ticket's client", async () => {
  await workspace.seed({
    'tickets/t1': buildTicket({ number: 1001, clientId: 'alder', clientName: 'Alder' }, 0),
  });
  await startRun({ id: 'ticket-run', ticketId: 't1' });
  const { clientId, ticketNumber } = await workspace.get('checklists/ticket-run');
  assert.deepEqual([clientId, ticketNumber], ['alder', 1001]);
});

test('a run needs a client or a ticket', async () => {
  await assert.rejects(startRun({ id: 'orphan' }), { field: 'clientId' });
});

test('editing a template leaves its runs alone', async () => {
  await saveTemplate({ steps: [{ text: 'Something else' }] });
  assert.equal((await getRun()).items[0].text, 'Block sign-in');
});

test('a template with too many steps is refused', async () => {
  await assert.rejects(saveTemplate({ steps: Array(MAX_STEP_COUNT + 1).fill({ text: 'Step' }) }), {
    field: 'steps',
  });
});

for (const [field, fields] of [
  ['title', { title: 'x'.repeat(121) }],
  ['description', { description: 'x'.repeat(501) }],
  ['steps.0.text', { steps: [{ text: 'x'.repeat(301) }] }],
]) {
  test(`a template whose ${field} is too long is refused`, async () => {
    await assert.rejects(saveTemplate(fields), { field });
  });
}

test('the template picker lists at most 200 templates', async () => {
  const entries = Array.from({ length: 201 }, (_, index) => [`processes/p${index}`, { sortName: 'leaver' }]);
  await workspace.seed(Object.fromEntries(entries));
  assert.equal((await workspace.find(queryProcesses())).length, 200);
});
