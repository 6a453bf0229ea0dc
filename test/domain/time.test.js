import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { rateCommands } from '../../backend/domain/commands/rates.js';
import { durationSchema, entryDetailsSchema } from '../../backend/domain/commands/time.js';
import { timesheetCommands } from '../../backend/domain/commands/timesheets.js';
import { DAY_MS, getZonedDate, HOUR_MS, MINUTE_MS } from '../../backend/domain/dates.js';
import { parseDuration, roundedMinutes, TIME_INCREMENTS } from '../../backend/domain/time.js';
import { findOverlappingEntry, sumEntries } from '../../backend/domain/timeEntries.js';
import { resolveRangePeriod, resolveTypedPeriod } from '../../backend/domain/timePeriods.js';
import { findSubmitError } from '../../backend/domain/timesheets.js';

const PROPERTY_OPTIONS = { seed: 4102, numRuns: 500 };
const NEW_YORK = 'America/New_York';

// A midnight in UTC, then the spring and autumn clock changes of New York.
const BOUNDARIES = ['2026-06-01T00:00Z', '2026-03-08T07:00Z', '2026-11-01T06:00Z'].map(Date.parse);
const incrementArbitrary = fc.constantFrom(...TIME_INCREMENTS);
const offsetArbitrary = fc.integer({ min: 1, max: 12 * HOUR_MS });
const toClockTime = (minutes) => new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);

describe('roundedMinutes', () => {
  for (const [elapsedMs, expected] of [
    [0, 0],
    [1, 6],
    [6 * MINUTE_MS, 6],
    [6 * MINUTE_MS + 1, 12],
    [40 * MINUTE_MS, 42],
  ]) {
    test(`${elapsedMs} ms is ${expected} minutes at an increment of 6`, () => {
      assert.equal(roundedMinutes(1000, 1000 + elapsedMs, 6), expected);
    });
  }

  test('gives the smallest multiple of the increment that covers a period across midnight or a clock change', () => {
    const property = fc.property(
      fc.constantFrom(...BOUNDARIES),
      offsetArbitrary,
      offsetArbitrary,
      incrementArbitrary,
      (boundary, beforeMs, afterMs, increment) => {
        const minutes = roundedMinutes(boundary - beforeMs, boundary + afterMs, increment);
        assert.equal(minutes % increment, 0);
        assert.ok(minutes * MINUTE_MS >= beforeMs + afterMs);
        assert.ok((minutes - increment) * MINUTE_MS < beforeMs + afterMs);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('periods from pickers', () => {
  test('an overnight range counts elapsed time, not clock time, across a clock change', () => {
    const nightArbitrary = fc.constantFrom(['2026-06-01', 0], ['2026-03-07', -60], ['2026-10-31', 60]);
    const eveningArbitrary = fc.integer({ min: 18 * 60, max: 24 * 60 - 1 });
    const morningArbitrary = fc.integer({ min: 3 * 60, max: 9 * 60 });
    const property = fc.property(
      nightArbitrary,
      eveningArbitrary,
      morningArbitrary,
      ([date, shiftMinutes], startMinute, endMinute) => {
        const range = { date, startTime: toClockTime(startMinute), endTime: toClockTime(endMinute) };
        const { start, end } = resolveRangePeriod(range, NEW_YORK);
        assert.equal(getZonedDate(start, NEW_YORK), date);
        assert.equal(roundedMinutes(start, end, 1), 24 * 60 - startMinute + endMinute + shiftMinutes);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a start that was not changed keeps its seconds', () => {
    const entry = { start: Date.parse('2026-06-01T09:00:42Z'), end: Date.parse('2026-06-01T11:00:07Z') };
    const period = resolveRangePeriod(
      { date: '2026-06-01', startTime: '09:00', endTime: '09:40' },
      'UTC',
      entry,
    );
    assert.deepEqual(period, { start: entry.start, end: Date.parse('2026-06-01T09:40Z') });
  });

  test('an entry in the hour that repeats when clocks go back is kept as it is', () => {
    const entry = { start: Date.parse('2026-11-01T01:50-04:00'), end: Date.parse('2026-11-01T01:10-05:00') };
    const range = { date: '2026-11-01', startTime: '01:50', endTime: '01:10' };
    assert.deepEqual(resolveRangePeriod(range, NEW_YORK, entry), entry);
  });

  test('a typed duration lands on the picked date in every zone', () => {
    const zoneArbitrary = fc.constantFrom(
      'America/Los_Angeles',
      'Pacific/Auckland',
      'America/Santiago',
      'UTC',
    );
    const property = fc.property(
      zoneArbitrary,
      fc.integer({ min: -3 * DAY_MS, max: 3 * DAY_MS }),
      (timeZone, offsetMs) => {
        const now = Date.parse('2026-03-10') + offsetMs;
        const { start } = resolveTypedPeriod({ date: '2026-03-10', minutes: 30 }, timeZone, now);
        assert.equal(getZonedDate(start, timeZone), '2026-03-10');
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('durations', () => {
  for (const text of ['90', '1:30', '1.5h', '1h 30m', '1,5 h', '1H30', ' 90 min ', '1 hour 30 minutes']) {
    test(`"${text}" is 90 minutes`, () => assert.equal(parseDuration(text), 90));
  }

  for (const text of ['', 'soon', '1.5', '-5', '1:75', '1:5', '1h 90m', '1.5h 10m', '1e3', '1 30']) {
    test(`"${text}" is not a duration`, () => assert.equal(parseDuration(text), null));
  }

  test('every spelling of a duration reads back as that duration', () => {
    const property = fc.property(fc.integer({ min: 1, max: 1440 }), (total) => {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      const spellings = [
        `${total}`,
        `${hours}:${String(minutes).padStart(2, '0')}`,
        `${hours}h ${minutes}m`,
        `${(total / 60).toFixed(3)}h`,
      ];
      for (const text of spellings) assert.equal(parseDuration(text), total);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('arbitrary text is either refused or from 1 minute to 24 hours', () => {
    const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d:.,hm -]{0,8}$/));
    const property = fc.property(textArbitrary, (text) => {
      const { success, data } = durationSchema.safeParse(text);
      assert.ok(!success || (Number.isInteger(data) && data >= 1 && data <= 1440));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('arbitrary mixes of digits, units and separators read as whole minutes or as nothing', () => {
    const partArbitrary = fc.oneof(
      fc.bigInt({ min: 0n }).map(String),
      fc.nat(99).map(String),
      fc.constantFrom('h', 'HOURS', 'm', 'min', ':', '.', ',', ' ', '\u00a0', '\n', '-', 'e', '٣'),
    );
    const property = fc.property(fc.string({ unit: partArbitrary, maxLength: 5 }), (text) => {
      const minutes = parseDuration(text);
      assert.ok(minutes === null || (Number.isInteger(minutes) && minutes >= 0));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a value of any other type is refused', () => {
    const valueArbitrary = fc.anything().filter((value) => !['string', 'number'].includes(typeof value));
    const property = fc.property(valueArbitrary, (value) => !durationSchema.safeParse(value).success);
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('text of over 40 characters is not a duration', () => {
    const results = [40, 41].map((length) => parseDuration('90'.padEnd(length)));
    assert.deepEqual(results, [90, null]);
  });

  test('zero and anything over 24 hours are refused', () => {
    const results = ['0', '24h', '24h 1m'].map((text) => durationSchema.safeParse(text).success);
    assert.deepEqual(results, [false, true, false]);
  });
});

describe('overlaps', () => {
  const buildEntry = (id, startMinute, endMinute) => ({
    id,
    start: startMinute * MINUTE_MS,
    end: endMinute && endMinute * MINUTE_MS,
  });
  const first = buildEntry('first', 10, 60);

  test('entries that share a minute overlap', () => {
    assert.equal(findOverlappingEntry(buildEntry('second', 59, 90), [first]), first);
  });

  test('an entry that starts as another ends does not overlap it', () => {
    assert.equal(findOverlappingEntry(buildEntry('second', 59.5, 90), [first]), null);
  });

  test('a typed duration overlaps nothing', () => {
    assert.equal(findOverlappingEntry(buildEntry('typed', 20, null), [first]), null);
  });
});

test('the value of entries is summed exactly and rounded once', () => {
  const entry = { minutes: 1, billableMinutes: 1, rate: '100.00' };
  assert.equal(sumEntries([entry, entry, entry]).amount, '5.00');
});

test('a note of over 2,000 characters is refused', () => {
  const details = { workType: 'On site', billable: true, note: 'x'.repeat(2001) };
  assert.equal(entryDetailsSchema.safeParse(details).success, false);
});

test('a reason for reopening of over 500 characters is refused', () => {
  const input = { memberId: 'tech', weekStart: '2026-06-01', reason: 'x'.repeat(501) };
  assert.equal(timesheetCommands.reopen.schema.safeParse(input).success, false);
});

test('a week can be submitted with at most 500 entries', () => {
  const getErrorCode = (entryCount) => findSubmitError(Array(entryCount).fill({ minutes: 6 }))?.code;
  assert.deepEqual([500, 501].map(getErrorCode), [undefined, 'too-many']);
});

describe('rate settings', () => {
  const listNames = (length) => Array.from({ length }, (_, index) => `Name ${index}`);

  function isAccepted({ tiers = listNames(10), workTypeCount = 30, rate = '100000', timeIncrement = 6 }) {
    const workTypes = listNames(workTypeCount).map((name) => ({ name, rates: tiers.map(() => rate) }));
    return rateCommands.save.schema.safeParse({ currency: 'USD', timeIncrement, tiers, workTypes }).success;
  }

  test('are accepted at every limit', () => assert.ok(isAccepted({})));

  const settingsByProblem = {
    'an eleventh tier': { tiers: listNames(11) },
    'a tier named twice': { tiers: ['Gold', 'gold'] },
    'a name of 61 characters': { tiers: ['x'.repeat(61)] },
    'a thirty-first work type': { workTypeCount: 31 },
    'a rate over 100,000': { rate: '100000.01' },
    'an increment of 7 minutes': { timeIncrement: 7 },
  };
  for (const [problem, settings] of Object.entries(settingsByProblem)) {
    test(`are refused with ${problem}`, () => assert.equal(isAccepted(settings), false));
  }
});
