import { FORMULA_PATTERN } from '../domain/csv.js';

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

/** Returns the text of a CSV file. `header` is an array of names and each of `rows` is an array of cells. */
export async function formatCsv(header, rows) {
  const { default: Papa } = await import('papaparse');
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
