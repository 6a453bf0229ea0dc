import fc from 'fast-check';
import { clientCommands } from '../../backend/domain/commands/clients.js';
import { ticketCommands } from '../../backend/domain/commands/tickets.js';
import { timeEntryCommands } from '../../backend/domain/commands/time.js';
import { changeTicket, openTicket } from '../../backend/services/tickets.js';

// Generates the first quarter of 2024 and a week on each side of it. A `day` is an index from 1 January, a
// Monday. Mail arrives at 09:00 in Brisbane, which is the previous date in UTC, and is answered that day.

export const QUARTER_TIME_ZONE = 'Australia/Brisbane';
export const QUARTER_DAYS = { firstDay: 0, lastDay: 90 };
export const CURRENT_DAY = 100;

const SLA_MINUTES = { urgent: 60, high: 240, normal: 480 };
const weekdays = Array.from({ length: 108 }, (_, index) => index - 7).filter((day) => (day + 7) % 7 < 5);
const assigneeArbitrary = fc.constantFrom('tech', 'tech2', 'lead', null);

const scenarioArbitrary = fc.record({
  clientId: fc.constantFrom('alder', 'birch', null),
  priority: fc.constantFrom(...Object.keys(SLA_MINUTES)),
  openedDay: fc.constantFrom(...weekdays),
  firstAssignee: assigneeArbitrary,
  finalAssignee: assigneeArbitrary,
  replyMinutes: fc.option(fc.integer({ min: 1, max: 420 })),
  // The days between consecutive status changes, which alternate between closing and reopening.
  statusGaps: fc.array(fc.integer({ min: 1, max: 15 }), { maxLength: 3 }),
  minutes: fc.integer({ min: 1, max: 240 }),
  billable: fc.boolean(),
  workType: fc.constantFrom('Remote support', 'On site', 'Project'),
});

export const SCENARIOS = fc
  .sample(fc.noBias(scenarioArbitrary), { seed: 7, numRuns: 60 })
  .map(({ statusGaps, ...scenario }, index) => {
    const statusDays = [];
    for (const gap of statusGaps) statusDays.push((statusDays.at(-1) ?? scenario.openedDay) + gap);
    return {
      ...scenario,
      ticketId: `ticket-${index}`,
      statusDays: statusDays.filter((day) => day <= CURRENT_DAY),
    };
  });

/** Returns the instant `minutes` after 09:00 in Brisbane on `day`. */
export function getInstant(day, minutes = 0) {
  return Date.parse('2024-01-01T09:00:00+10:00') + (day * 24 * 60 + minutes) * 60_000;
}

async function runScenario(workspace, scenario) {
  const { ticketId, clientId, priority, openedDay, replyMinutes, minutes, billable, workType } = scenario;
  const getMemberId = (memberKey) => workspace.members[memberKey]?.id ?? null;
  const openedAt = getInstant(openedDay);
  const selection = { ticketIds: [ticketId], seenInboundAt: { [ticketId]: openedAt } };

  const fields = {
    subject: ticketId,
    clientId,
    priority,
    assigneeId: getMemberId(scenario.firstAssignee),
    needsReply: true,
    lastInboundAt: openedAt,
  };
  await workspace.transact((context) => openTicket(context, ticketId, fields), { now: openedAt });
  const assignment = { ...selection, assigneeId: getMemberId(scenario.finalAssignee) };
  await workspace.run('lead', ticketCommands.assign, assignment, { now: openedAt });

  if (replyMinutes !== null) {
    const now = getInstant(openedDay, replyMinutes);
    const ticket = await workspace.get(`tickets/${ticketId}`);
    await workspace.transact(
      (context) => changeTicket(context, ticket, { needsReply: false, firstResponseAt: now }),
      { now },
    );
  }
  for (const [index, day] of scenario.statusDays.entries()) {
    const status = index % 2 === 0 ? 'closed' : 'open';
    await workspace.run('tech', ticketCommands.setStatus, { ...selection, status }, { now: getInstant(day) });
  }
  await workspace.run('tech', timeEntryCommands.add, {
    id: ticketId,
    ticketId,
    billable,
    workType,
    period: { start: openedAt, minutes },
  });
}

/** Drives every scenario through the real ticket services and commands. */
export async function seedQuarter(workspace) {
  await workspace.run('admin', clientCommands.create, { id: 'alder', name: 'Alder Dental' });
  await workspace.run('admin', clientCommands.create, { id: 'birch', name: 'Birch Legal' });
  for (const scenario of SCENARIOS) await runScenario(workspace, scenario);
}

const sumField = (scenarios, field) => scenarios.reduce((total, scenario) => total + scenario[field], 0);

export function isOpenAfterDay({ openedDay, statusDays }, lastDay) {
  return openedDay <= lastDay && statusDays.filter((day) => day <= lastDay).length % 2 === 0;
}

/** Counts a period's figures from `scenarios` alone, with none of the product's code or stored data. */
export function countExpectedSummary(scenarios, { firstDay, lastDay }) {
  const isInPeriod = (day) => day >= firstDay && day <= lastDay;
  const opened = scenarios.filter(({ openedDay }) => isInPeriod(openedDay));
  const closed = scenarios.filter(
    ({ statusDays }) => statusDays.length % 2 === 1 && isInPeriod(statusDays.at(-1)),
  );
  const answered = opened.filter(({ replyMinutes }) => replyMinutes !== null);
  const slaMetCount = answered.filter(
    ({ replyMinutes, priority }) => replyMinutes <= SLA_MINUTES[priority],
  ).length;
  const minutes = sumField(opened, 'minutes');
  const billableScenarios = opened.filter(({ billable }) => billable);
  const billableMinutes = sumField(billableScenarios, 'minutes');
  const divideAndRound = (dividend, divisor) => (divisor > 0 ? Math.round(dividend / divisor) : null);

  return {
    openedCount: opened.length,
    closedCount: closed.length,
    reopenedCount: scenarios.filter(({ statusDays }) => isInPeriod(statusDays[1])).length,
    firstResponseMinutes: divideAndRound(sumField(answered, 'replyMinutes'), answered.length),
    slaMetCount,
    slaBreachedCount: answered.length - slaMetCount,
    slaMetPercent: divideAndRound(100 * slaMetCount, answered.length),
    minutes,
    billableMinutes,
    billablePercent: divideAndRound(100 * billableMinutes, minutes),
  };
}
