import { parseInput } from '@rovedesk/backend/domain/commands/defineCommand.js';
import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { RequestError } from './errors.js';

// The callable protocol turns `undefined` into `null`, which an optional field would reject.
const toJson = (value) => JSON.parse(JSON.stringify(value));

/** The three ways in which the app changes or requests server data. */
export function createCommandClient({ memberId, outbox, recordCache, connection, sendRequest, createId }) {
  const { getRecord } = recordCache;
  // A call whose response was lost may have been applied, so the same call again reuses its id.
  const unacknowledgedIds = new Map();

  /**
   * Queues a command and returns its id once it is saved. Options: `summary` (its name on the Outbox
   * screen), `editPath` (the route that edits it), `delayMs` (an undo window), `files` (uploaded first,
   * with each key put in `input.storageKeys[file.id]`), `id` (makes a repeated submit a no-op) and
   * `replacedItemId` (the unsent item that it replaces).
   */
  async function submit(command, rawInput, { id = createId(), ...options } = {}) {
    if (command.mode !== 'queued')
      throw new Error(`Command ${command.name} has mode ${command.mode}; use call`);
    if (outbox.getItem(id)) return id;
    const input = toJson(parseInput(command.schema, rawInput));
    const context = {
      member: getRecord(`members/${memberId}`),
      workspace: getRecord(WORKSPACE_PATH),
      getRecord,
    };
    const patches = command.getPatches(input, { ...context, now: Date.now() });
    await outbox.enqueue({ ...options, id, name: command.name, endpoint: command.endpoint, input, patches });
    return id;
  }

  /** Queues patches to documents that the member owns. They go straight to Firestore, under its rules. */
  function writeOwn(patches, { summary, replacedItemId } = {}) {
    const fields = { id: createId(), name: null, endpoint: null, input: {} };
    return outbox.enqueue({ ...fields, patches, summary, replacedItemId });
  }

  /** Runs an `online` or `read` command and returns its result. */
  async function call(command, rawInput) {
    const { endpoint, name } = command;
    const input = toJson(parseInput(command.schema, rawInput));
    if (connection.isOffline()) throw new RequestError('offline');

    const requestKey = JSON.stringify([name, input]);
    const id = unacknowledgedIds.get(requestKey) ?? createId();
    unacknowledgedIds.delete(requestKey);
    try {
      return (await sendRequest({ endpoint, id, name, input })).result;
    } catch (error) {
      if (error.kind !== 'rejected') unacknowledgedIds.set(requestKey, id);
      throw error;
    }
  }

  return { submit, writeOwn, call };
}
