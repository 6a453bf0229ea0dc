import { toFirestorePath } from '@rovedesk/backend/domain/paths.js';
import {
  arrayRemove,
  arrayUnion,
  collection,
  count,
  doc,
  getAggregateFromServer,
  limit,
  onSnapshot,
  orderBy,
  query as buildQuery,
  sum,
  where,
  writeBatch,
} from 'firebase/firestore';
import { RequestError } from './errors.js';

const WRITE_TIMEOUT_MS = 10_000;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function addPatchToBatch(batch, reference, { operation, fields, addTo, removeFrom }) {
  if (operation === 'delete') return batch.delete(reference);
  if (operation !== 'update') return batch.set(reference, fields);
  const changes = { ...fields };
  for (const [field, values] of Object.entries(addTo)) changes[field] = arrayUnion(...values);
  for (const [field, values] of Object.entries(removeFrom)) changes[field] = arrayRemove(...values);
  return batch.update(reference, changes);
}

function toRequestError(error) {
  if (error.code === 'permission-denied')
    return new RequestError('rejected', { code: 'forbidden', cause: error });
  return new RequestError(error.code === 'unavailable' ? 'offline' : 'fault', { cause: error });
}

/** Adapts the Firestore SDK to record paths, catalogue queries and patches of one workspace. */
export function createFirestoreSource(db, workspaceId) {
  const toReference = (path) => doc(db, toFirestorePath(workspaceId, path));

  function toFirestoreQuery(query, ...constraints) {
    return buildQuery(
      collection(db, toFirestorePath(workspaceId, query.collection)),
      ...query.where.map((filter) => where(...filter)),
      ...query.orderBy.map((order) => orderBy(...order)),
      ...constraints,
    );
  }

  /**
   * Listens to a query, or to one record when `target` is `{ collection, id }`. `onUpdate` receives
   * `{ changedRecords, ids, fromCache }`.
   */
  function listen(target, onUpdate, onError) {
    function handleDocument(snapshot) {
      const records = snapshot.exists() ? [{ ...snapshot.data(), id: target.id }] : [];
      onUpdate({
        changedRecords: records,
        ids: records.map(({ id }) => id),
        fromCache: snapshot.metadata.fromCache,
      });
    }

    function handleQuery(snapshot) {
      const changes = snapshot.docChanges().filter(({ type }) => type !== 'removed');
      onUpdate({
        changedRecords: changes.map((change) => ({ ...change.doc.data(), id: change.doc.id })),
        ids: snapshot.docs.map(({ id }) => id),
        fromCache: snapshot.metadata.fromCache,
      });
    }

    return target.id
      ? onSnapshot(toReference(`${target.collection}/${target.id}`), LISTEN_OPTIONS, handleDocument, onError)
      : onSnapshot(toFirestoreQuery(target, limit(target.limit)), LISTEN_OPTIONS, handleQuery, onError);
  }

  async function aggregate(query) {
    const sums = Object.fromEntries(query.sum.map((field) => [field, sum(field)]));
    try {
      return (await getAggregateFromServer(toFirestoreQuery(query), { count: count(), ...sums })).data();
    } catch (error) {
      throw toRequestError(error);
    }
  }

  // Offline, the SDK's promise never settles, so a timeout returns control to the outbox.
  function commitPatches(patches) {
    const batch = writeBatch(db);
    for (const patch of patches) addPatchToBatch(batch, toReference(patch.path), patch);
    return new Promise((resolve, reject) => {
      const timeoutId = setTimeout(() => reject(new RequestError('offline')), WRITE_TIMEOUT_MS);
      batch
        .commit()
        .then(resolve, (error) => reject(toRequestError(error)))
        .finally(() => clearTimeout(timeoutId));
    });
  }

  return { listen, aggregate, commitPatches };
}
