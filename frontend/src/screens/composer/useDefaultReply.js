import { queryTicketMessages } from '@rovedesk/backend/domain/queries/messages.js';
import { findDefaultSource, getReplyRecipients } from '@rovedesk/backend/domain/replyRecipients.js';
import { useWorkspace } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';

/** The `source` that the ticket's main button answers. Its `mode` is `replyAll` when that mail had other recipients. */
export function useDefaultReply(ticket) {
  const { deskAddress } = useWorkspace();
  const { records, status } = useQuery(queryTicketMessages({ ticketId: ticket.id }));
  const source = findDefaultSource(records);
  const { cc } = getReplyRecipients({ mode: 'replyAll', source, ticket, contacts: [], deskAddress });
  return { source, mode: cc.length > 0 ? 'replyAll' : 'reply', isLoading: status === 'loading' };
}
