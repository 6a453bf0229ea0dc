import {
  listTimeZones,
  removeLabel,
  requestTestMail,
  saveLabel,
  updateSettings,
} from '../controllers/workspace.controller.js';
import { workspaceCommands } from '../domain/commands/workspace.js';
import { defineRoute } from './defineRoute.js';

export const workspaceRoutes = [
  defineRoute(workspaceCommands.setDesk, 'workspace.manage', updateSettings),
  defineRoute(workspaceCommands.setSchedule, 'workspace.manage', updateSettings),
  defineRoute(workspaceCommands.saveLabel, 'workspace.manage', saveLabel),
  defineRoute(workspaceCommands.removeLabel, 'workspace.manage', removeLabel),
  defineRoute(workspaceCommands.listTimeZones, 'workspace.read', listTimeZones),
  defineRoute(workspaceCommands.sendTestMail, 'workspace.manage', requestTestMail),
];
