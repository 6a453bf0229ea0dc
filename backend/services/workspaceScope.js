import { CommandError } from '../domain/errors.js';
import { WORKSPACE_PATH } from '../domain/paths.js';
import { createReader } from './reader.js';
import { enqueueSearchIndexing } from './search/enqueueSearchIndexing.js';
import { createTransactionStore } from './transactionStore.js';

const GRPC_ALREADY_EXISTS = 6;

/** Runs `operation(store)` in one transaction. Returns its `value` and the `writtenAt` of its writes. */
export async function runTransaction(db, workspaceId, operation) {
  try {
    return await db.runTransaction(async (transaction) => {
      const store = createTransactionStore(db, workspaceId, transaction);
      const value = await operation(store);
      enqueueSearchIndexing(store);
      const writtenAt = Date.now();
      store.flush(writtenAt);
      return { value, writtenAt };
    });
  } catch (error) {
    if (error.code === GRPC_ALREADY_EXISTS) throw new CommandError('exists', 'That record already exists.');
    throw error;
  }
}

/**
 * Opens a workspace for code that no member calls: jobs, the sweep and HTTP endpoints. Returns `null` when
 * `workspaceId` is unknown. The scope's `store` only reads; `transact(operation)` gives `operation` the
 * context that a controller gets, with `member` set to `null`.
 */
export async function openWorkspaceScope(services, workspaceId, now = Date.now()) {
  const store = createReader(services.db, workspaceId);
  const workspace = await store.get(WORKSPACE_PATH);
  if (!workspace) return null;
  const context = { services, workspace, member: null, now };

  async function transact(operation) {
    const { value } = await runTransaction(services.db, workspaceId, (transactionStore) =>
      operation({ ...context, store: transactionStore }),
    );
    return value;
  }

  return { ...context, store, transact };
}
