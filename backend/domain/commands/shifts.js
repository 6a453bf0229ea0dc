import * as z from 'zod';
import { createRecord, deleteRecord, updateRecord } from '../patches.js';
import { idSchema, instantSchema } from '../schemas.js';
import { buildShiftTimes, getClockOutTime, getCorrectionFields, MAX_SHIFT_MS } from '../shifts.js';
import { defineCommand } from './defineCommand.js';

// `at` is the time of the tap, which is earlier than the command's arrival when the device is offline.
const clockSchema = z.object({ shiftId: idSchema, at: instantSchema });

export const shiftCommands = {
  clockIn: defineCommand({
    name: 'shift.clockIn',
    mode: 'queued',
    schema: clockSchema,
    getPatches: ({ shiftId, at }, { member, workspace }) => [
      createRecord(`shifts/${shiftId}`, {
        memberId: member.id,
        ...buildShiftTimes({ start: at, end: null }, workspace.timeZone),
        correctedAt: null,
      }),
    ],
  }),
  clockOut: defineCommand({
    name: 'shift.clockOut',
    mode: 'queued',
    schema: clockSchema,
    getPatches({ shiftId, at }, { getRecord }) {
      const shift = getRecord(`shifts/${shiftId}`);
      return shift ? [updateRecord(`shifts/${shiftId}`, { end: getClockOutTime(shift, at) })] : [];
    },
  }),
  correct: defineCommand({
    name: 'shift.correct',
    mode: 'queued',
    schema: z
      .object({ shiftId: idSchema, start: instantSchema, end: instantSchema.nullable() })
      .refine(({ start, end }) => end === null || (end > start && end - start <= MAX_SHIFT_MS), {
        path: ['end'],
        message: 'A shift ends after it starts, and lasts at most 24 hours.',
      }),
    getPatches(input, context) {
      const path = `shifts/${input.shiftId}`;
      const shift = context.getRecord(path);
      return shift ? [updateRecord(path, getCorrectionFields(shift, input, context))] : [];
    },
  }),
  remove: defineCommand({
    name: 'shift.remove',
    mode: 'queued',
    schema: z.object({ shiftId: idSchema }),
    getPatches: ({ shiftId }) => [deleteRecord(`shifts/${shiftId}`)],
  }),
};
