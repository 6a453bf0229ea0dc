import { reviewCommands } from '@rovedesk/backend/domain/commands/reviews.js';
import { timeOffCommands } from '@rovedesk/backend/domain/commands/timeOff.js';
import {
  addDays,
  DAY_MS,
  getWeekday,
  getWeekStart,
  getZonedDate,
  MINUTE_MS,
  toInstant,
} from '@rovedesk/backend/domain/dates.js';
import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { buildShiftTimes } from '@rovedesk/backend/domain/shifts.js';

const SHIFT_DAY_COUNT = 14;

const REVIEWS = [
  {
    memberKey: 'tech',
    period: 'Annual review',
    summary:
      'Theo is the person whom clients ask for by name. He led the Dunmore warehouse Wi-Fi project and finished it a week early.\n\nNext: log time on the day, and write up the firewall process so that others can run it.',
  },
  {
    memberKey: 'tech2',
    period: 'End of probation',
    summary:
      'Inés has passed probation. Her replies are clear and quick, and she already handles onboarding alone.\n\nNext: the Microsoft 365 administrator course, then joining the on-call rota.',
  },
  {
    memberKey: 'lead',
    period: 'Annual review',
    summary:
      'Priya’s morning triage has halved the unassigned queue.\n\nNext: run the business reviews for both Premium clients.',
  },
];

function buildShifts(demo, { businessHours, timeZone }, now) {
  const shifts = {};
  for (const [memberIndex, memberKey] of ['owner', 'lead', 'tech', 'tech2', 'sales'].entries()) {
    for (let ageInDays = 0; ageInDays < SHIFT_DAY_COUNT; ageInDays += 1) {
      const date = addDays(getZonedDate(now, timeZone), -ageInDays);
      const earlyMinutes = (ageInDays * 7 + memberIndex * 11) % 25;
      const lateMinutes = (ageInDays * 13 + memberIndex * 5) % 40;
      const start = toInstant(date, businessHours.start, timeZone) - earlyMinutes * MINUTE_MS;
      const end = toInstant(date, businessHours.end, timeZone) + lateMinutes * MINUTE_MS;
      if (start > now || !businessHours.days.includes(getWeekday(date))) continue;
      shifts[`shifts/${memberKey}-${date}`] = {
        memberId: demo.members[memberKey].id,
        ...buildShiftTimes({ start, end: end > now ? null : end }, timeZone),
        correctedAt: null,
      };
    }
  }
  return shifts;
}

function listTimeOffRequests(today) {
  const monday = getWeekStart(today);
  const getRange = (date, firstOffset, lastOffset) => ({
    from: addDays(date, firstOffset),
    to: addDays(date, lastOffset),
  });
  return [
    { memberKey: 'admin', type: 'training', ...getRange(today, -1, 3), status: 'approved' },
    { memberKey: 'tech', type: 'holiday', ...getRange(monday, -42, -38), status: 'approved' },
    { memberKey: 'lead', type: 'holiday', ...getRange(monday, 14, 18), status: 'approved' },
    { memberKey: 'tech', type: 'holiday', ...getRange(monday, 17, 22), note: 'My sister’s wedding.' },
    { memberKey: 'sales', type: 'personal', ...getRange(monday, 11, 11), note: 'Moving house.' },
  ];
}

export async function seedHr(demo) {
  const now = Date.now();
  const workspace = await demo.get(WORKSPACE_PATH);
  await demo.seed(buildShifts(demo, workspace, now));

  const today = getZonedDate(now, workspace.timeZone);
  for (const [index, { memberKey, status, ...request }] of listTimeOffRequests(today).entries()) {
    const requestId = `time-off-${index + 1}`;
    const requestedOn = request.from > today ? addDays(today, -1) : addDays(request.from, -7);
    const requestedAt = toInstant(requestedOn, '09:30', workspace.timeZone) + index * 47 * MINUTE_MS;
    await demo.run(memberKey, timeOffCommands.request, { ...request, requestId }, { now: requestedAt });
    if (status)
      await demo.run(
        'owner',
        timeOffCommands.decide,
        { requestId, status },
        { now: requestedAt + 90 * MINUTE_MS },
      );
  }

  for (const [index, { memberKey, ...review }] of REVIEWS.entries()) {
    const input = { ...review, reviewId: `review-${index + 1}`, memberId: demo.members[memberKey].id };
    await demo.run('owner', reviewCommands.create, input, { now: now - (20 + index * 9) * DAY_MS });
  }
}
