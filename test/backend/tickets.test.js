import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { describeSeenTickets, ticketCommands } from '../../backend/domain/commands/tickets.js';
import {
  MAX_BULK_TICKET_COUNT,
  MAX_LINKED_ID_COUNT,
  MAX_SUBJECT_LENGTH,
} from '../../backend/domain/tickets.js';
import { listMemberAlerts } from '../support/alerts.js';
import { startTestBackend } from '../support/backend.js';
import { openTicketByMail, seedTickets } from '../support/tickets.js';

const backend = await startTestBackend();
let workspace;

beforeEach(async () => {
  workspace = await backend.createWorkspace({
    boards: [{ id: 'projects', name: 'Projects' }],
    tags: ['network', 'security'].map((id) => ({ id, name: id, tone: 'blue' })),
  });
});

const getMemberId = (memberKey) => workspace.members[memberKey].id;
const getFirstTicket = () => workspace.get('tickets/ticket-0');
const listAlerts = (memberKey) => listMemberAlerts(workspace, memberKey);
const listEventTypes = async () => (await workspace.list('ticketEvents')).map(({ type }) => type).sort();

test('of two technicians who take a ticket together, one wins and the other is told who', async () => {
  const [ticketId] = await seedTickets(workspace, [{}]);
  const takeTicket = (memberKey) =>
    workspace.run(memberKey, ticketCommands.take, { ticketId, seenAssigneeId: null });
  const outcomes = await Promise.allSettled(['tech', 'tech2'].map(takeTicket));

  const winner = await workspace.get(`members/${(await getFirstTicket()).assigneeId}`);
  const messages = outcomes.filter(({ reason }) => reason).map(({ reason }) => reason.message);
  assert.deepEqual(messages, [`${winner.name} already has #1001.`]);
});

test('taking a ticket from the assignee that I saw succeeds without alerting me', async () => {
  const [ticketId] = await seedTickets(workspace, [{ assigneeId: getMemberId('tech2') }]);
  await workspace.run('tech', ticketCommands.take, { ticketId, seenAssigneeId: getMemberId('tech2') });
  assert.equal((await getFirstTicket()).assigneeId, getMemberId('tech'));
  assert.deepEqual(await listAlerts('tech'), []);
});

test('an event records who changed what', async () => {
  const ticketIds = await seedTickets(workspace, [{}]);
  await workspace.run('lead', ticketCommands.setPriority, { ticketIds, priority: 'high' });
  const [{ actorId, type, from, to }] = await workspace.list('ticketEvents');
  assert.deepEqual([actorId, type, from, to], [getMemberId('lead'), 'priority', 'normal', 'high']);
});

test('assigning 200 tickets sends one summary alert', async () => {
  const ticketIds = await seedTickets(workspace, Array(MAX_BULK_TICKET_COUNT).fill({}));
  await workspace.run('lead', ticketCommands.assign, { ticketIds, assigneeId: getMemberId('tech') });
  assert.ok((await workspace.list('tickets')).every(({ assigneeId }) => assigneeId === getMemberId('tech')));
  const titles = (await listAlerts('tech')).map(({ title }) => title);
  assert.deepEqual(titles, ['Lena Lowe assigned you 200 tickets']);
});

for (const [name, command, fields] of [
  ['closing', ticketCommands.setStatus, { status: 'closed' }],
  ['setting pending', ticketCommands.setStatus, { status: 'pending' }],
  ['snoozing', ticketCommands.snooze, { snoozeUntil: Date.UTC(2100, 0) }],
  ['archiving', ticketCommands.archive, {}],
]) {
  test(`${name} skips and names a ticket with unseen client mail, and changes the rest`, async () => {
    const threads = [
      await openTicketByMail(workspace, { subject: 'Scanner' }),
      await openTicketByMail(workspace),
    ];
    const input = describeSeenTickets(await Promise.all(threads.map(({ getTicket }) => getTicket())));
    await threads[0].sendFollowUp();

    const { skipped } = await workspace.run('tech', command, { ...input, ...fields });
    assert.deepEqual(skipped, [
      { id: threads[0].ticketId, number: 1001, subject: 'Scanner', reason: 'newMail' },
    ]);
    assert.equal((await threads[0].getTicket()).status, 'open');
    assert.notEqual((await threads[1].getTicket()).status, 'open');
  });
}

test('a bulk action skips a ticket that does not exist', async () => {
  const ticketIds = [...(await seedTickets(workspace, [{}])), 'gone'];
  const { skipped } = await workspace.run('lead', ticketCommands.setBoard, {
    ticketIds,
    boardId: 'projects',
  });
  assert.deepEqual(skipped, [{ id: 'gone', reason: 'missing' }]);
  assert.equal((await getFirstTicket()).boardId, 'projects');
});

test('archiving closes a ticket and clears its snooze', async () => {
  const ticketIds = await seedTickets(workspace, [{ status: 'snoozed', snoozeUntil: Date.UTC(2100, 0) }]);
  await workspace.run('tech', ticketCommands.archive, { ticketIds, seenInboundAt: {} }, { now: 5000 });
  const { status, archived, snoozeUntil, closedAt } = await getFirstTicket();
  assert.deepEqual([status, archived, snoozeUntil, closedAt], ['closed', true, null, 5000]);
  assert.deepEqual(await listEventTypes(), ['archived', 'closed']);
});

test('opening an archived ticket restores it', async () => {
  const ticketIds = await seedTickets(workspace, [{ status: 'closed', archived: true, closedAt: 5000 }]);
  await workspace.run('tech', ticketCommands.setStatus, { ticketIds, seenInboundAt: {}, status: 'open' });
  const { status, archived, closedAt } = await getFirstTicket();
  assert.deepEqual([status, archived, closedAt], ['open', false, null]);
  assert.deepEqual(await listEventTypes(), ['reopened', 'restored']);
});

for (const [description, memberKey, isKept] of [
  ['keeps its assignee', 'tech', true],
  ['loses an assignee who can no longer work tickets', 'viewer', false],
]) {
  test(`a ticket that client mail reopens ${description}`, async () => {
    const assigneeId = getMemberId(memberKey);
    const { ticketId, getTicket, sendFollowUp } = await openTicketByMail(workspace);
    await workspace.transact(({ store }) =>
      store.update(`tickets/${ticketId}`, { status: 'closed', assigneeId }),
    );
    await sendFollowUp();
    assert.equal((await getTicket()).assigneeId, isKept ? assigneeId : null);
  });
}

test('unpinning removes only my own pin', async () => {
  const [ticketId] = await seedTickets(workspace, [{ pinnedBy: ['tech', 'tech2'].map(getMemberId) }]);
  await workspace.run('tech', ticketCommands.setPinned, { ticketId, isPinned: false });
  assert.deepEqual((await getFirstTicket()).pinnedBy, [getMemberId('tech2')]);
});

test('tags that two members add are merged', async () => {
  const ticketIds = await seedTickets(workspace, [{}]);
  await workspace.run('tech', ticketCommands.changeTags, { ticketIds, addTagIds: ['network'] });
  await workspace.run('tech2', ticketCommands.changeTags, { ticketIds, addTagIds: ['security'] });
  assert.deepEqual((await getFirstTicket()).tagIds, ['network', 'security']);
});

test("changing the client removes the previous client's contacts", async () => {
  await workspace.seed({ 'clients/birch': { name: 'Birch' } });
  const [ticketId] = await seedTickets(workspace, [
    { clientId: 'alder', clientName: 'Alder', contactIds: ['dana'] },
  ]);
  await workspace.run('tech', ticketCommands.setClient, { ticketId, clientId: 'birch' });
  const { clientName, contactIds } = await getFirstTicket();
  assert.deepEqual([clientName, contactIds], ['Birch', []]);
});

test('an added contact becomes a participant', async () => {
  await workspace.seed({ 'contacts/dana': { name: 'Dana', email: 'dana@alder.example' } });
  const [ticketId] = await seedTickets(workspace, [{}]);
  await workspace.run('tech', ticketCommands.changePeople, { ticketId, addContactIds: ['dana'] });
  const { contactIds, participants } = await getFirstTicket();
  assert.deepEqual([contactIds, participants], [['dana'], ['dana@alder.example']]);
});

test('a subject is saved on one line', async () => {
  const [ticketId] = await seedTickets(workspace, [{}]);
  await workspace.run('tech', ticketCommands.setSubject, { ticketId, subject: ' Printer\r\njam ' });
  assert.equal((await getFirstTicket()).subject, 'Printer jam');
});

for (const [description, command, fields, code] of [
  ['an unknown assignee', ticketCommands.assign, { assigneeId: 'gone' }, 'invalid'],
  ['an unknown board', ticketCommands.setBoard, { boardId: 'gone' }, 'not-found'],
  ['an unknown tag', ticketCommands.changeTags, { addTagIds: ['gone'] }, 'not-found'],
  ['an unknown client', ticketCommands.setClient, { clientId: 'gone' }, 'not-found'],
  ['an unknown contact', ticketCommands.changePeople, { addContactIds: ['gone'] }, 'not-found'],
  ['an unknown follower', ticketCommands.changePeople, { addFollowerIds: ['gone'] }, 'not-found'],
  ['an unknown asset', ticketCommands.changeAssets, { addAssetIds: ['gone'] }, 'not-found'],
  [
    'a subject over the limit',
    ticketCommands.setSubject,
    { subject: 'x'.repeat(MAX_SUBJECT_LENGTH + 1) },
    'invalid',
  ],
  [
    'a bulk action over the limit',
    ticketCommands.setBoard,
    { ticketIds: Array(MAX_BULK_TICKET_COUNT + 1).fill('t'), boardId: null },
    'invalid',
  ],
]) {
  test(`${description} is rejected`, async () => {
    const ticketIds = await seedTickets(workspace, [{}]);
    await assert.rejects(workspace.run('tech', command, { ticketId: ticketIds[0], ticketIds, ...fields }), {
      code,
    });
  });
}

test('a list on a ticket cannot grow past its limit', async () => {
  const tagIds = Array.from({ length: MAX_LINKED_ID_COUNT }, (_, index) => `tag-${index}`);
  const input = { ticketIds: await seedTickets(workspace, [{ tagIds }]), addTagIds: ['network'] };
  await assert.rejects(workspace.run('tech', ticketCommands.changeTags, input), { code: 'limit' });
});

for (const [field, command, inputField, collection] of [
  ['contactIds', ticketCommands.changePeople, 'addContactIds', 'contacts'],
  ['followerIds', ticketCommands.changePeople, 'addFollowerIds', 'members'],
  ['assetIds', ticketCommands.changeAssets, 'addAssetIds', 'assets'],
]) {
  test(`a ticket has at most 50 ${field}`, async () => {
    const ids = Array.from({ length: 50 }, (_, index) => `record-${index}`);
    const [ticketId] = await seedTickets(workspace, [{ [field]: ids }]);
    await workspace.seed({ [`${collection}/extra`]: { name: 'Extra' } });

    await assert.rejects(workspace.run('tech', command, { ticketId, [inputField]: ['extra'] }), {
      code: 'limit',
    });
  });
}

test('adding a contact does not add a 201st participant', async () => {
  const participants = Array.from({ length: 200 }, (_, index) => `person${index}@alder.example`);
  const [ticketId] = await seedTickets(workspace, [{ participants }]);
  await workspace.seed({ 'contacts/dana': { name: 'Dana', email: 'dana@alder.example' } });

  await workspace.run('tech', ticketCommands.changePeople, { ticketId, addContactIds: ['dana'] });

  assert.equal((await getFirstTicket()).participants.length, 200);
});

test('a viewer cannot be assigned a ticket', async () => {
  const input = { ticketIds: await seedTickets(workspace, [{}]), assigneeId: getMemberId('viewer') };
  await assert.rejects(workspace.run('lead', ticketCommands.assign, input), { code: 'invalid' });
});

test('a viewer can run no ticket command', async () => {
  for (const command of Object.values(ticketCommands)) {
    await assert.rejects(workspace.run('viewer', command, {}), { code: 'forbidden' }, command.name);
  }
});
