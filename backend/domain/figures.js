/** The age bands of the backlog, in calendar days since a ticket was opened. */
export const BACKLOG_AGES = {
  today: { minDays: 0, maxDays: 0 },
  days1To2: { minDays: 1, maxDays: 2 },
  days3To7: { minDays: 3, maxDays: 7 },
  days8To30: { minDays: 8, maxDays: 30 },
  over30Days: { minDays: 31, maxDays: null },
};

/** A stage that `isDecided` counts the decisions of a period. The others count every current quote. */
export const PIPELINE_STAGES = {
  draft: { statuses: ['draft'], isDecided: false },
  sent: { statuses: ['sent', 'viewed'], isDecided: false },
  accepted: { statuses: ['accepted'], isDecided: true },
  declined: { statuses: ['declined'], isDecided: true },
};

/** Returns a whole percentage that is 100 only when `part` is all of `total`, or `null` for a `total` of 0. */
export function calculatePercent(part, total) {
  if (total === 0) return null;
  return Math.min(Math.round((100 * part) / total), part < total ? 99 : 100);
}
