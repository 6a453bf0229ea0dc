import { deleteSharedReply, saveSharedReply } from '../controllers/savedReply.controller.js';
import { savedReplyCommands } from '../domain/commands/savedReplies.js';
import { defineRoute } from './defineRoute.js';

export const savedReplyRoutes = [
  defineRoute(savedReplyCommands.save, 'desk.work', saveSharedReply),
  defineRoute(savedReplyCommands.delete, 'desk.work', deleteSharedReply),
];
