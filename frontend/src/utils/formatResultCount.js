import { t } from 'i18next';

/** A list's count line, such as "30+ assets", from the plural string `key`. */
export function formatResultCount(key, { records, hasMore, status }) {
  if (status !== 'ready') return null;
  return t(key, { count: records.length, suffix: hasMore ? '+' : '' });
}
