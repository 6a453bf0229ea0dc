import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reportCommands } from '../../backend/domain/commands/reports.js';
import { startTestBackend } from '../support/backend.js';
import {
  countExpectedSummary,
  CURRENT_DAY,
  getInstant,
  isOpenAfterDay,
  QUARTER_DAYS,
  QUARTER_TIME_ZONE,
  SCENARIOS,
  seedQuarter,
} from '../support/generatedQuarter.js';

const backend = await startTestBackend();
const workspace = await backend.createWorkspace({ timeZone: QUARTER_TIME_ZONE });
await seedQuarter(workspace);

const now = getInstant(CURRENT_DAY, 480);
const JANUARY = { firstDay: 0, lastDay: 30 };
const FEBRUARY = { firstDay: 31, lastDay: 59 };
const MARCH = { firstDay: 60, lastDay: 90 };

const getDashboard = (clientId) =>
  workspace.run('lead', reportCommands.getDashboard, { period: 'lastQuarter', clientId }, { now });
const pickTicketCounts = ({ openedCount, closedCount }) => ({ openedCount, closedCount });

async function generateFigures(input) {
  const { reportId } = await workspace.run('lead', reportCommands.generate, input, { now });
  return (await workspace.get(`reports/${reportId}`)).figures;
}

test('the generated quarter has reopened, reassigned, twice-closed and breached tickets', () => {
  const { reopenedCount, slaBreachedCount } = countExpectedSummary(SCENARIOS, QUARTER_DAYS);

  assert.ok(reopenedCount >= 5 && slaBreachedCount >= 5);
  assert.ok(SCENARIOS.some(({ firstAssignee, finalAssignee }) => firstAssignee !== finalAssignee));
  assert.ok(SCENARIOS.some(({ statusDays }) => statusDays.length === 3));
});

for (const clientId of [null, 'alder']) {
  const scopeName = clientId ?? 'all clients';
  const scenarios = SCENARIOS.filter((scenario) => clientId === null || scenario.clientId === clientId);
  const unresolved = scenarios.filter((scenario) => isOpenAfterDay(scenario, CURRENT_DAY));

  test(`the dashboard summary of ${scopeName} equals an independent count`, async () => {
    const { summary } = await getDashboard(clientId);

    assert.deepEqual(summary, countExpectedSummary(scenarios, QUARTER_DAYS));
  });

  test(`the dashboard trend of ${scopeName} equals an independent count`, async () => {
    const { trend } = await getDashboard(clientId);

    const expected = [0, 13, 26, 39, 52, 65, 78].map((firstDay) =>
      countExpectedSummary(scenarios, { firstDay, lastDay: firstDay + 12 }),
    );
    assert.deepEqual(trend.map(pickTicketCounts), expected.map(pickTicketCounts));
  });

  test(`the backlog by age of ${scopeName} equals an independent count`, async () => {
    const { backlog } = await getDashboard(clientId);

    const ages = unresolved.map(({ openedDay }) => CURRENT_DAY - openedDay);
    const countAges = (minDays, maxDays) => ages.filter((age) => age >= minDays && age <= maxDays).length;
    assert.deepEqual(
      backlog.map(({ count }) => count),
      [countAges(0, 0), countAges(1, 2), countAges(3, 7), countAges(8, 30), countAges(31, Infinity)],
    );
  });

  test(`the workload of ${scopeName} counts a reassigned ticket for its final assignee only`, async () => {
    const { workload } = await getDashboard(clientId);

    const assigneeIds = workload.flatMap(({ assigneeId, count }) => Array(count).fill(assigneeId));
    const expected = unresolved.map(({ finalAssignee }) => workspace.members[finalAssignee]?.id ?? null);
    assert.deepEqual(assigneeIds.sort(), expected.sort());
  });

  test(`the hours by work type of ${scopeName} equal an independent count`, async () => {
    const { workTypeMinutes } = await getDashboard(clientId);

    const expected = ['Remote support', 'On site', 'Project'].map((workType) => {
      const matches = scenarios.filter((scenario) => scenario.workType === workType);
      return { workType, minutes: countExpectedSummary(matches, QUARTER_DAYS).minutes };
    });
    assert.deepEqual(workTypeMinutes, expected);
  });

  test(`the monthly report of ${scopeName} equals an independent count`, async () => {
    const figures = await generateFigures({ kind: 'monthly', month: '2024-02', clientId });

    assert.deepEqual(figures.summary, countExpectedSummary(scenarios, FEBRUARY));
    assert.deepEqual(figures.previousSummary, countExpectedSummary(scenarios, JANUARY));
  });

  test(`the tickets carried over for ${scopeName} are all those opened less all those closed`, async () => {
    const figures = await generateFigures({ kind: 'monthly', month: '2024-02', clientId });

    const { openedCount, closedCount } = countExpectedSummary(scenarios, {
      ...FEBRUARY,
      firstDay: -Infinity,
    });
    assert.equal(figures.carriedOverCount, openedCount - closedCount);
  });
}

test('a QBR and each month of its trend equal an independent count', async () => {
  const scenarios = SCENARIOS.filter(({ clientId }) => clientId === 'birch');

  const { summary, trend } = await generateFigures({ kind: 'qbr', month: '2024-01', clientId: 'birch' });

  assert.deepEqual(summary, countExpectedSummary(scenarios, QUARTER_DAYS));
  assert.deepEqual(
    trend.slice(3).map(({ from, to, ...monthSummary }) => monthSummary),
    [JANUARY, FEBRUARY, MARCH].map((month) => countExpectedSummary(scenarios, month)),
  );
});
