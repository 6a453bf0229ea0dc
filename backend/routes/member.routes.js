import {
  inviteMember,
  listPendingInvites,
  removeMember,
  resendInvite,
  setMemberRole,
} from '../controllers/member.controller.js';
import { memberCommands } from '../domain/commands/members.js';
import { defineRoute } from './defineRoute.js';

export const memberRoutes = [
  defineRoute(memberCommands.invite, 'workspace.manage', inviteMember),
  defineRoute(memberCommands.listPendingInvites, 'workspace.manage', listPendingInvites),
  defineRoute(memberCommands.resendInvite, 'workspace.manage', resendInvite),
  defineRoute(memberCommands.setRole, 'workspace.manage', setMemberRole),
  defineRoute(memberCommands.remove, 'workspace.manage', removeMember),
];
