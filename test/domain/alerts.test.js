import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAlertCategory, isInQuietHours, mayDeliver } from '../../backend/domain/alerts.js';
import { DAY_MS, MINUTE_MS } from '../../backend/domain/dates.js';

const NORMAL_ALERT = { type: 'clientReplied', urgent: false };
const URGENT_ALERT = { type: 'clientReplied', urgent: true };
const FRIDAY_NIGHT = { quietDays: [5], quietStart: '22:00', quietEnd: '07:00', timeZone: 'UTC' };
const SATURDAY_0200 = Date.parse('2030-03-09T02:00Z');
const MINUTES_PER_DAY = 1440;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const DELIVERY_CASES = [
  ['by default', {}, { normal: true, urgent: true }],
  ['when busy', { status: 'busy' }, { normal: true, urgent: true }],
  ['when out of office', { status: 'ooo', urgentBypass: false }, { normal: false, urgent: true }],
  ['with the type off', { alertTypes: ['assigned'] }, { normal: false, urgent: false }],
  ['in DND with bypass', { dnd: true, urgentBypass: true }, { normal: false, urgent: true }],
  ['in DND without bypass', { dnd: true, urgentBypass: false }, { normal: false, urgent: false }],
  ['in quiet hours with bypass', { ...FRIDAY_NIGHT, urgentBypass: true }, { normal: false, urgent: true }],
  [
    'in quiet hours without bypass',
    { ...FRIDAY_NIGHT, urgentBypass: false },
    { normal: false, urgent: false },
  ],
  [
    'when out of office in DND without bypass',
    { status: 'ooo', dnd: true, urgentBypass: false },
    { normal: false, urgent: false },
  ],
];

for (const [situation, { status = 'available', ...prefs }, expected] of DELIVERY_CASES) {
  test(`delivery ${situation}`, () => {
    const [normal, urgent] = [NORMAL_ALERT, URGENT_ALERT].map((alert) =>
      mayDeliver({ status, prefs }, alert, SATURDAY_0200),
    );
    assert.deepEqual({ normal, urgent }, expected);
  });
}

const WINDOW_CASES = [
  ['includes its start', '2030-03-08T22:00Z', true],
  ['excludes the minute before its start', '2030-03-08T21:59Z', false],
  ['includes the minute before its end', '2030-03-09T06:59Z', true],
  ['excludes its end', '2030-03-09T07:00Z', false],
  ['excludes the early hours of its own day', '2030-03-08T02:00Z', false],
];

for (const [behaviour, instant, expected] of WINDOW_CASES) {
  test(`a quiet window ${behaviour}`, () => {
    assert.equal(isInQuietHours(FRIDAY_NIGHT, Date.parse(instant)), expected);
  });
}

test('an invalid time zone counts as UTC', () => {
  assert.equal(isInQuietHours({ ...FRIDAY_NIGHT, timeZone: 'Nowhere/Land' }, SATURDAY_0200), true);
});

// UTC offsets in minutes before and after each change, so that the expectation does not depend on Intl.
const CLOCK_CHANGES = [
  ['Europe/London', '2024-03-31T01:00Z', 0, 60],
  ['Europe/London', '2024-10-27T01:00Z', 60, 0],
  ['America/Los_Angeles', '2024-03-10T10:00Z', -480, -420],
  ['America/Los_Angeles', '2024-11-03T09:00Z', -420, -480],
  ['America/Santiago', '2024-04-07T03:00Z', -180, -240],
  ['America/Santiago', '2024-09-08T04:00Z', -240, -180],
  ['Australia/Lord_Howe', '2024-10-05T15:30Z', 630, 660],
  ['Pacific/Auckland', '2024-04-06T14:00Z', 780, 720],
];

const formatClockTime = (minuteOfDay) => new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);

test('quiet hours follow the wall clock across midnight and clock changes', () => {
  const minuteOfDay = fc.integer({ min: 0, max: MINUTES_PER_DAY - 1 });
  const scenario = fc.record({
    clockChange: fc.constantFrom(...CLOCK_CHANGES),
    elapsedMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
    quietDays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    startMinute: minuteOfDay,
    durationMinutes: fc.integer({ min: 1, max: MINUTES_PER_DAY }),
  });

  function checkScenario({ clockChange, elapsedMs, quietDays, startMinute, durationMinutes }) {
    const [timeZone, changeTime, offsetBefore, offsetAfter] = clockChange;
    const instant = Date.parse(changeTime) + elapsedMs;
    const wallClock = new Date(instant + (elapsedMs < 0 ? offsetBefore : offsetAfter) * MINUTE_MS);
    const minuteOfWeek =
      wallClock.getUTCDay() * MINUTES_PER_DAY + wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
    const expected = quietDays.some((day) => {
      const windowStart = day * MINUTES_PER_DAY + startMinute;
      return (minuteOfWeek - windowStart + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < durationMinutes;
    });

    const [quietStart, quietEnd] = [startMinute, startMinute + durationMinutes].map(formatClockTime);
    assert.equal(isInQuietHours({ timeZone, quietDays, quietStart, quietEnd }, instant), expected);
  }

  fc.assert(fc.property(scenario, checkScenario), { seed: 409, numRuns: 5000 });
});

const CATEGORY_CASES = [
  ['an unassigned ticket can be taken', 'tech', { type: 'clientReplied', assigneeId: null }, 'ticket'],
  ['my own ticket offers no Take', 'tech', { type: 'clientReplied', assigneeId: 'me' }, 'ownTicket'],
  ['a mention is answered to the team', 'tech', { type: 'mentioned' }, 'mention'],
  ['a viewer gets no buttons', 'viewer', { type: 'mentioned' }, null],
  ['a bulk summary gets no buttons', 'tech', { type: 'assigned', ticketId: null }, null],
];

for (const [title, role, alert, expected] of CATEGORY_CASES) {
  test(title, () => {
    assert.equal(getAlertCategory({ id: 'me', role }, { ticketId: 't1', ...alert }), expected);
  });
}
