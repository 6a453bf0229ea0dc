// Ranges of a regular expression's character class, for which the PDF font has a glyph or needs none.
const PRINTABLE_RANGES = {
  latin: '\\0-\\u0148\\u014a-\\u01c3\\u01c5-\\u0254\\u0256-\\u027b\\u1e00-\\u1e9b\\u1e9d-\\u1eff',
  accents: '\\u02b0-\\u0304\\u0306-\\u030a\\u030c\\u031b\\u0323\\u0326-\\u0328',
  greek: '\\u0384-\\u038a\\u038c\\u038e-\\u03a1\\u03a3-\\u03d7\\u1f00-\\u1ffe',
  cyrillic: '\\u0400-\\u0479\\u0480-\\u049d\\u04a0-\\u04ff',
  punctuation: '\\u2000-\\u2027\\u202a-\\u2055\\ufeff',
  currencies: '\\u0e3f\\u20a0-\\u20af\\u20b1-\\u20b5\\u20b8-\\u20ba\\u20bc-\\u20bf',
  symbols: '\\u2150-\\u217f\\u2190-\\u2199№™−∞≈≠≤≥■□▪▲▼○●◦★✓✗',
};

const UNPRINTABLE_RUN_PATTERN = new RegExp(`[^${Object.values(PRINTABLE_RANGES).join('')}]{1,20}`, 'u');

/** Returns the start of the first run of characters in `text` that a PDF draws as boxes, or `null`. */
export function findUnprintableText(text) {
  return UNPRINTABLE_RUN_PATTERN.exec(text)?.[0] ?? null;
}
