import { replaceCodePoint } from 'entities/decode';

/**
 * Composes accents so that search matches, and maps C1 controls as the HTML standard does. Node 20 decodes
 * windows-1252 as ISO-8859-1, which turns the euro sign and curly quotes into those controls.
 */
export function normalizeText(text) {
  return text
    .replace(/[\x80-\x9F]/g, (control) => String.fromCodePoint(replaceCodePoint(control.codePointAt(0))))
    .normalize();
}
