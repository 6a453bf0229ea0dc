import { openSync } from 'fontkit';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const BASE_FONTS = {
  regular: { weight: 400, file: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf' },
  bold: { weight: 700, file: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf' },
};

// In order of preference. Fontsource splits each family into small files by Unicode range.
const FALLBACK_FAMILIES = [
  'noto-emoji',
  // Hebrew, Arabic and Persian. Noto Sans Arabic shares glyphs between letters, which corrupts copied text.
  'rubik',
  'noto-sans-arabic',
  'noto-sans-thai',
  'noto-sans-devanagari',
  'noto-sans-sc',
  'noto-sans-tc',
  'noto-sans-jp',
  'noto-sans-kr',
];

// A paragraph that matches a pattern tries that family first.
const PATTERNS_BY_PREFERRED_FAMILY = {
  // Japanese and Traditional Chinese have their own forms of the characters that they share with Simplified.
  'noto-sans-jp': /[\p{sc=Hiragana}\p{sc=Katakana}]/u,
  'noto-sans-tc': /[們這與應對將會來發關雙灣臺]/u,
  // Urdu, Kurdish and Pashto letters that Rubik lacks. Letters join only within one font.
  'noto-sans-arabic': /(?![پچژگکیڤ])[\u0671-\u06d5\u0750-\u077f]/u,
};

// An open file of Chinese characters takes about 2.5 MB. Everyday Chinese needs about 20 files.
const MAX_FALLBACK_FILE_COUNT = 80;

function memoize(compute) {
  const cache = new Map();
  return function getCachedValue(key) {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key);
  };
}

/** Converts a CSS `unicode-range`, such as `U+20AA,U+0590-05FF`, to a pattern for text within it. */
function compileUnicodeRange(unicodeRange) {
  const characterClass = unicodeRange.replace(/(?:U\+)?([\da-f]+),?/gi, '\\u{$1}');
  return new RegExp(`^[${characterClass}]+$`, 'u');
}

const listSubsets = memoize((family) =>
  Object.entries(require(`@fontsource-variable/${family}/unicode.json`)).map(([subset, unicodeRange]) => {
    const name = `${family}-${subset.replace(/[[\]]/g, '')}`;
    const file = `@fontsource-variable/${family}/files/${name}-wght-normal.woff2`;
    return { name, file, pattern: compileUnicodeRange(unicodeRange) };
  }),
);

function findPreferredFamily(paragraph) {
  return Object.entries(PATTERNS_BY_PREFERRED_FAMILY).find(([, pattern]) => pattern.test(paragraph))?.[0];
}

function hasGlyphs(font, text) {
  return Array.from(text).every((character) => font?.hasGlyphForCodePoint(character.codePointAt(0)));
}

/**
 * Returns one document's fonts of the `style` `regular` or `bold`. `getFontFinder(paragraph)` returns a
 * function from a grapheme to its font, or to `null` when no font has it. Fallback files open on first use.
 */
export function createFontStack(style) {
  const { weight, file: baseFile } = BASE_FONTS[style];
  const baseFont = openSync(require.resolve(baseFile));
  let openFileCount = 0;

  const openSubset = memoize(({ name, file }) => {
    if (openFileCount === MAX_FALLBACK_FILE_COUNT) return null;
    openFileCount += 1;
    const font = openSync(require.resolve(file)).getVariation({ wght: weight });
    // pdfkit identifies a font by this name, which all weights of a variable font share.
    return Object.defineProperty(font, 'postscriptName', { value: `${name}-${weight}` });
  });

  function searchFamilies(families, grapheme) {
    const visibleText = grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
    if (hasGlyphs(baseFont, visibleText)) return baseFont;
    for (const family of families) {
      const subset = listSubsets(family).find(
        (candidate) => candidate.pattern.test(visibleText) && hasGlyphs(openSubset(candidate), visibleText),
      );
      if (subset) return openSubset(subset);
    }
    return null;
  }

  const getFinderForFamily = memoize((preferredFamily) => {
    const families = preferredFamily ? [preferredFamily, ...FALLBACK_FAMILIES] : FALLBACK_FAMILIES;
    return memoize((grapheme) => searchFamilies(families, grapheme));
  });

  return { baseFont, getFontFinder: (paragraph) => getFinderForFamily(findPreferredFamily(paragraph)) };
}
