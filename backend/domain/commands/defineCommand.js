import { CommandError } from '../errors.js';

/**
 * Describes a command for both the app and the server.
 *
 * `mode` is `queued` (goes through the outbox), `online` (needs a connection) or `read` (writes nothing).
 * `getPatches(input, { member, workspace, now, getRecord })` gives a queued command's optimistic effect.
 * `endpoint` is the callable function that routes it.
 */
export function defineCommand({ name, mode, schema, getPatches = () => [], endpoint = 'api' }) {
  if (!['queued', 'online', 'read'].includes(mode))
    throw new Error(`Command ${name} has invalid mode: ${mode}`);
  return { name, mode, schema, getPatches, endpoint };
}

/** Returns `value` parsed by `schema`, or throws a CommandError for the first invalid field. */
export function parseInput(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new CommandError('invalid', issue.message, issue.path.join('.') || null);
}
