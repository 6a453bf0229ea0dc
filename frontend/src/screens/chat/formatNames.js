import { t } from 'i18next';

/** Joins one or two `names`, and counts the rest of a longer list. */
export function formatNames(names) {
  const [first, second] = names;
  if (names.length === 1) return first;
  if (names.length === 2) return t('chat.twoNames', { first, second });
  return t('chat.manyNames', { first, otherCount: names.length - 1 });
}
