import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { shiftCommands } from '../../backend/domain/commands/shifts.js';
import { startTestBackend } from '../support/backend.js';

const backend = await startTestBackend();
const getInstant = (hour) => Date.UTC(2030, 2, 11, hour);
const NOW = getInstant(20);
let workspace;

const runCommand = (name, input, memberKey = 'tech') =>
  workspace.run(memberKey, shiftCommands[name], input, { now: NOW });
const clockIn = (shiftId, hour, memberKey) =>
  runCommand('clockIn', { shiftId, at: getInstant(hour) }, memberKey);
const clockOut = (shiftId, hour) => runCommand('clockOut', { shiftId, at: getInstant(hour) });

async function getShiftHours(shiftId) {
  const { start, end } = await workspace.get(`shifts/${shiftId}`);
  return [start, end].map((instant) => instant && new Date(instant).getUTCHours());
}

beforeEach(async () => {
  workspace = await backend.createWorkspace({ timeZone: 'America/Los_Angeles' });
});

test('a shift that syncs late keeps the times of its taps', async () => {
  await clockIn('s1', 9);
  await clockOut('s1', 17);

  assert.deepEqual(await getShiftHours('s1'), [9, 17]);
});

test('a shift belongs to its start date in the workspace time zone', async () => {
  await clockIn('s1', 2);

  assert.equal((await workspace.get('shifts/s1')).date, '2030-03-10');
});

test('a device clock that runs ahead cannot start a shift in the future', async () => {
  await clockIn('s1', 23);

  assert.deepEqual(await getShiftHours('s1'), [20, null]);
});

for (const hours of [
  [9, 13],
  [13, 9],
]) {
  test(`clock-ins from two devices in the order ${hours} leave one open shift`, async () => {
    for (const hour of hours) await clockIn(`s${hour}`, hour);

    assert.deepEqual(await getShiftHours('s9'), [9, 13]);
    assert.deepEqual(await getShiftHours('s13'), [13, null]);
  });

  test(`the earliest of clock-outs in the order ${hours} stands`, async () => {
    await clockIn('s1', 8);

    for (const hour of hours) await clockOut('s1', hour);

    assert.deepEqual(await getShiftHours('s1'), [8, 9]);
  });
}

test('a correction replaces the times and is recorded', async () => {
  await clockIn('s1', 9);

  await runCommand('correct', { shiftId: 's1', start: getInstant(8), end: getInstant(16) });

  assert.deepEqual(await getShiftHours('s1'), [8, 16]);
  assert.equal((await workspace.get('shifts/s1')).correctedAt, NOW);
});

test('correcting the start of an open shift leaves it open', async () => {
  await clockIn('s1', 11);

  await runCommand('correct', { shiftId: 's1', start: getInstant(9), end: null });

  assert.deepEqual(await getShiftHours('s1'), [9, null]);
});

test('correcting only the start keeps a clock-out from another device', async () => {
  await clockIn('s1', 11);
  await clockOut('s1', 17);

  await runCommand('correct', { shiftId: 's1', start: getInstant(9), end: null });

  assert.deepEqual(await getShiftHours('s1'), [9, 17]);
});

test('a correction that is reversed, over 24 hours or in the future is rejected', async () => {
  await clockIn('s1', 9);

  for (const [startHour, endHour] of [
    [9, 8],
    [-10, 15],
    [9, 21],
  ]) {
    const input = { shiftId: 's1', start: getInstant(startHour), end: getInstant(endHour) };
    await assert.rejects(runCommand('correct', input), { code: 'invalid', field: 'end' });
  }
});

test('a member deletes their own shift', async () => {
  await clockIn('s1', 9);

  await runCommand('remove', { shiftId: 's1' });

  assert.equal(await workspace.get('shifts/s1'), null);
});

test('nobody changes the shift of another member', async () => {
  await clockIn('s1', 9);
  const input = { shiftId: 's1', at: NOW, start: getInstant(8), end: getInstant(16) };

  for (const memberKey of ['owner', 'lead', 'tech2']) {
    for (const name of ['clockOut', 'correct', 'remove']) {
      await assert.rejects(runCommand(name, input, memberKey), { code: 'not-owner' });
    }
  }
});

test('every role except viewer can clock in', async () => {
  for (const memberKey of ['owner', 'admin', 'lead', 'tech', 'sales']) await clockIn(memberKey, 9, memberKey);

  await assert.rejects(clockIn('viewer', 9, 'viewer'), { code: 'forbidden' });
});
