import { FieldValue } from 'firebase-admin/firestore';
import { applyPatch, createRecord, deleteRecord, setRecord, updateRecord } from '../domain/patches.js';
import { toFirestorePath } from '../domain/paths.js';
import { createReader, createRecordReads } from './reader.js';

function toArrayTransforms(valuesByField, createTransform) {
  const entries = Object.entries(valuesByField).filter(([, values]) => values.length > 0);
  return Object.fromEntries(entries.map(([field, values]) => [field, createTransform(...values)]));
}

function writePatch(transaction, reference, patch, writtenAt) {
  const fields = { ...patch.fields, writtenAt };
  if (patch.operation === 'create') return transaction.create(reference, fields);
  if (patch.operation === 'set') return transaction.set(reference, fields);
  if (patch.operation === 'delete') return transaction.delete(reference);
  return transaction.update(reference, {
    ...fields,
    ...toArrayTransforms(patch.addTo, FieldValue.arrayUnion),
    ...toArrayTransforms(patch.removeFrom, FieldValue.arrayRemove),
  });
}

/**
 * Buffers writes until `flush`, so that controllers can read and write in any order. `get`, `getMany` and
 * `getExisting` see buffered writes and read a path once; `find` and `aggregate` see committed data only.
 */
export function createTransactionStore(db, workspaceId, transaction) {
  const reader = createReader(db, workspaceId, transaction);
  const committedRecords = new Map();
  const patches = [];

  async function getMany(paths) {
    const unreadPaths = [...new Set(paths)].filter((path) => !committedRecords.has(path));
    const records = await reader.getMany(unreadPaths);
    unreadPaths.forEach((path, index) => committedRecords.set(path, records[index]));
    return paths.map((path) =>
      patches.filter((patch) => patch.path === path).reduce(applyPatch, committedRecords.get(path)),
    );
  }

  function applyPatches(newPatches) {
    patches.push(...newPatches);
  }

  /** Stamps every write with `writtenAt`, which tells the app when its cache has caught up. */
  function flush(writtenAt) {
    for (const patch of patches.splice(0)) {
      writePatch(transaction, db.doc(toFirestorePath(workspaceId, patch.path)), patch, writtenAt);
    }
  }

  return {
    ...reader,
    ...createRecordReads(getMany),
    create: (path, fields) => applyPatches([createRecord(path, fields)]),
    set: (path, fields) => applyPatches([setRecord(path, fields)]),
    update: (path, fields, arrayChanges) => applyPatches([updateRecord(path, fields, arrayChanges)]),
    delete: (path) => applyPatches([deleteRecord(path)]),
    applyPatches,
    getPatches: () => [...patches],
    flush,
  };
}
