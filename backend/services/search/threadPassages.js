import { getNotePath } from '../../domain/notes.js';
import { getMessagePath } from '../../domain/outboundMessages.js';
import { queryTicketMessages } from '../../domain/queries/messages.js';
import { queryTicketNotes } from '../../domain/queries/notes.js';
import {
  listMessagePassages,
  listNotePassages,
  MAX_SEARCHED_THREAD_LENGTH,
} from '../../domain/search/passages.js';
import { loadFullMessage } from '../inbound/originalMail.js';

async function loadMessagePassages(scope, message) {
  return listMessagePassages(await loadFullMessage(scope, message));
}

/** Returns the passages of a ticket's mail and notes, oldest first. */
export async function loadThreadPassages(scope, ticketId) {
  const [messages, notes] = await Promise.all(
    [queryTicketMessages, queryTicketNotes].map((buildQuery) =>
      scope.store.find({ ...buildQuery({ ticketId }), limit: MAX_SEARCHED_THREAD_LENGTH }),
    ),
  );
  const passages = [];
  for (const message of messages.toReversed()) passages.push(...(await loadMessagePassages(scope, message)));
  return [...passages, ...notes.toReversed().flatMap(listNotePassages)];
}

/** Returns the text of a stored passage that did not fit in its search entry. */
export async function loadPassageText(scope, ticketId, { field, sourceId }) {
  if (field === 'note') return (await scope.store.get(getNotePath(ticketId, sourceId)))?.text ?? '';
  const message = await scope.store.get(getMessagePath(ticketId, sourceId));
  if (!message) return '';
  return (await loadMessagePassages(scope, message)).find((passage) => passage.field === field).text;
}
