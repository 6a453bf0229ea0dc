import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countDaysBetween,
  getWeekday,
  getWeekStart,
  getZonedDate,
  getZonedParts,
  toInstant,
} from '../../backend/domain/dates.js';

const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
const timeZones = fc.constantFrom(
  'UTC',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kathmandu',
  'Pacific/Auckland',
);

test('midnight is 00:00 of the new day', () => {
  assert.deepEqual(getZonedParts(Date.UTC(2027, 2, 10, 8), 'America/Los_Angeles'), {
    date: '2027-03-10',
    clockTime: '00:00',
  });
});

test('a date and clock time survive a round trip through an instant', () => {
  const property = fc.property(instants, timeZones, (instant, timeZone) => {
    const parts = getZonedParts(instant, timeZone);
    assert.deepEqual(getZonedParts(toInstant(parts.date, parts.clockTime, timeZone), timeZone), parts);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a week starts on the Monday at most six days earlier', () => {
  const property = fc.property(instants, (instant) => {
    const date = getZonedDate(instant, 'UTC');
    const dayCount = countDaysBetween(getWeekStart(date), date);
    assert.equal(getWeekday(getWeekStart(date)), 1);
    assert.ok(dayCount >= 0 && dayCount <= 6);
  });
  fc.assert(property, { seed: 1 });
});
