import { CommandError } from '../domain/errors.js';
import { getEntryChanges } from '../domain/timeEntries.js';
import { getLockReason, getTimesheetPath } from '../domain/timesheets.js';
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

async function assertEditable({ store, member }, entry) {
  if (entry.memberId !== member.id) throw new CommandError('not-owner', 'You can change only your own time.');
  await assertUnlocked(store, entry);
}

export async function updateTimeEntry(context, { id, changes }) {
  const { store, workspace } = context;
  const entry = await store.getExisting(`timeEntries/${id}`, 'That time entry has been deleted.');
  await assertEditable(context, entry);

  const ticket = await getEntryTicket(store, changes.ticketId);
  const fields = getEntryChanges(entry, changes, { ticket, workspace });
  const updatedEntry = { ...entry, ...fields };
  await assertUnlocked(store, updatedEntry);
  store.update(`timeEntries/${id}`, { ...fields, ...(await getRateFields(store, updatedEntry, entry)) });
}

export async function removeTimeEntry(context, { id }) {
  const entry = await context.store.get(`timeEntries/${id}`);
  if (!entry) return;
  await assertEditable(context, entry);
  context.store.delete(`timeEntries/${id}`);
}
