import { groupByKeys } from '../arrays.js';
import { foldText } from '../text.js';
import { IMPORT_TYPES } from './importTypes.js';

const COLUMN_FIELDS_BY_RECORD_FIELD = { clientId: 'clientName', userContactId: 'user' };

/** Returns an error of a row of `file` with the column as that file heads it, or `null` for the whole row. */
export function buildRowError(file, rowNumber, { field, message }) {
  const columnField = COLUMN_FIELDS_BY_RECORD_FIELD[field] ?? field;
  return {
    rowNumber,
    column: file.columns.find((column) => column.field === columnField)?.title ?? null,
    message,
  };
}

/** The types whose stored records planImport needs for a file of `type`. */
export function listRequiredTypes(type) {
  return [...new Set(['clients', type, ...(type === 'assets' ? ['contacts'] : [])])];
}

const foldName = (name) => foldText(name).replace(/\s+/g, ' ');
const getUserKey = (clientId, nameOrEmail) => `${clientId}/${foldName(nameOrEmail)}`;

// Beside a last name, `name` is either a first name or a display name such as "Lee, Pat".
function buildFullName(name, lastName) {
  const isDisplayName = name !== lastName && ` ${name.replace(',', ' ')} `.includes(` ${lastName} `);
  return isDisplayName ? name : `${name} ${lastName}`;
}

/** Returns a function that turns a row's values into the `fields` of a record, with names resolved to ids. */
function createResolver({ clients, contacts = [] }, tiers) {
  const clientsByKey = groupByKeys(clients, ({ name }) => [foldName(name)]);
  const contactsByKey = groupByKeys(
    contacts,
    ({ clientId, name, email }) =>
      new Set([name, email].filter(Boolean).map((text) => getUserKey(clientId, text))),
  );

  return function resolveValues({ clientName, user, tier, lastName, mobile, ...fields }) {
    const errors = [];
    if (lastName) fields.name = buildFullName(fields.name, lastName);
    if (mobile) fields.phone ||= mobile;
    if (tier) {
      fields.tier = tiers.find((name) => foldText(name) === foldText(tier));
      if (!fields.tier)
        errors.push({ field: 'tier', message: `Use one of your tiers: ${tiers.join(', ')}.` });
    }
    if (clientName) {
      fields.clientId = clientsByKey.get(foldName(clientName))?.[0].id;
      if (!fields.clientId)
        errors.push({
          field: 'clientId',
          message: 'No client has this name. Add or import the client first.',
        });
    }
    if (user && fields.clientId) {
      const matches = contactsByKey.get(getUserKey(fields.clientId, user)) ?? [];
      fields.userContactId = matches[0]?.id;
      if (matches.length === 0)
        errors.push({ field: 'user', message: 'This client has no contact with this name or email.' });
      if (matches.length > 1)
        errors.push({ field: 'user', message: 'Several contacts have this name. Use the email address.' });
    }
    return { fields, errors };
  };
}

function validateRow(row, schema, resolveValues) {
  if (row.errors.length > 0) return { errors: row.errors };
  const { fields, errors } = resolveValues(row.values);
  const result = schema.safeParse(fields);
  const schemaErrors = (result.error?.issues ?? [])
    .map(({ path: [field], message }) => ({
      field: field === 'phone' && !row.values.phone ? 'mobile' : field,
      message: field === 'clientId' ? 'Enter a client.' : message,
    }))
    .filter(({ field }) => !errors.some((error) => error.field === field));
  return { fields: result.data, errors: [...errors, ...schemaErrors] };
}

/** Returns a function that says whether valid `fields` are stored already, or conflict with another record. */
function createConflictChecker({ getKeys }, storedRecords) {
  const storedByKey = groupByKeys(storedRecords, getKeys);
  const ownersByDomain = groupByKeys(storedRecords, ({ archived, domains = [] }) =>
    archived ? [] : domains,
  );
  const rowNumbersByKey = new Map();

  return function checkConflict(fields, rowNumber) {
    const keys = getKeys(fields);
    const earlierRowNumber = rowNumbersByKey.get(keys[0]);
    if (earlierRowNumber)
      return {
        error: { field: fields.label ? 'label' : null, message: `This repeats row ${earlierRowNumber}.` },
      };

    const stored = storedByKey.get(keys[0])?.[0];
    if (stored && fields.label && stored.clientId !== fields.clientId) {
      return { error: { field: 'label', message: `This label is on ${stored.name}, at another client.` } };
    }
    const takenDomain = !stored && fields.domains?.find((domain) => ownersByDomain.has(domain));
    if (takenDomain) {
      const [owner] = ownersByDomain.get(takenDomain);
      return { error: { field: 'domains', message: `${takenDomain} already belongs to ${owner.name}.` } };
    }

    for (const key of keys) rowNumbersByKey.set(key, rowNumber);
    for (const domain of fields.domains ?? []) ownersByDomain.set(domain, [fields]);
    return { isStored: Boolean(stored) };
  };
}

/**
 * Sorts the rows of `file`, a result of readImport, into `newRows`, a `storedCount` of those that exist
 * already, and `errors`. `storedRecords` maps each of listRequiredTypes to its records.
 */
export function planImport(file, { storedRecords, tiers }) {
  const importType = IMPORT_TYPES[file.type];
  const resolveValues = createResolver(storedRecords, tiers);
  const checkConflict = createConflictChecker(importType, storedRecords[file.type]);
  const plan = { newRows: [], storedCount: 0, errors: [] };

  for (const row of file.rows) {
    const { rowNumber, values } = row;
    const { fields, errors } = validateRow(row, importType.schema, resolveValues);
    const { error: conflict, isStored } = errors.length === 0 ? checkConflict(fields, rowNumber) : {};
    const rowErrors = conflict ? [conflict] : errors;

    if (rowErrors.length > 0)
      plan.errors.push(...rowErrors.map((error) => buildRowError(file, rowNumber, error)));
    else if (isStored) plan.storedCount += 1;
    else plan.newRows.push({ rowNumber, fields, clientName: values.clientName ?? null });
  }
  return plan;
}
