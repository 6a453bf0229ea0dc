import isEqual from 'fast-deep-equal';
import { t } from 'i18next';
import { useCallback, useState } from 'react';
import { ClientSheet } from '../clients/ClientSheet';
import { BoardSheet, PrioritySheet, StatusSheet, SubjectSheet, TagsSheet } from './FieldSheets';
import { AssigneeSheet, ContactsSheet, FollowersSheet } from './PeopleSheets';
import { SnoozeSheet } from './SnoozeSheet';
import { getSharedTagIds } from './ticketRequests';
import { useTicketActions } from './useTicketActions';

/** Returns the `value` prop of a sheet for `field`, which is `undefined` when the tickets differ. */
function getValueProps(tickets, field) {
  const values = new Set(tickets.map((ticket) => ticket[field]));
  return { value: values.size === 1 ? tickets[0][field] : undefined };
}

// Each editor has a sheet, the props that it takes from the tickets, and the action that saves its value.
const EDITORS = {
  assignee: {
    Sheet: AssigneeSheet,
    getProps: (tickets) => getValueProps(tickets, 'assigneeId'),
    save: (actions, tickets, member) => actions.assign(tickets, member),
  },
  status: {
    Sheet: StatusSheet,
    getProps: (tickets) => getValueProps(tickets, 'status'),
    save: (actions, tickets, status) => actions.setStatus(tickets, status),
  },
  snooze: {
    Sheet: SnoozeSheet,
    getProps: () => ({}),
    save: (actions, tickets, snoozeUntil) => actions.snooze(tickets, snoozeUntil),
  },
  priority: {
    Sheet: PrioritySheet,
    getProps: (tickets) => getValueProps(tickets, 'priority'),
    save: (actions, tickets, priority) => actions.setPriority(tickets, priority),
  },
  board: {
    Sheet: BoardSheet,
    getProps: (tickets) => getValueProps(tickets, 'boardId'),
    save: (actions, tickets, boardId) => actions.setBoard(tickets, boardId),
  },
  tags: {
    Sheet: TagsSheet,
    getProps: (tickets) => ({ value: getSharedTagIds(tickets) }),
    save: (actions, tickets, tagIds) => actions.setTags(tickets, tagIds),
  },
  subject: {
    Sheet: SubjectSheet,
    getProps: ([ticket]) => ({ value: ticket.subject }),
    save: (actions, [ticket], subject) => actions.setSubject(ticket, subject),
  },
  client: {
    Sheet: ClientSheet,
    getProps: ([ticket]) => ({ value: ticket.clientId, noneLabel: t('ticket.noClient') }),
    save: (actions, [ticket], clientId) => actions.setClient(ticket, clientId),
  },
  contacts: {
    Sheet: ContactsSheet,
    getProps: ([ticket]) => ({ value: ticket.contactIds, clientId: ticket.clientId }),
    save: (actions, [ticket], contactIds) => actions.setPeople(ticket, { contactIds }),
  },
  followers: {
    Sheet: FollowersSheet,
    getProps: ([ticket]) => ({ value: ticket.followerIds }),
    save: (actions, [ticket], followerIds) => actions.setPeople(ticket, { followerIds }),
  },
};

/**
 * Returns `openEditor(name, tickets)`, where `name` is a key of EDITORS, and the `editorSheet` to render.
 * The sheet acts on `tickets` as they were when it opened, since it hides mail that arrives later.
 */
export function useTicketEditor({ onSaved } = {}) {
  const actions = useTicketActions();
  const [editing, setEditing] = useState(null);
  const openEditor = useCallback((name, tickets) => setEditing({ name, tickets }), []);
  if (!editing) return { openEditor, editorSheet: null };

  const { name, tickets } = editing;
  const { Sheet, getProps, save } = EDITORS[name];
  const sheetProps = getProps(tickets);

  async function handleSelect(value) {
    if (name === 'status' && value === 'snoozed') {
      openEditor('snooze', tickets);
      return;
    }
    onSaved?.();
    if (!isEqual(value, sheetProps.value)) await save(actions, tickets, value);
  }

  const editorSheet = <Sheet {...sheetProps} onSelect={handleSelect} onClose={() => setEditing(null)} />;
  return { openEditor, editorSheet };
}
