import { CommandError } from '../domain/errors.js';
import { getEntryChanges } from '../domain/timeEntries.js';
import { getLateEntryChanges, getLockReason, getTimesheetPath } from '../domain/timesheets.js';
import { getRateFields } from '../services/rates.js';
import { getEntryTicket } from '../services/timeEntries.js';

const MESSAGES_BY_LOCK_REASON = {
  submitted: 'That week has been submitted. Recall it to make changes.',
  approved: 'That week has been approved. Ask an admin to reopen it.',
  invoiced: 'That time has been invoiced and cannot be changed.',
};

async function assertUnlocked(store, entry) {
  const reason = getLockReason(entry, await store.get(getTimesheetPath(entry.memberId, entry.weekStart)));
  if (reason) throw new CommandError('locked', MESSAGES_BY_LOCK_REASON[reason]);
}

function assertOwnEntry({ member }, entry) {
  if (entry.memberId !== member.id) throw new CommandError('not-owner', 'You can change only your own time.');
}

// The stop sheet edits an entry that is already saved, so a late one accepts corrections until its review.
function isAwaitingReview(entry) {
  return entry.needsReview && !entry.invoiceId;
}

async function updateLateTotals(store, { added, removed }) {
  const path = getTimesheetPath(removed.memberId, removed.weekStart);
  store.update(path, getLateEntryChanges(await store.get(path), { added, removed }));
}

export async function updateTimeEntry(context, { id, changes }) {
  const { store, workspace } = context;
  const entry = await store.getExisting(`timeEntries/${id}`, 'That time entry has been deleted.');
  assertOwnEntry(context, entry);

  const ticket = await getEntryTicket(store, changes.ticketId);
  const fields = getEntryChanges(entry, changes, { ticket, workspace });
  const updatedEntry = { ...entry, ...fields };
  if (isAwaitingReview(entry) && updatedEntry.weekStart === entry.weekStart) {
    await updateLateTotals(store, { added: updatedEntry, removed: entry });
  } else {
    await assertUnlocked(store, entry);
    await assertUnlocked(store, updatedEntry);
  }
  store.update(`timeEntries/${id}`, { ...fields, ...(await getRateFields(store, updatedEntry, entry)) });
}

export async function removeTimeEntry(context, { id }) {
  const { store } = context;
  const entry = await store.get(`timeEntries/${id}`);
  if (!entry) return;
  assertOwnEntry(context, entry);
  if (isAwaitingReview(entry)) await updateLateTotals(store, { removed: entry });
  else await assertUnlocked(store, entry);
  store.delete(`timeEntries/${id}`);
}
