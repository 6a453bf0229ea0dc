import * as z from 'zod';
import { parseInput } from '../domain/commands/defineCommand.js';
import { CommandError } from '../domain/errors.js';
import { WORKSPACE_PATH } from '../domain/paths.js';
import { idSchema } from '../domain/schemas.js';
import { createReader } from '../services/reader.js';
import { runTransaction } from '../services/workspaceScope.js';
import { assertActiveMember } from './activeMember.js';
import { applyOnce, getReceiptPath } from './applyOnce.js';
import { assertPermission } from './permission.js';

const requestSchema = z.object({ id: idSchema, name: z.string(), input: z.unknown() });

/**
 * Returns `dispatch(caller, request)`, which authorises, validates and runs one command of `routes`.
 * `caller` is `{ uid, workspaceId, role }` from the ID token.
 */
export function createDispatcher(routes, services) {
  const routesByName = new Map(routes.map((route) => [route.command.name, route]));

  async function authoriseCaller(store, caller, route, prefetchPaths = []) {
    const [member, workspace] = await store.getMany([
      `members/${caller.uid}`,
      WORKSPACE_PATH,
      ...prefetchPaths,
    ]);
    assertActiveMember(member, caller);
    assertPermission(member, route.permission);
    return { services, store, member, workspace, now: services.getNow() };
  }

  return async function dispatch(caller, request) {
    if (!caller.workspaceId) assertActiveMember(null, caller);
    const { id, name, input } = parseInput(requestSchema, request);
    const route = routesByName.get(name);
    if (!route) throw new CommandError('unknown-command', 'The server does not support this action.');
    const runController = (context) => route.controller(context, parseInput(route.command.schema, input));

    if (route.command.mode === 'read') {
      const context = await authoriseCaller(createReader(services.db, caller.workspaceId), caller, route);
      return { result: await runController(context) };
    }

    const { value, writtenAt } = await runTransaction(services.db, caller.workspaceId, async (store) => {
      const context = await authoriseCaller(store, caller, route, [getReceiptPath(caller.uid, id)]);
      if (route.hasSecretResult) return { result: await runController(context), paths: [] };
      return applyOnce(context, id, () => runController(context));
    });
    return { writtenAt, ...value };
  };
}
