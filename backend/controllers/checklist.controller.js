import { buildChecklist, getTickFields } from '../domain/checklists.js';
import { processCommands } from '../domain/commands/checklists.js';
import { CommandError } from '../domain/errors.js';
import { getClient } from '../services/clients.js';
import { getTicket } from '../services/tickets.js';

export function saveProcess(context, input) {
  context.store.applyPatches(processCommands.save.getPatches(input, context));
}

export function deleteProcess({ store }, { processId }) {
  store.delete(`processes/${processId}`);
}

export async function startChecklist({ store, member, now }, input) {
  const { id, clientId, ticketId } = input;
  const client = clientId && (await getClient(store, clientId));
  const ticket = ticketId && (await getTicket(store, ticketId));
  store.create(`checklists/${id}`, buildChecklist(input, { client, ticket, member, now }));
}

export async function tickChecklistItem(context, input) {
  const path = `checklists/${input.checklistId}`;
  const checklist = await context.store.getExisting(path, 'That checklist has been deleted.');
  if (input.itemIndex >= checklist.items.length)
    throw new CommandError('not-found', 'That step is not on the checklist.');
  context.store.update(path, getTickFields(checklist, input, context));
}

export function deleteChecklist({ store }, { checklistId }) {
  store.delete(`checklists/${checklistId}`);
}
