import { splitPath } from '@rovedesk/backend/domain/paths.js';

function collectStrings(value) {
  if (typeof value === 'string') return [value];
  if (value === null || typeof value !== 'object') return [];
  return [...Object.keys(value), ...Object.values(value).flatMap(collectStrings)];
}

function getTouchedIds(item) {
  return item.patches.map((patch) => splitPath(patch.path).id);
}

function getNamedIds(item) {
  return [...collectStrings(item.input), ...getTouchedIds(item)];
}

/**
 * Returns the oldest item that can be sent at `now`, or `null`. An item that has failed, is delayed or
 * `isLocked(id)` blocks only later items that name a record it touches.
 */
export function findNextItem(items, now, isLocked) {
  const blockedIds = new Set();
  for (const item of items) {
    if (item.state === 'applied') continue;
    const isBlocked = isLocked(item.id) || getNamedIds(item).some((id) => blockedIds.has(id));
    if (item.state !== 'failed' && item.notBefore <= now && !isBlocked) return item;
    for (const id of getTouchedIds(item)) blockedIds.add(id);
  }
  return null;
}

/** Returns the time until the next delayed item is due, or `null` when none is delayed. */
export function getNextDelayMs(items, now) {
  const delays = items.filter((item) => item.notBefore > now).map((item) => item.notBefore - now);
  return delays.length > 0 ? Math.min(...delays) : null;
}

/** Items that the user would miss if they were never sent. Items with no `summary` are bookkeeping. */
export function selectUnsentItems({ items }) {
  return items.filter((item) => item.state !== 'applied' && item.summary);
}
