import { importBatchCommands, importCommands } from '@rovedesk/backend/domain/commands/imports.js';
import { IMPORT_BATCH_SIZE } from '@rovedesk/backend/domain/imports/importTypes.js';
import { buildRowError, listRequiredTypes, planImport } from '@rovedesk/backend/domain/imports/planImport.js';

// In label order, the server checks a batch with one range query. Rows with no label go last, so that a
// label allocated to one of them cannot be another row's.
function compareLabels({ fields: left }, { fields: right }) {
  if (!left.label || !right.label) return Number(!left.label) - Number(!right.label);
  return left.label < right.label ? -1 : 1;
}

/**
 * Imports one `file`, a result of readImport, through `call(command, input)`. Rows stay in memory: nothing
 * goes through the outbox or the cache. Record ids derive from `importId`, so a repeated run doubles nothing.
 */
export function createImporter({ file, importId, tiers, call }) {
  /** Returns every stored record of `type`, and the import `revision` at which the first page was read. */
  async function loadSnapshot(type, afterId = null) {
    const { records, revision, nextAfterId } = await call(importCommands.listKeys, { type, afterId });
    const laterRecords = nextAfterId ? (await loadSnapshot(type, nextAfterId)).records : [];
    return { type, revision, records: records.concat(laterRecords) };
  }

  async function loadPlan() {
    const snapshots = await Promise.all(listRequiredTypes(file.type).map((type) => loadSnapshot(type)));
    const storedRecords = Object.fromEntries(snapshots.map(({ type, records }) => [type, records]));
    const { revision } = snapshots.find(({ type }) => type === file.type);
    return { ...planImport(file, { storedRecords, tiers }), revision };
  }

  async function sendBatch(rows, expectedRevision) {
    const records = rows.map(({ rowNumber, fields }) => ({ ...fields, id: `${importId}-${rowNumber}` }));
    const { failures, revision } = await call(importBatchCommands[file.type], { records, expectedRevision });
    const errors = failures.map((failure) => {
      const { rowNumber } = rows[records.findIndex(({ id }) => id === failure.id)];
      return buildRowError(file, rowNumber, failure);
    });
    return { errors, revision };
  }

  /** Plans again, since a preview can be old, and adds the new rows until they end or `signal` aborts. */
  async function run({ onProgress, signal } = {}) {
    const { newRows, storedCount, errors, revision } = await loadPlan();
    newRows.sort(compareLabels);
    let expectedRevision = revision;
    let sentCount = 0;
    let addedCount = 0;
    while (sentCount < newRows.length && !signal?.aborted) {
      onProgress?.({ sentCount, totalCount: newRows.length });
      const batch = newRows.slice(sentCount, sentCount + IMPORT_BATCH_SIZE);
      const batchResult = await sendBatch(batch, expectedRevision);
      expectedRevision = batchResult.revision;
      errors.push(...batchResult.errors);
      sentCount += batch.length;
      addedCount += batch.length - batchResult.errors.length;
    }
    errors.sort((left, right) => left.rowNumber - right.rowNumber);
    return { addedCount, storedCount, errors, remainingCount: newRows.length - sentCount };
  }

  return { loadPlan, run };
}
