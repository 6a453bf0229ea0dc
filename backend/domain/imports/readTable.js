import Papa from 'papaparse';
import { CommandError } from '../errors.js';
import { foldText } from '../text.js';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from './importTypes.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MAX_HEADER_LENGTH = 200;

const createFileError = (message) => new CommandError('unreadable', message);
const foldHeader = (text) => foldText(text.slice(0, MAX_HEADER_LENGTH)).replace(/[^a-z0-9]/g, '');
const hasContent = (cell) => cell.trim() !== '';
const isCodeFence = (cells) => cells.join('').trim() === '```';

export function assertImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTES)
    throw createFileError('This file is over 10 MB. Split it into smaller files.');
}

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileError('This file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8".');
  }
}

/** Returns those of `columns` that `cells` name, each with its `index` and its `title` as the file has it. */
function matchColumns(cells, columns) {
  const names = cells.map(foldHeader);
  return columns.flatMap((column) => {
    const name = [column.header, ...(column.aliases ?? [])]
      .map(foldHeader)
      .find((alias) => names.includes(alias));
    if (!name) return [];
    const index = names.indexOf(name);
    const title = cells[index].trim();
    const isRepeated = names.lastIndexOf(name) > index;
    return [{ ...column, index, title, isRepeated, isPadded: title !== cells[index] }];
  });
}

/** The header is the first of the top rows, under any delimiter, that names the most columns. */
function findHeader(text, columns) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, newline: '\n', preview: MAX_HEADER_ROW_NUMBER }).data.map(
      (cells, rowIndex) => ({
        delimiter,
        rowIndex,
        cells,
        columns: matchColumns(cells, columns),
      }),
    ),
  );
  return candidates.reduce((best, candidate) =>
    candidate.columns.length > best.columns.length ? candidate : best,
  );
}

function assertUsableHeader(header, columns) {
  const missingHeaders = columns
    .filter(({ field, isRequired }) => isRequired && !header.columns.some((column) => column.field === field))
    .map((column) => `"${column.header}"`);
  if (missingHeaders.length > 0) {
    throw createFileError(
      `No column is headed ${missingHeaders.join(' or ')}. Check the header row of the file.`,
    );
  }
  const repeatedColumn = header.columns.find(({ isRepeated }) => isRepeated);
  if (repeatedColumn) throw createFileError(`Two columns are headed "${repeatedColumn.title}". Remove one.`);
}

function readRows(text, header) {
  const { data, errors } = Papa.parse(text, { delimiter: header.delimiter, newline: '\n' });
  if (errors.length > 0)
    throw createFileError(`Row ${errors[0].row + 1} has a quotation mark that is not closed.`);

  const isRepeatedHeader = (cells) =>
    header.columns.every(({ index, title }) => cells[index]?.trim() === title);
  const rows = data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells,
      hasExtraCells: cells.slice(header.cells.length).some(hasContent),
    }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.some(hasContent) && !isRepeatedHeader(cells) && !isCodeFence(cells));

  if (rows.length === 0) throw createFileError('This file has no rows under its header.');
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    throw createFileError('This file has over 50,000 rows. Split it into smaller files.');
  }
  return rows;
}

/**
 * Splits a CSV file into the `columns` that it has, its `ignoredTitles` and its `rows`, numbered as a
 * spreadsheet numbers them. Throws a CommandError when the file as a whole cannot be used.
 */
export function readTable(bytes, columns) {
  assertImportSize(bytes.length);
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (!hasContent(text)) throw createFileError('This file is empty.');

  const header = findHeader(text, columns);
  assertUsableHeader(header, columns);
  const usedIndexes = header.columns.map(({ index }) => index);
  return {
    columns: header.columns,
    ignoredTitles: header.cells.filter((cell, index) => hasContent(cell) && !usedIndexes.includes(index)),
    rows: readRows(text, header),
  };
}
