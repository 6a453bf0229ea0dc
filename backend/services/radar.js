import { FieldValue } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { groupByKeys } from '../domain/arrays.js';
import { toFirestorePath } from '../domain/paths.js';
import { queryAssetsByLabel } from '../domain/queries/assets.js';
import { queryClientsByDomain, queryClientsBySortName } from '../domain/queries/clients.js';
import { queryAssetsByName } from '../domain/queries/radar.js';
import {
  applyRadarEvent,
  getRadarTitle,
  RADAR_ALERT_COOLDOWN_MS,
  shouldAlertForRadarItem,
} from '../domain/radar.js';
import { foldText } from '../domain/text.js';
import { alertRole } from './alerts.js';
import { hashText } from './tokens.js';

/** Returns the record path of the item that `keyParts` identify. */
export function getRadarItemPath(keyParts) {
  return `radarItems/${hashText(JSON.stringify(keyParts)).slice(0, 32)}`;
}

/** Sends one urgent alert for `items`, however many there are. */
export async function alertCriticalItems(context, items) {
  if (items.length === 0) return;
  const fields = { alertedAt: context.now, cooldownUntil: context.now + RADAR_ALERT_COOLDOWN_MS };
  for (const { id } of items) context.store.update(`radarItems/${id}`, fields);
  const [item] = items;
  const content =
    items.length === 1
      ? {
          title: getRadarTitle(item),
          body: [item.clientName, item.summary].filter(Boolean).join(' · '),
          path: `/radar-items/${item.id}`,
        }
      : {
          title: `${items.length} critical alerts`,
          body: items.map(getRadarTitle).join(' · '),
          path: '/radar',
        };
  await alertRole(context, 'site.work', { ...content, type: 'radarCritical', urgent: true });
}

async function findUniqueRecord(store, queries) {
  for (const query of queries) {
    const records = await store.find(query);
    if (records.length === 1) return records[0];
  }
  return null;
}

/** Returns the fields that link a new incident to its client, its asset and a ticket that is still open. */
async function findIncidentLinks(store, { clientName, assetName, ticketId }) {
  const client =
    clientName &&
    (await findUniqueRecord(store, [
      queryClientsBySortName({ sortName: foldText(clientName) }),
      queryClientsByDomain({ domain: clientName }),
    ]));
  const asset =
    assetName &&
    (await findUniqueRecord(store, [
      queryAssetsByName({ sortName: foldText(assetName), clientId: client?.id }),
      queryAssetsByLabel({ labels: [assetName.toUpperCase()] }),
    ]));
  const ticket = ticketId && (await store.get(`tickets/${ticketId}`));

  // Host names repeat across clients, so an asset of any client but the named one is not a match.
  const isAssetMatch = asset && (!clientName || asset.clientId === client?.id);
  return {
    ...(isAssetMatch && {
      assetId: asset.id,
      assetName: asset.name,
      clientId: asset.clientId,
      clientName: asset.clientName,
    }),
    ...(client && { clientId: client.id, clientName: client.name }),
    ticketId: ticket && ticket.status !== 'closed' ? ticketId : null,
  };
}

/** Returns each item's `previousItem` and its `item` after the events of `eventsByPath`. */
async function planChanges({ store, now }, eventsByPath) {
  const previousItems = await store.getMany([...eventsByPath.keys()]);
  return [...eventsByPath]
    .map(([path, events], index) => ({
      path,
      previousItem: previousItems[index],
      item: events.reduce((item, event) => applyRadarEvent(item, event, now), previousItems[index]),
    }))
    .filter(({ previousItem, item }) => item !== previousItem);
}

function isRepeat({ previousItem, item }, now) {
  if (!previousItem || shouldAlertForRadarItem(previousItem, item, now)) return false;
  const { occurrenceCount, lastSeenAt, summary } = previousItem;
  return isDeepStrictEqual({ ...item, occurrenceCount, lastSeenAt, summary }, previousItem);
}

// An increment takes no lock, whereas the transactions of a storm would abort each other.
function recordRepeat({ services, workspace }, { path, previousItem, item }) {
  return services.db.doc(toFirestorePath(workspace.id, path)).update({
    occurrenceCount: FieldValue.increment(item.occurrenceCount - previousItem.occurrenceCount),
    lastSeenAt: item.lastSeenAt,
    summary: item.summary,
  });
}

async function saveChanges(scope, eventsByPath) {
  await scope.transact(async (context) => {
    const { store, now } = context;
    const changes = await planChanges(context, eventsByPath);
    const saves = changes.map(async ({ path, item: { id, ...fields } }) => {
      const isNewIncident = id === undefined;
      store.set(path, { ...fields, ...(isNewIncident && (await findIncidentLinks(scope.store, fields))) });
    });
    await Promise.all(saves);
    const criticalChanges = changes.filter(({ previousItem, item }) =>
      shouldAlertForRadarItem(previousItem, item, now),
    );
    await alertCriticalItems(context, await store.getMany(criticalChanges.map(({ path }) => path)));
  });
}

/** Applies monitoring `events` in order. Those with the same client, asset and condition share an item. */
export async function reportRadarEvents(scope, events) {
  const eventsByPath = groupByKeys(events, ({ client, asset, condition }) => [
    getRadarItemPath(['monitoring', ...[client, asset, condition].map(foldText)]),
  ]);

  const changes = await planChanges(scope, eventsByPath);
  if (changes.every((change) => isRepeat(change, scope.now))) {
    await Promise.all(changes.map((change) => recordRepeat(scope, change)));
  } else {
    await saveChanges(scope, eventsByPath);
  }
}
