import { unescapeCell } from '../csv.js';
import { IMPORT_TYPES, MAX_IMPORT_CELL_LENGTH } from './importTypes.js';
import { detectDateOrder, readDate } from './readDate.js';
import { readTable } from './readTable.js';

// Case-sensitive, because Na and Null are surnames.
const BLANK_MARKER_PATTERN = /^(#?N\/A|[Nn]\/a|NA|NULL|null|NONE|[Nn]one|[-–—]+)$/;
// The replacement character, and control characters other than white space.
const UNREADABLE_CHARACTER_PATTERN = /[\ufffd\u0000-\u0008\u000e-\u001f]/;
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

function getCellText(cells, { index, isVerbatim, isRequired }) {
  const cell = cells[index] ?? '';
  // An oversized cell is left for readCell to refuse: `normalize` is quadratic in a run of combining marks.
  if (isVerbatim || cell.length > MAX_IMPORT_CELL_LENGTH) return cell;
  const text = unescapeCell(
    cell
      .normalize()
      .replace(/[\u00a0\u202f]/g, ' ')
      .replace(/[\u200b\ufeff]/g, '')
      .trim(),
  );
  return !isRequired && BLANK_MARKER_PATTERN.test(text) ? '' : text;
}

function readCell(text, column, dateOrder) {
  if (text.length > MAX_IMPORT_CELL_LENGTH)
    return { message: 'This cell has over 10,000 characters. Shorten it.' };
  if (UNREADABLE_CHARACTER_PATTERN.test(text)) {
    return { message: 'This cell has damaged or invisible characters. Type it again.' };
  }
  if (column.isVerbatim && column.isPadded && text !== text.trim()) {
    return {
      message:
        'A space here may not be part of the password. Remove the spaces around the separators, in the header too.',
    };
  }
  if (ROUNDED_NUMBER_PATTERN.test(text)) {
    return {
      message: 'A spreadsheet has rounded this long number. Format the column as text and enter it again.',
    };
  }
  return column.isDate && text ? readDate(text, dateOrder) : { value: text };
}

function readRow({ rowNumber, cells, hasExtraCells }, columns, dateOrder) {
  const row = { rowNumber, values: {}, errors: [] };
  if (hasExtraCells) {
    const message =
      'This row has more cells than the header. Put quotes around text that contains the separator.';
    return { ...row, errors: [{ field: null, message }] };
  }
  for (const column of columns) {
    const { value, ...error } = readCell(getCellText(cells, column), column, dateOrder);
    if (error.message) row.errors.push({ field: column.field, ...error });
    else row.values[column.field] = value;
  }
  return row;
}

/**
 * Reads the `bytes` of a CSV file as records of `type`. Each of the `rows` has its `values` by field and its
 * `errors`. With no `dateOrder`, the file's own dates decide it; if they cannot, `ambiguousDate` is an example.
 */
export function readImport(bytes, { type, dateOrder = null }) {
  const { columns, ignoredTitles, rows: tableRows } = readTable(bytes, IMPORT_TYPES[type].columns);
  const dateTexts = columns
    .filter(({ isDate }) => isDate)
    .flatMap((column) => tableRows.map(({ cells }) => getCellText(cells, column)));
  const order = dateOrder ?? detectDateOrder([...new Set(dateTexts)]);

  const rows = tableRows.map((row) => readRow(row, columns, order));
  const ambiguousError = rows.flatMap(({ errors }) => errors).find((error) => error.ambiguousDate);
  return { type, columns, ignoredTitles, rows, ambiguousDate: ambiguousError?.ambiguousDate ?? null };
}
