import { ticketCommands } from '@rovedesk/backend/domain/commands/tickets.js';
import { queryContactsByEmail } from '@rovedesk/backend/domain/queries/clients.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { usePermission } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { NewContactSheet } from './NewContactSheet';

/** Offers to make a ticket's unknown sender a contact, and files the ticket under that contact's client. */
export function FileSenderNotice({ ticket }) {
  const { t } = useTranslation();
  const { submit } = useCommands();
  const [isAdding, setIsAdding] = useState(false);
  const { name, address } = ticket.requester ?? {};
  const isUnfiled = usePermission('desk.work') && Boolean(address) && ticket.contactIds.length === 0;
  const { records, status } = useQuery(isUnfiled ? queryContactsByEmail({ email: address }) : null);
  // The sender can have become a contact since, from another of their tickets.
  const [knownContact] = records;

  function linkContact(contact) {
    const input = { ticketId: ticket.id, clientId: contact.clientId, contactIds: [contact.id] };
    return submit(ticketCommands.setClient, input, {
      summary: t('clients.fileSummary', { name: contact.name }),
    });
  }

  return (
    <>
      {isUnfiled && !knownContact && status !== 'loading' && (
        <Notice
          icon="person-add"
          message={t('clients.unknownSender', { address })}
          actions={[{ label: t('clients.addContact'), onPress: () => setIsAdding(true) }]}
        />
      )}
      {knownContact && !ticket.clientId && (
        <Notice
          icon="person"
          message={t('clients.knownSender', { name: knownContact.name, clientName: knownContact.clientName })}
          actions={[{ label: t('clients.linkSender'), onPress: () => linkContact(knownContact) }]}
        />
      )}
      {isAdding && (
        <NewContactSheet
          hasClientField
          initialValues={{ clientId: ticket.clientId, name: name ?? '', email: address }}
          onCreated={linkContact}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
