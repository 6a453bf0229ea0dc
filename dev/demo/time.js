import { timesheetCommands } from '@rovedesk/backend/domain/commands/timesheets.js';
import {
  addDays,
  getWeekday,
  getWeekStart,
  getZonedDate,
  toInstant,
} from '@rovedesk/backend/domain/dates.js';
import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { getTimesheetPath, listWeekDates } from '@rovedesk/backend/domain/timesheets.js';
import { addTimeEntry } from '@rovedesk/backend/services/timeEntries.js';

const MEMBER_KEYS = ['tech', 'tech2', 'lead'];

// Logged today for each member, so that Home and the day view are filled at night and at weekends too.
const TYPED_ENTRIES = [
  { memberKey: 'owner', minutes: 30, note: 'Called the client to agree next steps.' },
  { memberKey: 'lead', minutes: 20, note: 'Checked progress and updated the client.' },
  { memberKey: 'tech', minutes: 45, note: 'Picked up on call. Applied a workaround.' },
  { memberKey: 'tech2', minutes: 15, note: 'Checked that the fix has held.' },
  { memberKey: 'sales', minutes: 25, note: 'Priced the replacement parts.' },
];

// Each block is a start, an end, a work type and a note. A block with `isInternal` has no ticket.
const DAY_PLANS = [
  [
    ['09:10', '10:35', 'Remote support', 'Reproduced the fault and collected logs.'],
    ['10:50', '12:20', 'Remote support', 'Applied the fix and confirmed it with the user.'],
    ['13:30', '16:40', 'On site', 'Site visit. Tested and updated the site notes.'],
  ],
  [
    ['09:00', '09:30', 'Project', 'Team stand-up and queue review.', { isInternal: true }],
    ['09:40', '12:05', 'Project', 'Prepared the change and a way to roll it back.'],
    ['13:15', '15:50', 'Remote support', 'Worked through it with the vendor.'],
  ],
  [
    ['08:45', '11:55', 'On site', 'Traced the cause with the client.'],
    ['13:00', '14:10', 'Remote support', 'Follow-up call.'],
    ['15:00', '16:00', 'Project', 'Wrote up the process for the team.', { isInternal: true }],
  ],
];

function listEntries({ dates, tickets, timeZone, offset }) {
  return dates.flatMap((date, dateIndex) =>
    DAY_PLANS[(dateIndex + offset) % DAY_PLANS.length].map(
      ([start, end, workType, note, options], index) => ({
        id: `time-${offset}-${date}-${index}`,
        ticketId: options?.isInternal
          ? null
          : tickets[(dateIndex * 3 + index + offset * 5) % tickets.length].id,
        period: { start: toInstant(date, start, timeZone), end: toInstant(date, end, timeZone) },
        billable: !options?.isInternal,
        workType,
        note,
      }),
    ),
  );
}

function addTypedEntries(demo, tickets, now) {
  return demo.transact(async (context) => {
    for (const [index, { memberKey, minutes, note }] of TYPED_ENTRIES.entries()) {
      const entry = {
        id: `time-typed-${memberKey}`,
        ticketId: tickets[index].id,
        period: { start: now, minutes },
        workType: 'Remote support',
        billable: true,
        note,
      };
      await addTimeEntry({ ...context, member: demo.members[memberKey] }, entry);
    }
  });
}

/** Fills last week and this one. Last week is approved for one technician and waits for the others. */
export async function seedTime(demo) {
  const now = Date.now();
  const { timeZone, businessHours } = await demo.get(WORKSPACE_PATH);
  const thisWeekStart = getWeekStart(getZonedDate(now, timeZone));
  const weekStart = addDays(thisWeekStart, -7);
  const dates = [weekStart, thisWeekStart]
    .flatMap(listWeekDates)
    .filter((date) => businessHours.days.includes(getWeekday(date)));
  const tickets = (await demo.list('tickets')).filter((ticket) => ticket.clientId);

  for (const [offset, memberKey] of MEMBER_KEYS.entries()) {
    const entries = listEntries({ dates, tickets, timeZone, offset }).filter(
      ({ period }) => period.end <= now,
    );
    await demo.transact(async (context) => {
      for (const entry of entries) await addTimeEntry({ ...context, member: demo.members[memberKey] }, entry);
    });
    const submittedAt = toInstant(addDays(weekStart, 4), `17:${offset}5`, timeZone);
    await demo.run(memberKey, timesheetCommands.submit, { weekStart }, { now: submittedAt });
  }
  await addTypedEntries(demo, tickets, now);

  const memberId = demo.members.tech.id;
  const { minutes } = await demo.get(getTimesheetPath(memberId, weekStart));
  await demo.run('admin', timesheetCommands.approve, { memberId, weekStart, seenMinutes: minutes });
}
