import { shiftCommands } from '../domain/commands/shifts.js';
import { CommandError } from '../domain/errors.js';
import { queryOpenShifts } from '../domain/queries/hr.js';
import { assertShiftIsInPast, getClockOutTime, getCorrectionFields } from '../domain/shifts.js';

async function getOwnShift({ store, member }, shiftId) {
  const shift = await store.getExisting(`shifts/${shiftId}`, 'That shift no longer exists.');
  if (shift.memberId !== member.id)
    throw new CommandError('not-owner', 'You can change only your own shifts.');
  return shift;
}

export async function clockIn(context, { shiftId, at }) {
  const { store, member, now } = context;
  const start = Math.min(at, now);
  const [openShift] = await store.find(queryOpenShifts({ memberId: member.id }));
  store.applyPatches(shiftCommands.clockIn.getPatches({ shiftId, at: start }, context));
  if (!openShift) return;

  // Another device clocked in too: the earlier shift ends where the later one starts.
  if (openShift.start <= start) store.update(`shifts/${openShift.id}`, { end: start });
  else store.update(`shifts/${shiftId}`, { end: openShift.start });
}

export async function clockOut(context, { shiftId, at }) {
  const shift = await getOwnShift(context, shiftId);
  context.store.update(`shifts/${shiftId}`, { end: getClockOutTime(shift, Math.min(at, context.now)) });
}

export async function correctShift(context, input) {
  const shift = await getOwnShift(context, input.shiftId);
  assertShiftIsInPast(input, context.now);
  context.store.update(`shifts/${shift.id}`, getCorrectionFields(shift, input, context));
}

export async function removeShift(context, { shiftId }) {
  await getOwnShift(context, shiftId);
  context.store.delete(`shifts/${shiftId}`);
}
