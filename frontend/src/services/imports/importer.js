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
  async function loadStoredRecords(type, afterId = null) {
    const { records, nextAfterId } = await call(importCommands.listKeys, { type, afterId });
    return nextAfterId ? records.concat(await loadStoredRecords(type, nextAfterId)) : records;
  }

  async function loadPlan() {
    const entries = await Promise.all(
      listRequiredTypes(file.type).map(async (type) => [type, await loadStoredRecords(type)]),
    );
    return planImport(file, { storedRecords: Object.fromEntries(entries), tiers });
  }

  async function sendBatch(rows) {
    const records = rows.map(({ rowNumber, fields }) => ({ ...fields, id: `${importId}-${rowNumber}` }));
    const { failures } = await call(importBatchCommands[file.type], { records });
    return failures.map((failure) => {
      const { rowNumber } = rows[records.findIndex(({ id }) => id === failure.id)];
      return buildRowError(file, rowNumber, failure);
    });
  }

  /** Plans again, since a preview can be old, and adds the new rows until they end or `signal` aborts. */
  async function run({ onProgress, signal } = {}) {
    const { newRows, storedCount, errors } = await loadPlan();
    newRows.sort(compareLabels);
    let sentCount = 0;
    let addedCount = 0;
    while (sentCount < newRows.length && !signal?.aborted) {
      onProgress?.({ sentCount, totalCount: newRows.length });
      const batch = newRows.slice(sentCount, sentCount + IMPORT_BATCH_SIZE);
      const batchErrors = await sendBatch(batch);
      errors.push(...batchErrors);
      sentCount += batch.length;
      addedCount += batch.length - batchErrors.length;
    }
    errors.sort((left, right) => left.rowNumber - right.rowNumber);
    return { addedCount, storedCount, errors, remainingCount: newRows.length - sentCount };
  }

  return { loadPlan, run };
}
