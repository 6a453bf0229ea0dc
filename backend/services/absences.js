import { addDays, getZonedDate } from '../domain/dates.js';
import { queryAbsences } from '../domain/queries/hr.js';

// An absence is the part of approved leave that every member may read: who and when, but not why.
// `transitionOn` is the next date on which it changes its member's status.

async function clearOutOfOffice({ store, workspace, now }, { id, memberId }) {
  const today = getZonedDate(now, workspace.timeZone);
  const member = await store.get(`members/${memberId}`);
  const currentAbsences = await store.find(queryAbsences({ memberId, from: today, to: today }));
  if (member.status === 'ooo' && currentAbsences.every((absence) => absence.id === id)) {
    store.update(`members/${memberId}`, { status: 'available' });
  }
}

/** Sets Out of office when `absence` has started, and clears it when `absence` has ended. */
export async function advanceAbsence(context, absence) {
  const { store, workspace, now } = context;
  const today = getZonedDate(now, workspace.timeZone);
  const path = `absences/${absence.id}`;

  if (today > absence.to) {
    if (absence.isActive) await clearOutOfOffice(context, absence);
    store.update(path, { isActive: false, transitionOn: null });
  } else if (today >= absence.from) {
    store.update(`members/${absence.memberId}`, { status: 'ooo' });
    store.update(path, { isActive: true, transitionOn: addDays(absence.to, 1) });
  }
}

export async function createAbsence(context, { id, memberId, from, to }) {
  const absence = { memberId, from, to, isActive: false, transitionOn: from };
  context.store.create(`absences/${id}`, absence);
  await advanceAbsence(context, { ...absence, id });
}

export async function shortenAbsence(context, absenceId, lastDate) {
  context.store.update(`absences/${absenceId}`, { to: lastDate });
  await advanceAbsence(context, await context.store.get(`absences/${absenceId}`));
}

export async function deleteAbsence(context, absenceId) {
  const absence = await context.store.get(`absences/${absenceId}`);
  if (absence.isActive) await clearOutOfOffice(context, absence);
  context.store.delete(`absences/${absenceId}`);
}
