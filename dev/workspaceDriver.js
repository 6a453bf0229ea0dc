import { buildMember } from '@rovedesk/backend/domain/members.js';
import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { queryDueJobs } from '@rovedesk/backend/domain/queries/jobs.js';
import { runDueJobs, sweepWorkspace } from '@rovedesk/backend/jobs/sweep.js';
import { createDispatcher } from '@rovedesk/backend/middleware/dispatcher.js';
import { apiRoutes } from '@rovedesk/backend/routes/index.js';
import { vaultRoutes } from '@rovedesk/backend/routes/vault.routes.js';
import { syncAccount } from '@rovedesk/backend/services/accounts.js';
import { createReader } from '@rovedesk/backend/services/reader.js';
import { ENDPOINT_SECRET_NAMES, saveEndpointSecret } from '@rovedesk/backend/services/secrets.js';
import { openWorkspaceScope, runTransaction } from '@rovedesk/backend/services/workspaceScope.js';
import { randomUUID } from 'node:crypto';
import { DEMO_ENDPOINT_SECRET } from './settings.js';

/**
 * Creates a workspace and returns functions that drive the real backend code in this process. The demo,
 * the tests and the benchmark all use it. `members` maps a key, such as `tech`, to `{ id, name, email,
 * role, password }`.
 */
export async function createWorkspaceDriver({ services, workspaceId, fields, members }) {
  const reader = createReader(services.db, workspaceId);
  const openScope = (now) => openWorkspaceScope(services, workspaceId, now);

  await runTransaction(services.db, workspaceId, (store) => {
    const workspace = { ...fields, id: workspaceId };
    store.create(WORKSPACE_PATH, fields);
    for (const name of ENDPOINT_SECRET_NAMES) saveEndpointSecret(store, name, DEMO_ENDPOINT_SECRET);
    for (const member of Object.values(members)) {
      store.create(`members/${member.id}`, buildMember({ ...member, workspace, now: Date.now() }));
    }
  });

  /** Creates the member's Auth account, so that the app can sign in with their email and password. */
  async function createLogin(memberKey) {
    const { id, password } = members[memberKey];
    await syncAccount(services.auth, await reader.get(`members/${id}`));
    await services.auth.updateUser(id, { password, emailVerified: true });
  }

  /** Runs `command` as a member at the time `now`, and returns its result. */
  async function run(memberKey, command, input, { id = randomUUID(), now = Date.now() } = {}) {
    const dispatch = createDispatcher([...apiRoutes, ...vaultRoutes], { ...services, getNow: () => now });
    const caller = { uid: members[memberKey].id, role: members[memberKey].role, workspaceId };
    return (await dispatch(caller, { id, name: command.name, input })).result;
  }

  /** Runs `operation(context)` in a transaction, as a job would. */
  async function transact(operation, { now } = {}) {
    return (await openScope(now)).transact(operation);
  }

  /** Runs due jobs, and those they enqueue, until none makes progress. */
  async function drainJobs(now = Date.now()) {
    const listDueIds = async () => (await reader.find(queryDueJobs({ now }))).map(({ id }) => id).join();
    let previousIds = '';
    for (let dueIds = await listDueIds(); dueIds && dueIds !== previousIds; dueIds = await listDueIds()) {
      previousIds = dueIds;
      await runDueJobs(await openScope(now));
    }
  }

  async function sweep(now = Date.now()) {
    await sweepWorkspace(await openScope(now));
    await drainJobs(now);
  }

  /** Writes `{ path: fields }` directly, with no rules, jobs or search indexing. */
  async function seed(fieldsByPath) {
    const entries = Object.entries(fieldsByPath);
    for (let index = 0; index < entries.length; index += 500) {
      const batch = services.db.batch();
      for (const [path, recordFields] of entries.slice(index, index + 500)) {
        batch.set(services.db.doc(`workspaces/${workspaceId}/${path}`), recordFields);
      }
      await batch.commit();
    }
  }

  const list = (collection) => reader.find({ collection, where: [], orderBy: [], limit: 10_000 });
  const { get, find } = reader;
  return {
    id: workspaceId,
    services,
    members,
    createLogin,
    run,
    openScope,
    transact,
    drainJobs,
    sweep,
    seed,
    get,
    find,
    list,
  };
}
