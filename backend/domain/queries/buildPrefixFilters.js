import { foldText } from '../text.js';

/** Returns the filters that match values of the folded `field` that start with `prefix`; none for no prefix. */
export function buildPrefixFilters(field, prefix) {
  const start = foldText(prefix ?? '').trim();
  if (!start) return [];
  return [
    [field, '>=', start],
    [field, '<', `${start}\uf8ff`],
  ];
}
