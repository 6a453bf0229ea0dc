import * as z from 'zod';
import { countDaysBetween, getWeekday } from '../dates.js';
import { setRecord, updateRecord } from '../patches.js';
import { createDateRangeSchema, createTextSchema, dateSchema, idSchema } from '../schemas.js';
import { getTimesheetPath } from '../timesheets.js';
import { defineCommand } from './defineCommand.js';

const MAX_EXPORT_DAY_COUNT = 366;

const ownWeekSchema = z.object({
  weekStart: dateSchema.refine((date) => getWeekday(date) === 1, 'A week starts on a Monday.'),
});
const memberWeekSchema = ownWeekSchema.extend({ memberId: idSchema });

export const timesheetCommands = {
  submit: defineCommand({
    name: 'timesheet.submit',
    mode: 'queued',
    schema: ownWeekSchema,
    getPatches: ({ weekStart }, { member }) => [
      setRecord(getTimesheetPath(member.id, weekStart), {
        memberId: member.id,
        weekStart,
        status: 'submitted',
      }),
    ],
  }),
  recall: defineCommand({
    name: 'timesheet.recall',
    mode: 'queued',
    schema: ownWeekSchema,
    getPatches: ({ weekStart }, { member }) => [
      updateRecord(getTimesheetPath(member.id, weekStart), { status: 'open', awaitsApproval: false }),
    ],
  }),
  // `seenMinutes` is the total on the approver's screen, so that a late entry is never approved unseen.
  approve: defineCommand({
    name: 'timesheet.approve',
    mode: 'online',
    schema: memberWeekSchema.extend({ seenMinutes: z.int().min(0) }),
  }),
  reopen: defineCommand({
    name: 'timesheet.reopen',
    mode: 'online',
    schema: memberWeekSchema.extend({ reason: createTextSchema(500).default('') }),
  }),
  export: defineCommand({
    name: 'timesheet.export',
    mode: 'read',
    schema: createDateRangeSchema({ includesTeam: z.boolean().default(false) }).refine(
      ({ fromDate, toDate }) => countDaysBetween(fromDate, toDate) < MAX_EXPORT_DAY_COUNT,
      {
        path: ['toDate'],
        message: 'Export at most one year at a time.',
      },
    ),
  }),
};
