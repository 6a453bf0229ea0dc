/** Lower-cases `text` and strips its accents, for comparison and sorting. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when `text` contains every word of `filter`, ignoring case and accents. */
export function matchesFilter(text, filter) {
  const foldedText = foldText(text);
  return foldText(filter)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
