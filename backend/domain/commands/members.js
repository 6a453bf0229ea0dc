import * as z from 'zod';
import { ROLES } from '../roles.js';
import { createRequiredTextSchema, emailSchema, idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';

const roleSchema = z.enum(ROLES, `Choose a role: ${ROLES.join(', ')}.`);

export const memberCommands = {
  invite: defineCommand({
    name: 'member.invite',
    mode: 'online',
    schema: z.object({
      name: createRequiredTextSchema(100, 'Enter a name.'),
      email: emailSchema,
      role: roleSchema,
    }),
  }),
  listPendingInvites: defineCommand({
    name: 'member.listPendingInvites',
    mode: 'read',
    schema: z.object({}),
  }),
  resendInvite: defineCommand({
    name: 'member.resendInvite',
    mode: 'online',
    schema: z.object({ memberId: idSchema }),
  }),
  setRole: defineCommand({
    name: 'member.setRole',
    mode: 'online',
    schema: z.object({ memberId: idSchema, role: roleSchema }),
  }),
  remove: defineCommand({
    name: 'member.remove',
    mode: 'online',
    schema: z.object({ memberId: idSchema, successorId: idSchema.nullable().default(null) }),
  }),
};
