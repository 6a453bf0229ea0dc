import { AggregateField } from 'firebase-admin/firestore';
import { CommandError } from '../domain/errors.js';
import { toFirestorePath } from '../domain/paths.js';

function toRecord(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

/** Derives the single-record reads from `getMany`. */
export function createRecordReads(getMany) {
  async function get(path) {
    const [record] = await getMany([path]);
    return record;
  }

  async function getExisting(path, missingMessage = 'That record no longer exists.') {
    const record = await get(path);
    if (!record) throw new CommandError('not-found', missingMessage);
    return record;
  }

  return { get, getMany, getExisting };
}

/** Reads records and catalogue queries of one workspace, inside `transaction` when one is given. */
export function createReader(db, workspaceId, transaction = null) {
  const run = (query) => (transaction ? transaction.get(query) : query.get());

  function toFirestoreQuery({ collection, where, orderBy }) {
    let query = db.collection(toFirestorePath(workspaceId, collection));
    for (const filter of where) query = query.where(...filter);
    for (const order of orderBy) query = query.orderBy(...order);
    return query;
  }

  async function getMany(paths) {
    if (paths.length === 0) return [];
    const references = paths.map((path) => db.doc(toFirestorePath(workspaceId, path)));
    return (await (transaction ?? db).getAll(...references)).map(toRecord);
  }

  /** `select` limits the fields returned. `after` is the last record of the previous page. */
  async function find(query, { select, after } = {}) {
    let page = toFirestoreQuery(query).limit(query.limit);
    if (select) page = page.select(...select);
    if (after) {
      const cursor = query.orderBy.map(([field]) => after[field]);
      page = page.orderBy('__name__', query.orderBy.at(-1)?.[1] ?? 'asc').startAfter(...cursor, after.id);
    }
    return (await run(page)).docs.map(toRecord);
  }

  /** Returns `count` and one total per field in `query.sum`, over every match whatever `query.limit` is. */
  async function aggregate(query) {
    const sums = Object.fromEntries(query.sum.map((field) => [field, AggregateField.sum(field)]));
    const snapshot = await run(toFirestoreQuery(query).aggregate({ count: AggregateField.count(), ...sums }));
    return snapshot.data();
  }

  /** The only read that crosses workspaces: an account's claims can name just one. */
  async function hasActiveMemberInAnyWorkspace(email) {
    const members = db.collectionGroup('members').where('active', '==', true).where('email', '==', email);
    return !(await run(members.limit(1))).empty;
  }

  return { ...createRecordReads(getMany), find, aggregate, hasActiveMemberInAnyWorkspace };
}
