import { getZonedDate } from '../domain/dates.js';
import { CommandError } from '../domain/errors.js';
import { IMPORT_TYPES } from '../domain/imports/importTypes.js';
import { queryAllRecords } from '../domain/queries/imports.js';
import { countRecords } from '../services/countRecords.js';
import { formatCsv } from '../services/csv.js';
import { findAllRecords } from '../services/paging.js';

const MAX_EXPORT_RECORD_COUNT = 100_000;

const collator = new Intl.Collator('en', { numeric: true });

function compareByClientAndName(left, right) {
  return (
    collator.compare(left.clientName ?? '', right.clientName ?? '') ||
    collator.compare(left.sortName, right.sortName)
  );
}

function getStatus({ archived, retired }) {
  if (archived) return 'Archived';
  return retired ? 'Retired' : 'Active';
}

/** Maps each contact's id to the text by which an import finds that contact. */
async function loadContactReferences(store) {
  const query = queryAllRecords({ collection: 'contacts' });
  const contacts = await findAllRecords(store, query, { select: ['name', 'email'] });
  return new Map(contacts.map(({ id, name, email }) => [id, email ?? name]));
}

/** Exports every record of `type` in the columns that import reads. This function cannot decrypt a secret. */
export async function exportRecords({ store, workspace, now }, { type }) {
  const query = queryAllRecords({ collection: IMPORT_TYPES[type].collection });
  if ((await countRecords(store, query)) > MAX_EXPORT_RECORD_COUNT) {
    throw new CommandError(
      'too-many',
      'There are over 100,000 records, which is more than one export holds.',
    );
  }
  const records = await findAllRecords(store, query);
  const referencesByContactId = type === 'assets' ? await loadContactReferences(store) : new Map();
  const columns = IMPORT_TYPES[type].columns.filter(({ isImportOnly }) => !isImportOnly);

  const rows = records.sort(compareByClientAndName).map((record) => {
    const values = {
      ...record,
      domains: record.domains?.join(', '),
      user: referencesByContactId.get(record.userContactId),
    };
    return [...columns.map(({ field }) => values[field]), getStatus(record)];
  });
  return {
    fileName: `${type}-${getZonedDate(now, workspace.timeZone)}.csv`,
    text: await formatCsv([...columns.map(({ header }) => header), 'Status'], rows),
  };
}
