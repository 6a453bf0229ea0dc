// Ranges of a regular expression's character class, for which the base font of PDFs has a glyph or needs none.
const BASE_FONT_RANGES = {
  latin: '\\0-\\u0148\\u014a-\\u01c3\\u01c5-\\u0254\\u0256-\\u027b\\u1e00-\\u1e9b\\u1e9d-\\u1eff',
  accents: '\\u02b0-\\u0304\\u0306-\\u030a\\u030c\\u031b\\u0323\\u0326-\\u0328',
  greek: '\\u0384-\\u038a\\u038c\\u038e-\\u03a1\\u03a3-\\u03d7\\u1f00-\\u1ffe',
  cyrillic: '\\u0400-\\u0479\\u0480-\\u049d\\u04a0-\\u04ff',
  punctuation: '\\u2000-\\u2027\\u202a-\\u2055\\ufeff',
  currencies: '\\u0e3f\\u20a0-\\u20af\\u20b1-\\u20b5\\u20b8-\\u20ba\\u20bc-\\u20bf',
  symbols: '\\u2150-\\u217f\\u2190-\\u2199№™−∞≈≠≤≥■□▪▲▼○●◦★✓✗',
};

// The blocks of the fallback fonts. Only the server knows which rare characters within them are missing.
const FALLBACK_FONT_RANGES = {
  hebrew: '\\u0590-\\u05ff\\ufb1d-\\ufb4f',
  arabic: '\\u0600-\\u06ff\\u0750-\\u077f\\ufb50-\\ufdff\\ufe70-\\ufefc',
  devanagari: '\\u0900-\\u097f',
  thai: '\\u0e01-\\u0e5b',
  cjk: '\\u3000-\\u33ff\\u4e00-\\u9fff\\uac00-\\ud7a3\\uf900-\\ufaff\\uff01-\\uffee',
  symbols: '\\u2060-\\u27bf\\u2b00-\\u2b55',
  emoji: '\\ufe0e\\ufe0f\\u{1f000}-\\u{1faff}\\u{e0020}-\\u{e007f}',
};

const BASE_FONT_CLASS = Object.values(BASE_FONT_RANGES).join('');
const FALLBACK_FONT_CLASS = Object.values(FALLBACK_FONT_RANGES).join('');
const OUTSIDE_BASE_FONT_PATTERN = new RegExp(`[^${BASE_FONT_CLASS}]`, 'u');
const UNPRINTABLE_RUN_PATTERN = new RegExp(`[^${BASE_FONT_CLASS}${FALLBACK_FONT_CLASS}]{1,20}`, 'u');

export function needsFallbackFont(text) {
  return OUTSIDE_BASE_FONT_PATTERN.test(text);
}

/** Returns the start of the first run of characters in `text` that a PDF draws as boxes, or `null`. */
export function findUnprintableText(text) {
  return UNPRINTABLE_RUN_PATTERN.exec(text)?.[0] ?? null;
}
