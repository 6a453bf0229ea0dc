/**
 * Matches a cell that a spreadsheet would evaluate. Such a cell is exported after an apostrophe. So is one that
 * starts with apostrophes of its own, which unescapeCell would otherwise shorten.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Removes the marks that keep a cell as text in a spreadsheet: `'+1 555` and `="00123"`. */
export function unescapeCell(cell) {
  if (cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1))) return cell.slice(1);
  return cell.replace(/^="([^"]*)"$/, '$1');
}
