import * as z from 'zod';
import { parseInput } from '../domain/commands/defineCommand.js';
import { CommandError } from '../domain/errors.js';
import { WORKSPACE_PATH } from '../domain/paths.js';
import { idSchema } from '../domain/schemas.js';
import { MAX_BULK_TICKET_COUNT } from '../domain/tickets.js';
import { createReader } from '../services/reader.js';
import { runTransaction } from '../services/workspaceScope.js';
import { assertActiveMember } from './activeMember.js';
import { applyOnce, getReceiptPath } from './applyOnce.js';
import { assertPermission } from './permission.js';

const requestSchema = z.object({ id: idSchema, name: z.string(), input: z.unknown() });

const ticketReferenceSchema = z.object({
  ticketId: idSchema.nullish(),
  ticketIds: z.array(idSchema).max(MAX_BULK_TICKET_COUNT).default([]),
});

// Most commands begin by reading their tickets. Reading them with the member saves a round trip.
function listTicketPaths(input) {
  const { ticketId, ticketIds = [] } = ticketReferenceSchema.safeParse(input).data ?? {};
  return (ticketId ? [ticketId] : ticketIds).map((id) => `tickets/${id}`);
}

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

    const prefetchPaths = [getReceiptPath(caller.uid, id), ...listTicketPaths(input)];
    const { value, writtenAt } = await runTransaction(services.db, caller.workspaceId, async (store) => {
      const context = await authoriseCaller(store, caller, route, prefetchPaths);
      if (route.hasSecretResult) return { result: await runController(context), paths: [] };
      return applyOnce(context, id, () => runController(context));
    });
    return { writtenAt, ...value };
  };
}
