import { buildChecklist, getTickFields } from '../domain/checklists.js';
import { processCommands } from '../domain/commands/checklists.js';
import { CommandError } from '../domain/errors.js';

export function saveProcess(context, input) {
  context.store.applyPatches(processCommands.save.getPatches(input, context));
}

export function deleteProcess({ store }, { processId }) {
  store.delete(`processes/${processId}`);
}

export async function startChecklist({ store, member, now }, input) {
  const { id, clientId, ticketId } = input;
  const client =
    clientId && (await store.getExisting(`clients/${clientId}`, 'That client no longer exists.'));
  const ticket =
    ticketId && (await store.getExisting(`tickets/${ticketId}`, 'That ticket no longer exists.'));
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
