import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addBusinessTime,
  getNextWorkingMorning,
  measureBusinessTime,
} from '../../backend/domain/businessHours.js';
import { getWeekday, getZonedParts, HOUR_MS, MINUTE_MS } from '../../backend/domain/dates.js';

const WEEKDAY_HOURS = { days: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' };
const UTC_DESK = { timeZone: 'UTC', businessHours: WEEKDAY_HOURS };
const STEP_MS = 15 * MINUTE_MS;
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 200 };

const deskArbitrary = fc.record({
  timeZone: fc.constantFrom(
    'UTC',
    'America/Los_Angeles',
    'Europe/London',
    'Asia/Kathmandu',
    'Pacific/Auckland',
  ),
  businessHours: fc.record({
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    start: fc.constantFrom('00:00', '07:30', '09:00'),
    end: fc.constantFrom('12:15', '17:00', '23:45'),
  }),
});

// Each base date is shortly before a daylight-saving change in one of the zones above.
const instantArbitrary = fc
  .tuple(
    fc.constantFrom('2026-03-05', '2026-03-26', '2026-04-02', '2026-09-24', '2026-10-22', '2026-10-29'),
    fc.nat(400),
  )
  .map(([date, stepCount]) => Date.parse(date) + stepCount * STEP_MS);

function isDeskOpen(instant, { timeZone, businessHours: { days, start, end } }) {
  const { date, clockTime } = getZonedParts(instant, timeZone);
  return days.includes(getWeekday(date)) && clockTime >= start && clockTime < end;
}

test('four business hours from Friday 16:00 end on Monday 12:00', () => {
  const dueAt = addBusinessTime(Date.parse('2026-03-06T16:00Z'), 4 * HOUR_MS, UTC_DESK);
  assert.equal(dueAt, Date.parse('2026-03-09T12:00Z'));
});

test('a duration that ends at closing time does not roll over to the next day', () => {
  const dueAt = addBusinessTime(Date.parse('2026-03-06T16:00Z'), HOUR_MS, UTC_DESK);
  assert.equal(dueAt, Date.parse('2026-03-06T17:00Z'));
});

test('opening hours follow a daylight-saving change', () => {
  const desk = { timeZone: 'America/New_York', businessHours: WEEKDAY_HOURS };
  const dueAt = addBusinessTime(Date.parse('2026-03-06T16:00-05:00'), 4 * HOUR_MS, desk);
  assert.equal(dueAt, Date.parse('2026-03-09T12:00-04:00'));
});

for (const [description, now, expected] of [
  ['before opening is the same day', '2026-03-04T06:00Z', '2026-03-04T09:00Z'],
  ['at opening is the next day', '2026-03-04T09:00Z', '2026-03-05T09:00Z'],
  ['on Friday afternoon is Monday', '2026-03-06T15:00Z', '2026-03-09T09:00Z'],
]) {
  test(`the next working morning ${description}`, () => {
    assert.equal(getNextWorkingMorning(Date.parse(now), UTC_DESK), Date.parse(expected));
  });
}

test('business hours with no days throw instead of looping', () => {
  const desk = { timeZone: 'UTC', businessHours: { ...WEEKDAY_HOURS, days: [] } };
  assert.throws(() => addBusinessTime(0, HOUR_MS, desk), /no opening period/);
});

test('measureBusinessTime agrees with sampling every quarter of an hour', () => {
  const property = fc.property(deskArbitrary, instantArbitrary, fc.nat(600), (desk, startAt, stepCount) => {
    const samples = Array.from({ length: stepCount }, (_, index) => startAt + index * STEP_MS);
    const expectedMs = samples.filter((instant) => isDeskOpen(instant, desk)).length * STEP_MS;
    assert.equal(measureBusinessTime(startAt, startAt + stepCount * STEP_MS, desk), expectedMs);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('addBusinessTime returns the earliest instant at which the duration has elapsed', () => {
  const durationArbitrary = fc.integer({ min: 1, max: 100 * HOUR_MS });
  const property = fc.property(
    deskArbitrary,
    instantArbitrary,
    durationArbitrary,
    (desk, startAt, durationMs) => {
      const endAt = addBusinessTime(startAt, durationMs, desk);
      assert.equal(measureBusinessTime(startAt, endAt, desk), durationMs);
      assert.equal(measureBusinessTime(startAt, endAt - 1, desk), durationMs - 1);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
