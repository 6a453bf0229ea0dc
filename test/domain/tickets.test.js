import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { evaluateQuery } from '../../backend/domain/queries/evaluateQuery.js';
import { queryTicketPresence } from '../../backend/domain/queries/presence.js';
import {
  queryPinnedTickets,
  queryReadMarks,
  queryViewTickets,
} from '../../backend/domain/queries/tickets.js';
import { buildTicket, isTicketUnread, TICKET_PRIORITIES } from '../../backend/domain/tickets.js';
import { filterViewTickets } from '../../backend/domain/ticketViews.js';
import {
  buildAssignRequest,
  buildBoardRequest,
  buildPeopleRequest,
  buildPriorityRequest,
  buildStatusRequest,
  buildTagsRequest,
  buildTakeRequest,
} from '../../frontend/src/screens/ticket/ticketRequests.js';

const NOW = 1000;
const createTicket = (id, fields) => ({ ...buildTicket(fields, NOW), id });

describe('views', () => {
  const tickets = [
    createTicket('mine', {
      assigneeId: 'me',
      needsReply: true,
      slaRiskAt: 2000,
      slaDueAt: 3000,
      lastMessageAt: 3,
    }),
    createTicket('pending', { assigneeId: 'me', status: 'pending', boardId: 'projects', lastMessageAt: 2 }),
    createTicket('risky', {
      needsReply: true,
      slaRiskAt: 900,
      slaDueAt: 1100,
      tagIds: ['network'],
      lastMessageAt: 1,
    }),
    createTicket('theirs', { assigneeId: 'other', mentionedIds: ['me'], wasSnoozed: true, lastMessageAt: 0 }),
    createTicket('later', { assigneeId: 'me', status: 'snoozed', snoozeUntil: 9000 }),
    createTicket('sooner', { assigneeId: 'other', status: 'snoozed', snoozeUntil: 5000 }),
    createTicket('closed', { assigneeId: 'me', status: 'closed' }),
    createTicket('archived', { assigneeId: 'me', status: 'closed', archived: true }),
  ];

  for (const [view, tab, expectedIds] of [
    ['mine', 'open', ['mine', 'pending']],
    ['mine', 'snoozed', ['later']],
    ['mine', 'closed', ['closed']],
    ['needsReply', 'open', ['mine', 'risky']],
    ['mentions', 'open', ['theirs']],
    ['unassigned', 'open', ['risky']],
    ['snoozed', 'snoozed', ['sooner', 'later']],
    ['snoozed', 'open', ['theirs']],
    ['slaRisk', 'open', ['risky']],
    ['all', 'open', ['mine', 'pending', 'risky', 'theirs']],
    ['archived', 'closed', ['archived']],
    ['board:projects', 'open', ['pending']],
    ['tag:network', 'open', ['risky']],
    ['member:other', 'open', ['theirs']],
  ]) {
    test(`the ${tab} tab of ${view} lists its tickets in order`, () => {
      const records = evaluateQuery(tickets, queryViewTickets({ view, tab, memberId: 'me' }));
      const ids = filterViewTickets(records, { view, tab }, NOW).map(({ id }) => id);
      assert.deepEqual(ids, expectedIds);
    });
  }

  test('slaRisk lists an earlier deadline first, even when its risk began later', () => {
    const records = [
      { id: 'low', slaRiskAt: NOW - 2000, slaDueAt: NOW + 2000 },
      { id: 'urgent', slaRiskAt: NOW - 1000, slaDueAt: NOW + 1000 },
    ].map((fields) => buildTicket({ needsReply: true, ...fields }, NOW));
    const ids = filterViewTickets(records, { view: 'slaRisk', tab: 'open' }, NOW).map(({ id }) => id);
    assert.deepEqual(ids, ['urgent', 'low']);
  });
});

describe('bounded reads', () => {
  const records = Array.from({ length: 600 }, (_, index) => ({
    id: `record-${index}`,
    pinnedBy: ['me'],
    lastMessageAt: index,
    updatedAt: index,
    lastBeat: index,
  }));

  for (const [name, query, expectedCount] of [
    ['pins', queryPinnedTickets({ memberId: 'me' }), 100],
    ['read marks', queryReadMarks({ memberId: 'me' }), 500],
    ['presence documents', queryTicketPresence({ ticketId: 't' }), 30],
  ]) {
    test(`the newest ${expectedCount} ${name} are read`, () => {
      assert.deepEqual(evaluateQuery(records, query), records.slice(-expectedCount).reverse());
    });
  }
});

describe('unread state', () => {
  const readMark = { readAt: 100, markedUnread: false };

  for (const [description, fields, mark, expected] of [
    ['mail that I never opened is unread', { lastInboundAt: 100 }, null, true],
    ['mail up to my read mark is read', { lastInboundAt: 100, updatedAt: 500 }, readMark, false],
    ['newer client mail is unread', { lastInboundAt: 101 }, readMark, true],
    ['a newer mention of me is unread', { mentionedAt: { me: 101 } }, readMark, true],
    ['a mention of someone else is read', { mentionedAt: { other: 101 } }, readMark, false],
    ['a ticket that I marked unread is unread', {}, { ...readMark, markedUnread: true }, true],
    ['a closed ticket that I never opened is read', { lastInboundAt: 100, status: 'closed' }, null, false],
  ]) {
    test(description, () => assert.equal(isTicketUnread(createTicket('t', fields), mark, 'me'), expected));
  }
});

describe('undo', () => {
  function applyRequest(tickets, { command, input }) {
    const parsedInput = command.schema.parse(input);
    const ticketIds = input.ticketIds ?? [input.ticketId];
    const getChanges = (ticket) => command.getChanges(ticket, parsedInput, { member: { id: 'me' } });
    return tickets.map((ticket) =>
      ticketIds.includes(ticket.id) ? { ...ticket, ...getChanges(ticket) } : ticket,
    );
  }

  const sortTagIds = (ticket) => ({ ...ticket, tagIds: ticket.tagIds.toSorted() });
  const tagIdsArbitrary = fc.subarray(['a', 'b', 'c']);
  const statusArbitrary = fc.constantFrom(
    { status: 'open' },
    { status: 'pending' },
    { status: 'closed' },
    { status: 'closed', archived: true },
    { status: 'snoozed', snoozeUntil: 5000 },
    { status: 'snoozed', snoozeUntil: 9000 },
  );
  const fieldsArbitrary = fc.record({
    assigneeId: fc.constantFrom(null, 'me', 'other'),
    boardId: fc.constantFrom(null, 'projects', 'sales'),
    priority: fc.constantFrom(...TICKET_PRIORITIES),
    tagIds: tagIdsArbitrary,
  });
  const ticketsArbitrary = fc
    .array(fc.tuple(fieldsArbitrary, statusArbitrary), { minLength: 1 })
    .map((pairs) =>
      pairs.map(([fields, status], index) => createTicket(`t${index}`, { ...fields, ...status })),
    );

  for (const [name, buildRequest, valueArbitrary] of [
    ['assignee', buildAssignRequest, fc.constantFrom(null, 'me')],
    ['board', buildBoardRequest, fc.constantFrom(null, 'projects')],
    ['priority', buildPriorityRequest, fc.constantFrom(...TICKET_PRIORITIES)],
    ['status', buildStatusRequest, statusArbitrary],
    ['tags', buildTagsRequest, tagIdsArbitrary],
  ]) {
    test(`gives each ticket of a bulk action its own ${name} back`, () => {
      const property = fc.property(ticketsArbitrary, valueArbitrary, (tickets, value) => {
        const request = buildRequest(tickets, value);
        const restoredTickets = [request, ...request.undo].reduce(applyRequest, tickets);
        assert.deepEqual(restoredTickets.map(sortTagIds), tickets);
      });
      fc.assert(property, { seed: 2027 });
    });
  }

  test('restores the followers that were replaced', () => {
    const ticket = createTicket('t', { followerIds: ['other'] });
    const request = buildPeopleRequest(ticket, { followerIds: ['me'] });
    assert.deepEqual([request, ...request.undo].reduce(applyRequest, [ticket]), [ticket]);
  });

  test('of a take leaves a ticket that a colleague has by now', () => {
    const { undo } = buildTakeRequest(createTicket('t', {}), 'me');
    const [ticket] = undo.reduce(applyRequest, [createTicket('t', { assigneeId: 'other' })]);
    assert.equal(ticket.assigneeId, 'other');
  });
});
