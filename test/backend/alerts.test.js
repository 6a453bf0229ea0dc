import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { unregisterDevice } from '../../backend/controllers/alert.controller.js';
import { alertCommands } from '../../backend/domain/commands/alerts.js';
import { DAY_MS, HOUR_MS } from '../../backend/domain/dates.js';
import { buildTicket } from '../../backend/domain/tickets.js';
import { alertRole, alertTicketWatchers, createAlerts } from '../../backend/services/alerts.js';
import { receiveMail } from '../../backend/services/inbound/receiveMail.js';
import { listMemberAlerts } from '../support/alerts.js';
import { startTestBackend } from '../support/backend.js';
import { buildRawMail } from '../support/buildMail.js';

const backend = await startTestBackend();
let workspace;

beforeEach(async () => {
  workspace = await backend.createWorkspace();
});

const getMemberId = (memberKey) => workspace.members[memberKey].id;
const listAlerts = (memberKey) => listMemberAlerts(workspace, memberKey);
const updateRecord = (path, fields) => workspace.transact(({ store }) => store.update(path, fields));
const updateMember = (memberKey, fields) => updateRecord(`members/${getMemberId(memberKey)}`, fields);

async function listAlertedMemberKeys() {
  const memberKeys = Object.keys(workspace.members);
  const alertLists = await Promise.all(memberKeys.map(listAlerts));
  return memberKeys.filter((_, index) => alertLists[index].length > 0);
}

function raiseAlerts(memberKeys, alerts, options) {
  const defaults = { type: 'clientReplied', title: 'Printer', recipientIds: memberKeys.map(getMemberId) };
  return workspace.transact(
    (context) => Promise.all(alerts.map((alert) => createAlerts(context, { ...defaults, ...alert }))),
    options,
  );
}

function alertWatchers(ticketFields, { type = 'clientReplied', actor = null } = {}) {
  const ticket = { ...buildTicket({ number: 1001, subject: 'Printer', ...ticketFields }, 0), id: 't1' };
  return workspace.transact((context) => alertTicketWatchers({ ...context, member: actor }, ticket, type));
}

test('a ticket alert goes to the assignee and followers', async () => {
  await alertWatchers({ assigneeId: getMemberId('tech'), followerIds: [getMemberId('sales')] });
  assert.deepEqual(await listAlertedMemberKeys(), ['tech', 'sales']);
});

test('an unassigned ticket alerts the leads', async () => {
  await alertWatchers({});
  assert.deepEqual(await listAlertedMemberKeys(), ['lead']);
});

test('with no active lead, an unassigned ticket alerts owners and admins', async () => {
  await updateMember('lead', { active: false });
  await alertWatchers({});
  assert.deepEqual(await listAlertedMemberKeys(), ['owner', 'admin']);
});

test('nobody is alerted of their own action', async () => {
  await alertWatchers({ assigneeId: getMemberId('tech') }, { actor: workspace.members.tech });
  assert.deepEqual(await listAlertedMemberKeys(), []);
});

for (const [priority, type, expected] of [
  ['urgent', 'clientReplied', true],
  ['low', 'slaBreached', true],
  ['high', 'slaAtRisk', false],
]) {
  test(`${type} at priority ${priority} has urgent ${expected}`, async () => {
    await alertWatchers({ priority }, { type });
    assert.equal((await listAlerts('lead'))[0].urgent, expected);
  });
}

test('a role alert reaches every role with the permission', async () => {
  await workspace.transact((context) =>
    alertRole(context, 'sales.work', { type: 'renewalDue', title: 'Care' }),
  );
  assert.deepEqual(await listAlertedMemberKeys(), ['owner', 'admin', 'sales']);
});

test('a sales alert skips a recipient whose role cannot see sales', async () => {
  await raiseAlerts(['tech', 'sales'], [{ type: 'quoteDecided' }]);
  assert.deepEqual(await listAlertedMemberKeys(), ['sales']);
});

test('the alerts of one transaction share one push job', async () => {
  await raiseAlerts(['tech', 'lead'], [{}, {}, {}]);
  assert.equal((await workspace.list('jobs')).filter(({ type }) => type === 'alert.push').length, 1);
  await workspace.drainJobs();
  assert.equal(backend.pushes.length, 6);
});

test('quiet hours in Auckland push 1 urgent alert, list all 31 and replay none', async () => {
  const now = Date.parse('2030-03-09T02:00+13:00');
  const quietHours = { quietDays: [5], quietStart: '22:00', quietEnd: '07:00', timeZone: 'Pacific/Auckland' };
  await updateMember('tech', { prefs: { ...quietHours, urgentBypass: true } });

  await raiseAlerts(['tech'], [...Array(30).fill({}), { title: 'Outage', urgent: true }], { now });
  await workspace.drainJobs(now);
  await workspace.sweep(now + 8 * HOUR_MS);
  await workspace.drainJobs(now + 8 * HOUR_MS);

  assert.deepEqual(
    backend.pushes.map(({ alert }) => alert.title),
    ['Outage'],
  );
  assert.equal((await listAlerts('tech')).length, 31);
});

test('a job that runs after quiet hours does not push what they held', async () => {
  const now = Date.parse('2030-03-09T02:00Z');
  await updateMember('tech', { 'prefs.quietDays': [5] });
  await raiseAlerts(['tech'], [{}], { now });
  await workspace.drainJobs(now + 8 * HOUR_MS);
  assert.deepEqual(backend.pushes, []);
});

test('mail on the closed ticket of an absent assignee reopens it and alerts a lead', async () => {
  const deliverMail = async (fields) => receiveMail(await workspace.openScope(), await buildRawMail(fields));
  const { ticketId } = await deliverMail({ messageId: '<first@alder.example>', text: 'It is broken.' });
  await updateRecord(`tickets/${ticketId}`, { status: 'closed', assigneeId: getMemberId('tech') });
  await updateMember('tech', { status: 'ooo' });
  await workspace.drainJobs();

  await deliverMail({ inReplyTo: '<first@alder.example>', text: 'Broken again.' });
  await workspace.drainJobs();

  const pushes = backend.pushes.filter(({ alert }) => alert.body.includes('Broken again.'));
  assert.equal((await workspace.get(`tickets/${ticketId}`)).status, 'open');
  assert.deepEqual(
    pushes.map(({ memberId }) => memberId),
    [getMemberId('lead')],
  );
});

test('a retry repeats only the push that failed', async (context) => {
  const send = context.mock.fn(async () => {});
  send.mock.mockImplementationOnce(() => Promise.reject(new Error('Vendor unavailable')));
  workspace = await backend.createWorkspace({}, { push: { send } });
  await raiseAlerts(['tech', 'lead'], [{}]);

  await workspace.drainJobs();
  await workspace.drainJobs(Date.now() + HOUR_MS);

  const [failedId, , ...retriedIds] = send.mock.calls.map((call) => call.arguments[0]);
  assert.deepEqual(retriedIds, [failedId]);
});

test('with no PushService an alert is listed and no job is enqueued', async () => {
  workspace = await backend.createWorkspace({}, { push: null });
  await workspace.drainJobs();
  await raiseAlerts(['tech'], [{}]);
  assert.equal((await listAlerts('tech')).length, 1);
  assert.deepEqual(await workspace.list('jobs'), []);
});

test('mark all read covers several pages and spares newer alerts', async () => {
  const now = Date.now();
  await raiseAlerts(['tech'], Array(120).fill({}), { now: now - DAY_MS });
  await raiseAlerts(['tech'], [{ title: 'Newer' }], { now });

  await workspace.run('tech', alertCommands.markAllRead, { createdUntil: now - DAY_MS });
  await workspace.drainJobs();

  const unreadAlerts = (await listAlerts('tech')).filter(({ readAt }) => readAt === null);
  assert.deepEqual(
    unreadAlerts.map(({ title }) => title),
    ['Newer'],
  );
});

async function registerDevice(memberKey, token = 'phone/1') {
  const registration = { workspaceId: workspace.id, token, secret: randomUUID() };
  await workspace.run(memberKey, alertCommands.registerDevice, registration);
  return registration;
}

const listDeviceMemberIds = async () => (await workspace.list('devices')).map(({ memberId }) => memberId);

test('a device belongs to the member who registered it last', async () => {
  await registerDevice('tech');
  await registerDevice('viewer');
  assert.deepEqual(await listDeviceMemberIds(), [getMemberId('viewer')]);
});

test('a device is unregistered by its secret, with nobody signed in', async () => {
  await unregisterDevice(workspace.services, await registerDevice('tech'));
  assert.deepEqual(await listDeviceMemberIds(), []);
});

test('a push token with the wrong secret unregisters nothing', async () => {
  await unregisterDevice(workspace.services, { ...(await registerDevice('tech')), secret: randomUUID() });
  assert.deepEqual(await listDeviceMemberIds(), [getMemberId('tech')]);
});

test("a late removal leaves the next member's registration of the same device", async () => {
  const firstRegistration = await registerDevice('tech');
  await registerDevice('tech2');
  await unregisterDevice(workspace.services, firstRegistration);
  assert.deepEqual(await listDeviceMemberIds(), [getMemberId('tech2')]);
});

test('a removal whose workspaceId is a path is refused', async () => {
  const input = { ...(await registerDevice('tech')), workspaceId: `${workspace.id}/members/m` };
  await assert.rejects(unregisterDevice(workspace.services, input), { field: 'workspaceId' });
});

test('a push token of over 4,096 characters is refused', async () => {
  await assert.rejects(registerDevice('tech', 'x'.repeat(4097)), { field: 'token' });
});

test('a registration expires after 60 days', async () => {
  await registerDevice('tech');
  const [{ registeredAt, expiresAt }] = await workspace.list('devices');
  assert.equal(expiresAt.toMillis() - registeredAt, 60 * DAY_MS);
});

test("a push goes to the member's 10 newest devices", async (context) => {
  const send = context.mock.fn(async () => {});
  workspace = await backend.createWorkspace({}, { push: { send } });
  const tokens = Array.from({ length: 11 }, (_, index) => `phone-${index}`);
  for (const token of tokens) await registerDevice('tech', token);

  await raiseAlerts(['tech'], [{}]);
  await workspace.drainJobs();

  const [, , deviceTokens] = send.mock.calls[0].arguments;
  assert.deepEqual(deviceTokens, tokens.slice(1).reverse());
});

test('an alert expires after 90 days', async () => {
  await raiseAlerts(['tech'], [{}]);
  const [{ createdAt, expiresAt }] = await listAlerts('tech');
  assert.equal(expiresAt.toMillis() - createdAt, 90 * DAY_MS);
});

test("an alert's title and body are truncated to 160 characters", async () => {
  await raiseAlerts(['tech'], [{ title: 'x'.repeat(500), body: 'y'.repeat(500) }]);
  const [{ title, body }] = await listAlerts('tech');
  assert.deepEqual([title.length, body.length], [160, 160]);
});

test("markup in a client's subject is pushed unchanged, on one line", async () => {
  await alertWatchers({ subject: '<b>Pay</b> {{now}}\r\nUrgent: yes' });
  await workspace.drainJobs();
  assert.equal(backend.pushes[0].alert.title, '#1001 <b>Pay</b> {{now}} Urgent: yes');
});
