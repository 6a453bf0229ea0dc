import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../backend/domain/dates.js';
import { calculatePercent } from '../../backend/domain/figures.js';
import { getDashboardRange, splitRange } from '../../backend/domain/periods.js';
import { countWorkingDays } from '../../backend/domain/timeOff.js';

for (const [period, today, from, to] of [
  ['last7Days', '2024-01-03', '2023-12-28', '2024-01-03'],
  ['last30Days', '2024-03-01', '2024-02-01', '2024-03-01'],
  ['thisMonth', '2024-03-01', '2024-03-01', '2024-03-01'],
  ['lastMonth', '2024-03-31', '2024-02-01', '2024-02-29'],
  ['thisQuarter', '2024-06-30', '2024-04-01', '2024-06-30'],
  ['lastQuarter', '2024-02-15', '2023-10-01', '2023-12-31'],
]) {
  test(`${period} on ${today} is ${from} to ${to}`, () => {
    assert.deepEqual(getDashboardRange(period, today), { from, to });
  });
}

test('the intervals of a split range cover it with no gap or overlap', () => {
  const property = fc.property(fc.nat(400), fc.integer({ min: 1, max: 40 }), (dayOffset, dayCount) => {
    const range = { from: '2024-01-01', to: addDays('2024-01-01', dayOffset) };

    const intervals = splitRange(range, dayCount);

    const starts = [...intervals.map(({ from }) => from), addDays(range.to, 1)];
    assert.deepEqual(starts, [range.from, ...intervals.map(({ to }) => addDays(to, 1))]);
  });
  fc.assert(property, { seed: 1 });
});

test('a percentage never rounds up to 100', () => {
  assert.deepEqual([calculatePercent(999, 1000), calculatePercent(1000, 1000)], [99, 100]);
});

test('a percentage of nothing is null', () => {
  assert.equal(calculatePercent(0, 0), null);
});

test('leave from Friday through Monday is two working days', () => {
  const workspace = { businessHours: { days: [1, 2, 3, 4, 5] } };

  assert.equal(countWorkingDays({ from: '2024-03-08', to: '2024-03-11' }, workspace), 2);
});
