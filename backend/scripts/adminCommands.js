import * as z from 'zod';
import { memberCommands } from '../domain/commands/members.js';
import { workspaceCommands } from '../domain/commands/workspace.js';
import { CommandError } from '../domain/errors.js';
import { WORKSPACE_PATH } from '../domain/paths.js';
import { emailSchema } from '../domain/schemas.js';
import { buildWorkspace } from '../domain/workspace.js';
import { createInvitation } from '../services/invitations.js';
import { reindexWorkspace } from '../services/search/reindexWorkspace.js';
import { ENDPOINT_SECRET_NAMES, saveEndpointSecret } from '../services/secrets.js';
import { createToken } from '../services/tokens.js';
import { openWorkspaceScope, runTransaction } from '../services/workspaceScope.js';

const workspaceIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9-]{1,62}$/, 'Use 2 to 63 lower-case letters, digits or hyphens.');
const inviteSchema = memberCommands.invite.schema;

async function openExistingWorkspace(services, workspaceId) {
  const scope = await openWorkspaceScope(services, workspaceId);
  if (!scope) throw new CommandError('not-found', `There is no workspace ${workspaceId}.`, 'workspace');
  return scope;
}

async function createWorkspace(services, options) {
  const { workspace: id, name, currency } = options;
  const fields = buildWorkspace({
    name,
    currency,
    deskAddress: options['desk-address'],
    timeZone: options['time-zone'],
  });
  const owner = { name: options['owner-name'], email: options['owner-email'], role: 'owner' };
  await runTransaction(services.db, id, async (store) => {
    if (await store.get(WORKSPACE_PATH))
      throw new CommandError('exists', `Workspace ${id} already exists.`, 'workspace');
    store.create(WORKSPACE_PATH, fields);
    await createInvitation({ services, store, workspace: { ...fields, id }, now: Date.now() }, owner);
  });
  return `Created workspace ${id}. An invitation is on its way to ${owner.email}.`;
}

async function inviteMember(services, { workspace, ...invitee }) {
  const scope = await openExistingWorkspace(services, workspace);
  await scope.transact((context) => createInvitation(context, invitee));
  return `An invitation is on its way to ${invitee.email}.`;
}

async function issueSecret(services, { workspace, endpoint }) {
  const scope = await openExistingWorkspace(services, workspace);
  const secret = createToken();
  await scope.transact(({ store }) => saveEndpointSecret(store, endpoint, secret));
  return `New ${endpoint} secret, shown only once. The previous one no longer works.\n${secret}`;
}

async function rebuildSearchIndex(services, { workspace }) {
  await reindexWorkspace(await openExistingWorkspace(services, workspace));
  return `Rebuilt the search index of ${workspace}.`;
}

/** Each command's `schema` names its options, and `run(services, options)` returns the text to print. */
export const ADMIN_COMMANDS = {
  'create-workspace': {
    usage:
      '--workspace ID --name NAME --desk-address EMAIL --time-zone ZONE --owner-name NAME --owner-email EMAIL [--currency USD]',
    schema: z.object({
      workspace: workspaceIdSchema,
      name: inviteSchema.shape.name,
      'desk-address': emailSchema,
      'time-zone': workspaceCommands.setSchedule.schema.shape.timeZone,
      'owner-name': inviteSchema.shape.name,
      'owner-email': emailSchema,
      currency: z
        .enum(Intl.supportedValuesOf('currency'), 'Use an ISO 4217 code, such as EUR.')
        .default('USD'),
    }),
    run: createWorkspace,
  },
  invite: {
    usage: '--workspace ID --name NAME --email EMAIL --role ROLE',
    schema: inviteSchema.extend({ workspace: workspaceIdSchema }),
    run: inviteMember,
  },
  'issue-secret': {
    usage: `--workspace ID --endpoint ${ENDPOINT_SECRET_NAMES.join('|')}`,
    schema: z.object({ workspace: workspaceIdSchema, endpoint: z.enum(ENDPOINT_SECRET_NAMES) }),
    run: issueSecret,
  },
  reindex: {
    usage: '--workspace ID',
    schema: z.object({ workspace: workspaceIdSchema }),
    run: rebuildSearchIndex,
  },
};
