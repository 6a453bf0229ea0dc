/** Lower-cases `text`, strips its accents and makes its apostrophes and dashes ASCII, for comparison. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[\u2010-\u2015]/g, '-')
    .toLowerCase();
}

/** True when `text` contains every word of `filter`, ignoring case and accents. */
export function matchesFilter(text, filter) {
  const foldedText = foldText(text);
  return foldText(filter)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
