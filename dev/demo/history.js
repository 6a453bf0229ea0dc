import { addBusinessTime } from '@rovedesk/backend/domain/businessHours.js';
import { reportCommands } from '@rovedesk/backend/domain/commands/reports.js';
import {
  addDays,
  getWeekday,
  getWeekStart,
  getZonedDate,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
} from '@rovedesk/backend/domain/dates.js';
import { buildMessage } from '@rovedesk/backend/domain/messages.js';
import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { getDashboardRange } from '@rovedesk/backend/domain/periods.js';
import { findRate, RATES_PATH } from '@rovedesk/backend/domain/rates.js';
import { listReportMonths } from '@rovedesk/backend/domain/reports.js';
import { deriveTicketChanges } from '@rovedesk/backend/domain/ticketChanges.js';
import { buildTicket } from '@rovedesk/backend/domain/tickets.js';
import { buildTimeEntry, getTicketFields } from '@rovedesk/backend/domain/timeEntries.js';
import { indexRecordsById } from '@rovedesk/backend/services/search/indexRecords.js';
import { createToken } from '@rovedesk/backend/services/tokens.js';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

// Closed tickets since the start of the quarter before last, so that the latest QBR has a full trend. They
// are written in bulk, with fields and events derived by the real domain rules.

const CASES = JSON.parse(readFileSync(new URL('historyCases.json', import.meta.url), 'utf8'));
const CONTACT_IDS = [
  'alder-1',
  'alder-2',
  'alder-3',
  'birch-1',
  'birch-2',
  'cedar-1',
  'dunmore-1',
  'elm-1',
  'fjord-1',
];
const ASSIGNEE_KEYS = ['tech', 'tech', 'tech2', 'tech2', 'lead'];
const LAST_TICKET_NUMBER = 1000;
// The time demo fills the latest weeks, with timesheets whose totals must stay correct.
const RECENT_TIME_DAY_COUNT = 7;
// The default dashboard period has a ticket each working day. Only this share of earlier days has one.
const EARLIER_TICKET_FRACTION = 0.4;

/** Returns a number from 0 to 1 that depends only on `key`. */
function getFraction(key) {
  return createHash('sha256').update(key).digest().readUInt16BE() / 2 ** 16;
}

function pickItem(items, key) {
  return items[Math.floor(getFraction(key) * items.length)];
}

function planTicket(date, workspace) {
  const getRandomFraction = (name) => getFraction(`${date}/${name}`);
  const addHours = (instant, hours) =>
    addBusinessTime(instant, Math.round(hours * HOUR_MS) + MINUTE_MS, workspace);
  const supportCase = pickItem(CASES, date);
  const openedAt = addHours(
    toInstant(date, workspace.businessHours.start, workspace.timeZone),
    7 * getRandomFraction('opening'),
  );
  const slaFraction = getRandomFraction('breach') < 0.07 ? 1.2 : 0.02 + 0.2 * getRandomFraction('reply');
  const repliedAt = addHours(openedAt, slaFraction * workspace.slaHours[supportCase.priority]);
  const closedAt = addHours(repliedAt, 1 + 20 * getRandomFraction('closing'));
  return {
    ...supportCase,
    date,
    openedAt,
    repliedAt,
    closedAt,
    isReopened: getRandomFraction('reopening') < 0.06,
    billable: getRandomFraction('billing') < 0.95,
  };
}

function planTickets(workspace, today) {
  const plans = [];
  const dashboardRange = getDashboardRange('last30Days', today);
  for (let date = `${listReportMonths('qbr', today)[2]}-01`; date < today; date = addDays(date, 1)) {
    const isWorkingDay = workspace.businessHours.days.includes(getWeekday(date));
    const hasTicket = date >= dashboardRange.from || getFraction(`${date}/ticket`) < EARLIER_TICKET_FRACTION;
    if (isWorkingDay && hasTicket) plans.push(planTicket(date, workspace));
  }
  return plans
    .filter(({ closedAt }) => closedAt < Date.now())
    .sort((left, right) => left.openedAt - right.openedAt);
}

function listTicketUpdates({ openedAt, repliedAt, closedAt, isReopened, reply }) {
  const reopening = [
    { now: repliedAt + MINUTE_MS, changes: { status: 'closed' } },
    { now: repliedAt + 30 * MINUTE_MS, changes: { status: 'open' } },
  ];
  return [
    { now: openedAt, changes: { needsReply: true, lastInboundAt: openedAt } },
    {
      now: repliedAt,
      changes: { needsReply: false, firstResponseAt: repliedAt, lastMessageAt: repliedAt, preview: reply },
    },
    ...(isReopened ? reopening : []),
    { now: closedAt, changes: { status: 'closed' } },
  ];
}

function replayTicket(plan, { number, contact, member, workspace }) {
  let ticket = buildTicket(
    {
      number,
      subject: plan.subject,
      priority: plan.priority,
      tagIds: [plan.tagId],
      boardId: plan.workType === 'Project' ? 'projects' : 'service-desk',
      clientId: contact.clientId,
      clientName: contact.clientName,
      contactIds: [contact.id],
      requester: { name: contact.name, address: contact.email },
      participants: [contact.email],
      assigneeId: member.id,
      threadToken: createToken(),
    },
    plan.openedAt,
  );
  const events = [{ type: 'opened', actorId: null, createdAt: plan.openedAt }];
  for (const { now, changes } of listTicketUpdates(plan)) {
    const derived = deriveTicketChanges(ticket, changes, { workspace, now });
    ticket = { ...ticket, ...derived.fields };
    events.push(...derived.events.map((event) => ({ ...event, actorId: member.id, createdAt: now })));
  }
  return { ticket, events };
}

function buildMessages(
  { subject, request, reply, openedAt, repliedAt },
  { ticketId, contact, member, workspace },
) {
  const inbound = {
    subject,
    from: contact.email,
    fromName: contact.name,
    to: [workspace.deskAddress],
    bodyText: request,
    sentAt: openedAt,
  };
  const outbound = {
    direction: 'out',
    kind: 'reply',
    subject: `Re: ${subject}`,
    from: workspace.deskAddress,
    fromName: member.name,
    to: [contact.email],
    bodyText: reply,
    authorId: member.id,
    sentAt: repliedAt,
    sendState: 'sent',
  };
  return [inbound, outbound].map((fields) =>
    buildMessage({ ...fields, ticketId, bodyHtml: `<p>${fields.bodyText}</p>` }),
  );
}

/** Returns the `[path, fields]` entries of one ticket: itself, its messages, its events and its time. */
function buildTicketEntries(plan, context) {
  const { ticketId, client, rateSettings, today } = context;
  const { workType, billable, minutes, repliedAt } = plan;
  const { ticket, events } = replayTicket(plan, context);
  const timeFields = { period: { start: repliedAt, minutes }, workType, billable, note: '' };
  const timeEntry = {
    ...buildTimeEntry(timeFields, getTicketFields({ ...ticket, id: ticketId }), context),
    tier: client.tier,
    rate: findRate(rateSettings, workType, client.tier),
  };
  const isRecent = timeEntry.date >= addDays(getWeekStart(today), -RECENT_TIME_DAY_COUNT);

  return [
    [`tickets/${ticketId}`, ticket],
    ...buildMessages(plan, context).map((message, index) => [
      `tickets/${ticketId}/messages/${ticketId}-${index}`,
      message,
    ]),
    ...events.map((event, index) => [
      `ticketEvents/${ticketId}-${index}`,
      { ticketId, clientId: client.id, from: null, to: null, ...event },
    ]),
    ...(isRecent ? [] : [[`timeEntries/${ticketId}`, timeEntry]]),
  ];
}

export async function seedHistory(demo) {
  const workspace = await demo.get(WORKSPACE_PATH);
  const rateSettings = await demo.get(RATES_PATH);
  const clients = await demo.list('clients');
  const contacts = await Promise.all(CONTACT_IDS.map((contactId) => demo.get(`contacts/${contactId}`)));
  const today = getZonedDate(Date.now(), workspace.timeZone);
  const plans = planTickets(workspace, today);
  const ticketIds = plans.map((_, index) => `history-${index}`);

  const entries = plans.flatMap((plan, index) => {
    const contact = pickItem(contacts, `${plan.date}/contact`);
    return buildTicketEntries(plan, {
      ticketId: ticketIds[index],
      number: LAST_TICKET_NUMBER - plans.length + index + 1,
      contact,
      client: clients.find(({ id }) => id === contact.clientId),
      member: demo.members[pickItem(ASSIGNEE_KEYS, `${plan.date}/assignee`)],
      workspace,
      rateSettings,
      today,
    });
  });
  await demo.seed(Object.fromEntries(entries));
  await indexRecordsById(await demo.openScope(), 'ticket', ticketIds);

  // The sweep that follows the seed steps adds each client's latest reports.
  for (const month of listReportMonths('monthly', today).slice(1, 3)) {
    await demo.run('lead', reportCommands.generate, { kind: 'monthly', month });
  }
}
