import { formatZonedDateTime } from '../domain/dates.js';
import { CommandError } from '../domain/errors.js';
import { queryMembers } from '../domain/queries/members.js';
import { queryEntriesForExport } from '../domain/queries/time.js';
import { isRateMissing, sumEntries } from '../domain/timeEntries.js';
import { assertPermission } from '../middleware/permission.js';
import { formatCsv } from '../services/csv.js';

const MAX_EXPORT_ENTRY_COUNT = 20_000;

/** Maps each column's header to a function that gives an entry's cell. */
function buildColumns({ timeZone, currency }, namesByMemberId) {
  return {
    Date: (entry) => entry.date,
    Member: (entry) => namesByMemberId.get(entry.memberId),
    Client: (entry) => entry.clientName,
    Ticket: (entry) => entry.ticketNumber,
    Subject: (entry) => entry.ticketSubject,
    'Work type': (entry) => entry.workType,
    Start: (entry) => entry.end && formatZonedDateTime(entry.start, timeZone),
    End: (entry) => entry.end && formatZonedDateTime(entry.end, timeZone),
    Minutes: (entry) => entry.minutes,
    Billable: (entry) => (entry.billable ? 'Yes' : 'No'),
    [`Rate (${currency})`]: (entry) => (isRateMissing(entry) ? 'No rate' : entry.rate),
    [`Amount (${currency})`]: (entry) => (isRateMissing(entry) ? null : sumEntries([entry]).amount),
    Invoiced: (entry) => (entry.invoiceId ? 'Yes' : 'No'),
    Note: (entry) => entry.note,
  };
}

export async function exportTime({ store, member, workspace }, { fromDate, toDate, includesTeam }) {
  if (includesTeam) assertPermission(member, 'time.readAll');
  const memberId = includesTeam ? null : member.id;
  const [entries, members] = await Promise.all([
    store.find(queryEntriesForExport({ fromDate, toDate, memberId, limit: MAX_EXPORT_ENTRY_COUNT + 1 })),
    store.find(queryMembers()),
  ]);
  if (entries.length > MAX_EXPORT_ENTRY_COUNT) {
    throw new CommandError('too-many', 'Those dates have over 20,000 entries. Choose a shorter period.');
  }

  const columns = buildColumns(workspace, new Map(members.map(({ id, name }) => [id, name])));
  const rows = entries.map((entry) => Object.values(columns).map((getCell) => getCell(entry)));
  return { fileName: `time-${fromDate}-to-${toDate}.csv`, text: await formatCsv(Object.keys(columns), rows) };
}
