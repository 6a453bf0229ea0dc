import * as z from 'zod';
import { DAY_MS } from '../dates.js';
import { createRecord, deleteRecord, setRecord, updateRecord } from '../patches.js';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema } from '../schemas.js';
import { MAX_ENTRY_MINUTES, parseDuration } from '../time.js';
import { buildTimeEntry, getEntryChanges, getPeriodEndingAt, getTicketFields } from '../timeEntries.js';
import { buildIdleTimer, buildStartedTimer, buildTimerEntry, getTimerPath } from '../timers.js';
import { defineCommand } from './defineCommand.js';

const DURATION_MESSAGE = 'Enter a duration such as 90, 1:30, 1.5h or 1h 30m.';
const TOO_LONG_MESSAGE = 'An entry can be at most 24 hours.';

/** Whole minutes, as a number or as typed. */
export const durationSchema = z.preprocess(
  (value) => (typeof value === 'string' ? parseDuration(value) : value),
  z.int(DURATION_MESSAGE).min(1, 'Enter at least one minute.').max(MAX_ENTRY_MINUTES, TOO_LONG_MESSAGE),
);

export const periodSchema = z
  .object({ start: instantSchema, end: instantSchema.optional(), minutes: durationSchema.optional() })
  .superRefine(({ start, end, minutes }, context) => {
    const reject = (message) => context.addIssue({ code: 'custom', message, path: ['end'] });
    if ((end === undefined) === (minutes === undefined)) reject('Give either an end or a duration.');
    else if (end <= start) reject('The end must be after the start.');
    else if (end - start > DAY_MS) reject(TOO_LONG_MESSAGE);
  });

export const entryDetailsSchema = z.object({
  workType: createRequiredTextSchema(60, 'Choose a work type.'),
  billable: z.boolean(),
  note: createTextSchema(2000),
});

const newEntrySchema = entryDetailsSchema.extend({
  id: idSchema,
  billable: entryDetailsSchema.shape.billable.default(true),
  note: entryDetailsSchema.shape.note.default(''),
});

/**
 * Time that another command, such as a reply, logs on its ticket. With `isTimer`, `id` is the running
 * timer's `entryId`, and the timer is stopped instead. `endedAt` defaults to the moment of submitting.
 */
export const loggedTimeSchema = newEntrySchema
  .extend({
    isTimer: z.boolean().default(false),
    minutes: durationSchema.optional(),
    endedAt: instantSchema.default(() => Date.now()),
  })
  .refine(({ isTimer, minutes }) => isTimer || minutes !== undefined, {
    path: ['minutes'],
    message: DURATION_MESSAGE,
  });

function getCachedTicket(ticketId, { getRecord }) {
  return ticketId ? (getRecord(`tickets/${ticketId}`) ?? { id: ticketId }) : null;
}

function getStopPatches({ entryId, ...stop }, context) {
  // A lock-screen Stop can launch the app with an empty cache, and must still be queued.
  if (!context.member || !context.workspace) return [];
  const timerPath = getTimerPath(context.member.id);
  const running = context.getRecord(timerPath)?.running;
  if (running?.entryId !== entryId) return [];
  return [
    createRecord(`timeEntries/${entryId}`, buildTimerEntry(running, stop, context)),
    setRecord(timerPath, buildIdleTimer(context.member.id)),
  ];
}

function getAddPatches({ id, ...fields }, ticket, context) {
  return [createRecord(`timeEntries/${id}`, buildTimeEntry(fields, getTicketFields(ticket), context))];
}

/** Returns the optimistic patches for `time`, which is a parsed loggedTimeSchema or `null`. */
export function getLoggedTimePatches(time, ticket, context) {
  if (!time) return [];
  const { id, isTimer, minutes, endedAt, ...details } = time;
  return isTimer
    ? getStopPatches({ entryId: id, stoppedAt: endedAt, details }, context)
    : getAddPatches({ id, ...details, period: getPeriodEndingAt(endedAt, minutes) }, ticket, context);
}

export const timerCommands = {
  start: defineCommand({
    name: 'timer.start',
    mode: 'queued',
    schema: z.object({
      entryId: idSchema,
      ticketId: idSchema,
      startedAt: instantSchema,
      workType: entryDetailsSchema.shape.workType,
    }),
    getPatches(input, context) {
      const timer = buildStartedTimer(context.member.id, input, getCachedTicket(input.ticketId, context));
      return [setRecord(getTimerPath(context.member.id), timer)];
    },
  }),
  stop: defineCommand({
    name: 'timer.stop',
    mode: 'queued',
    schema: z.object({ entryId: idSchema, stoppedAt: instantSchema }),
    getPatches: getStopPatches,
  }),
};

export const timeEntryCommands = {
  add: defineCommand({
    name: 'timeEntry.add',
    mode: 'queued',
    schema: newEntrySchema.extend({ ticketId: idSchema.nullable().default(null), period: periodSchema }),
    getPatches: (input, context) => getAddPatches(input, getCachedTicket(input.ticketId, context), context),
  }),
  // Carries only the changed fields, so that a note from one device keeps another device's end time.
  update: defineCommand({
    name: 'timeEntry.update',
    mode: 'queued',
    schema: z.object({
      id: idSchema,
      changes: entryDetailsSchema.extend({ ticketId: idSchema.nullable(), period: periodSchema }).partial(),
    }),
    getPatches({ id, changes }, context) {
      const entry = context.getRecord(`timeEntries/${id}`);
      if (!entry) return [];
      const ticket = getCachedTicket(changes.ticketId, context);
      return [updateRecord(`timeEntries/${id}`, getEntryChanges(entry, changes, { ...context, ticket }))];
    },
  }),
  remove: defineCommand({
    name: 'timeEntry.remove',
    mode: 'queued',
    schema: z.object({ id: idSchema }),
    getPatches: ({ id }) => [deleteRecord(`timeEntries/${id}`)],
  }),
};
