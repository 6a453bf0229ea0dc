import assert from 'node:assert/strict';
import { getReceiptPath } from '../../backend/middleware/applyOnce.js';
import { MAILBOX_URL } from '../../dev/settings.js';
import { getClientAddress } from './operations.js';

const listMarkers = (operations, ...types) =>
  operations.filter(({ type }) => types.includes(type)).map(({ marker }) => marker);
const listIds = (records) => records.map(({ id }) => id).sort();

async function assertAppliedInOrder(workspace, memberId, operations) {
  const receipts = await Promise.all(
    operations.map(({ commandId }) => workspace.get(getReceiptPath(memberId, commandId))),
  );
  assert.ok(receipts.every(Boolean), `A command of ${memberId} was lost`);
  const commitTimes = receipts.map(({ writtenAt }) => writtenAt);
  assert.deepEqual(commitTimes, commitTimes.toSorted(), `Commands of ${memberId} were applied out of order`);
}

async function assertTicketOutcome(workspace, ticketId, operations, mails) {
  const replies = operations.filter(({ type }) => type === 'reply');
  const mailedMarkers = mails
    .map(({ text }) => text.split(/\s/)[0])
    .filter((marker) => replies.some((reply) => reply.marker === marker));
  assert.deepEqual(mailedMarkers, listMarkers(operations, 'reply'), `Mail of ${ticketId}`);

  for (const { marker, smtpFault } of replies) {
    const { sendState, sendError } = await workspace.get(`tickets/${ticketId}/messages/${marker}`);
    const expected = smtpFault === 'hang' ? ['failed', 'uncertain'] : ['sent', undefined];
    assert.deepEqual([sendState, sendError?.code], expected, `State of ${marker}`);
  }

  const events = (await workspace.list('ticketEvents')).filter(
    (event) => event.ticketId === ticketId && event.type === 'subject',
  );
  const subjects = events.sort((left, right) => left.createdAt - right.createdAt).map(({ to }) => to);
  assert.deepEqual(subjects, listMarkers(operations, 'subject'), `Subjects of ${ticketId}`);
  assert.deepEqual(
    listIds(await workspace.list(`tickets/${ticketId}/notes`)),
    listMarkers(operations, 'note').sort(),
  );
}

/** Asserts that none of `operations` was lost, doubled or reordered, and that uncertain mail says so. */
export async function assertOutcome(workspace, operations) {
  const mails = await (await fetch(`${MAILBOX_URL}/mails?to=${getClientAddress(workspace)}`)).json();
  const filterOperations = (field, value) => operations.filter((operation) => operation[field] === value);

  for (const memberId of new Set(operations.map((operation) => operation.memberId))) {
    await assertAppliedInOrder(workspace, memberId, filterOperations('memberId', memberId));
  }
  for (const ticketId of new Set(operations.map((operation) => operation.ticketId))) {
    await assertTicketOutcome(workspace, ticketId, filterOperations('ticketId', ticketId), mails);
  }
  assert.deepEqual(
    listIds(await workspace.list('timeEntries')),
    listMarkers(operations, 'reply', 'time').sort(),
  );
}
