import { addDays, getZonedDate, HOUR_MS } from '../domain/dates.js';
import { queryWarrantiesEnding } from '../domain/queries/assets.js';
import { queryRenewals } from '../domain/queries/contracts.js';
import { queryTicketsAtRisk, queryUnresolvedRadarItems } from '../domain/queries/radar.js';
import {
  buildRadarItem,
  getAutomaticStatusFields,
  getInheritedMuteFields,
  hasRecovered,
} from '../domain/radar.js';
import { formatLongDate } from './formatLongDate.js';
import { getRadarItemPath } from './radar.js';

const NOTICE_DAY_COUNT = 30;
const DATE_CHECK_PATH = 'sweeps/radarDates';

// A member's Resolve stands while the finding stays the same.
function isFindingRecorded(item, finding) {
  return item?.condition === finding.condition && !hasRecovered(item);
}

/** Makes the items of `source` match `findings`: `{ key, ...fields }` for each condition that holds now. */
async function reconcileItems({ store, transact, now }, source, findings) {
  const findingsByPath = new Map(
    findings.map(({ key, ...fields }) => [getRadarItemPath([source, ...key]), fields]),
  );
  const items = await store.getMany([...findingsByPath.keys()]);
  const newFindings = [...findingsByPath].filter(
    ([, finding], index) => !isFindingRecorded(items[index], finding),
  );
  const recoveredPaths = (await store.find(queryUnresolvedRadarItems({ source }), { select: [] }))
    .map(({ id }) => `radarItems/${id}`)
    .filter((path) => !findingsByPath.has(path));
  if (newFindings.length + recoveredPaths.length === 0) return;

  await transact(async (context) => {
    const previousItems = await context.store.getMany(newFindings.map(([path]) => path));
    newFindings.forEach(([path, finding], index) => {
      const muteFields = getInheritedMuteFields(previousItems[index], now);
      context.store.set(path, buildRadarItem({ ...finding, ...muteFields, source }, now));
    });
    for (const path of recoveredPaths) context.store.update(path, getAutomaticStatusFields('resolved', now));
  });
}

// Never critical, because a breach already sends its own urgent alert to the ticket's watchers.
export async function checkSlas(scope) {
  const tickets = await scope.store.find(queryTicketsAtRisk({ now: scope.now }));
  const findings = tickets.map(({ id, number, subject, clientId, clientName, slaDueAt }) => ({
    key: [id, slaDueAt],
    condition: `SLA ${slaDueAt <= scope.now ? 'breached' : 'at risk'}: #${number} ${subject}`,
    summary: 'The client is waiting for a reply.',
    severity: 'warning',
    ticketId: id,
    clientId,
    clientName,
  }));
  await reconcileItems(scope, 'sla', findings);
}

function describeWarranty({ id, name, warrantyEnd, clientId, clientName }) {
  return {
    key: [id, warrantyEnd],
    condition: 'Warranty ending',
    summary: `The warranty ends on ${formatLongDate(warrantyEnd)}.`,
    severity: 'info',
    assetId: id,
    assetName: name,
    clientId,
    clientName,
  };
}

function describeRenewal({ contractId, title, date, clientId, clientName }) {
  return {
    key: [contractId, date],
    condition: `Renewal due: ${title}`,
    summary: `The contract renews on ${formatLongDate(date)}.`,
    severity: 'info',
    clientId,
    clientName,
  };
}

/** Checks warranties and renewals once an hour. */
export async function checkDates(scope) {
  const { store, workspace, now } = scope;
  const hourIndex = Math.floor(now / HOUR_MS);
  if ((await store.get(DATE_CHECK_PATH))?.hourIndex === hourIndex) return;

  const fromDate = getZonedDate(now, workspace.timeZone);
  const range = { fromDate, toDate: addDays(fromDate, NOTICE_DAY_COUNT) };
  await reconcileItems(
    scope,
    'warranty',
    (await store.find(queryWarrantiesEnding(range))).map(describeWarranty),
  );
  await reconcileItems(scope, 'renewal', (await store.find(queryRenewals(range))).map(describeRenewal));
  await scope.transact((context) => context.store.set(DATE_CHECK_PATH, { hourIndex }));
}
