import { queryTicketMessages } from '@rovedesk/backend/domain/queries/messages.js';
import { findDefaultSource, getReplyRecipients } from '@rovedesk/backend/domain/replyRecipients.js';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useWorkspace } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { useRecords } from '../../hooks/useRecords';
import { joinAddresses } from '../../services/replyDrafts';

/** Loads what a reply to `ticket` is addressed from: its newest `messages` and its `contacts`. */
export function useReplyContext(ticket) {
  const { deskAddress } = useWorkspace();
  const { records: messages, status } = useQuery(queryTicketMessages({ ticketId: ticket.id }));
  const { records: contacts, isSynced } = useRecords('contacts', ticket.contactIds);
  const isOffline = useIsOffline();
  const hasUnloadedContacts = !isSynced && contacts.length < ticket.contactIds.length;
  const defaultSource = findDefaultSource(messages);
  const otherRecipients = getReplyRecipients({
    mode: 'replyAll',
    source: defaultSource,
    ticket,
    contacts: [],
    deskAddress,
  }).cc;

  /** Returns the draft fields that follow from answering `source` in `mode`. */
  function getAddressFields(mode, source) {
    const { to, cc } = getReplyRecipients({ mode, source, ticket, contacts, deskAddress });
    return { mode, inReplyToId: source?.id ?? null, to: joinAddresses(to), cc: joinAddresses(cc) };
  }

  return {
    messages,
    contacts,
    defaultSource,
    defaultMode: otherRecipients.length > 0 ? 'replyAll' : 'reply',
    isLoading: status === 'loading' || (hasUnloadedContacts && !isOffline),
    hasUnloadedContacts,
    getAddressFields,
  };
}
