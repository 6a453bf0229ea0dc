import { addDays } from './dates.js';
import { foldText } from './text.js';

export const MAX_LINKED_PASSWORD_COUNT = 20;
const WARRANTY_WARNING_DAYS = 90;

/** Returns a complete asset document. `label` is `null` only until the server has allocated one. */
export function buildAsset(fields, client) {
  return {
    clientId: fields.clientId,
    clientName: client?.name ?? null,
    label: fields.label ?? null,
    name: fields.name,
    sortName: foldText(fields.name),
    model: fields.model ?? null,
    serial: fields.serial ?? null,
    purchasedOn: fields.purchasedOn ?? null,
    warrantyEnd: fields.warrantyEnd ?? null,
    userContactId: fields.userContactId ?? null,
    passwordIds: [],
    retired: false,
  };
}

/**
 * The natural keys of an asset, most specific first. Input describes a stored asset when its first key is
 * among the keys of that asset.
 */
export function getAssetKeys({ label, clientId, serial, name }) {
  return [
    label && `label/${label}`,
    serial && `serial/${clientId}/${foldText(serial)}`,
    `name/${clientId}/${foldText(name)}`,
  ].filter(Boolean);
}

/** Maps each warranty status to the inclusive range of end dates that have it on the date `today`. */
export function getWarrantyRanges(today) {
  return {
    ending: { fromDate: today, toDate: addDays(today, WARRANTY_WARNING_DAYS) },
    expired: { fromDate: '0000-01-01', toDate: addDays(today, -1) },
    covered: { fromDate: addDays(today, WARRANTY_WARNING_DAYS + 1), toDate: '9999-12-31' },
  };
}

/** Returns `covered`, `ending`, `expired`, or `unknown` for no `warrantyEnd`. */
export function getWarrantyStatus(warrantyEnd, today) {
  if (!warrantyEnd) return 'unknown';
  const [status] = Object.entries(getWarrantyRanges(today)).find(
    ([, { fromDate, toDate }]) => warrantyEnd >= fromDate && warrantyEnd <= toDate,
  );
  return status;
}
