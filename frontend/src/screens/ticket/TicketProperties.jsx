import { t } from 'i18next';
import { ListRow, RowGroup } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { useRecords } from '../../hooks/useRecords';
import { useTeam } from '../../hooks/useTeam';
import { formatDateTime, joinParts } from '../../utils/format';
import { TicketAssets } from '../assets/TicketAssets';
import { ClientLinkRow } from '../clients/ClientLinkRow';
import { ContactRow } from '../clients/ContactRow';
import { ChecklistGroup } from '../processes/ChecklistGroup';
import { formatSubject, getTicketTags } from './ticketLabels';

function formatReplyDue({ needsReply, status, slaDueAt }) {
  if (needsReply && status === 'pending') return t('ticket.sla.paused');
  return needsReply && slaDueAt ? formatDateTime(slaDueAt) : t('ticket.sla.none');
}

function PropertyRow({ field, value, onEdit, ...props }) {
  return (
    <ListRow
      {...props}
      label={t(`ticket.fields.${field}`)}
      hint={value || t('common.none')}
      onPress={onEdit && (() => onEdit(field))}
    />
  );
}

/** The Details segment. Without `onEdit(field)` it is read-only. */
export function TicketProperties({ ticket, onEdit }) {
  const workspace = useWorkspace();
  const { getMemberName } = useTeam();
  const { clientId, contactIds, requester } = ticket;
  const { records: contacts } = useRecords('contacts', contactIds);
  const boardName = workspace.boards.find(({ id }) => id === ticket.boardId)?.name;
  const tagNames = getTicketTags(ticket, workspace).map(({ name }) => name);
  const followerNames = ticket.followerIds.map(getMemberName).join(', ');

  return (
    <>
      <RowGroup title={t('ticket.groups.ticket')}>
        <PropertyRow field="subject" icon="create" value={formatSubject(ticket)} onEdit={onEdit} />
        <PropertyRow field="client" icon="business" tone="blue" value={ticket.clientName} onEdit={onEdit} />
        <PropertyRow field="board" icon="albums" tone="green" value={boardName} onEdit={onEdit} />
        <PropertyRow
          field="tags"
          icon="pricetags"
          tone="purple"
          value={tagNames.join(', ')}
          onEdit={onEdit}
        />
      </RowGroup>
      <RowGroup title={t('ticket.groups.people')}>
        {requester && (
          <PropertyRow field="requester" icon="mail" value={joinParts([requester.name, requester.address])} />
        )}
        <PropertyRow
          field="contacts"
          icon="person-add"
          tone="blue"
          value={t('ticket.contactCount', { count: contactIds.length })}
          onEdit={onEdit}
        />
        <PropertyRow
          field="followers"
          icon="people"
          tone="purple"
          value={t('ticket.followerNames', { count: ticket.followerIds.length, names: followerNames })}
          onEdit={onEdit}
        />
      </RowGroup>
      {Boolean(clientId || contacts.length) && (
        <RowGroup title={t('ticket.groups.client')}>
          {clientId && <ClientLinkRow record={ticket} hint={t('ticket.clientHint')} />}
          {contacts.map((contact) => (
            <ContactRow key={contact.id} contact={contact} />
          ))}
        </RowGroup>
      )}
      <TicketAssets ticket={ticket} />
      <ChecklistGroup ticketId={ticket.id} />
      <RowGroup title={t('ticket.groups.dates')}>
        <PropertyRow field="opened" icon="calendar" tone="grey" value={formatDateTime(ticket.createdAt)} />
        <PropertyRow field="replyDue" icon="timer" tone="red" value={formatReplyDue(ticket)} />
        {ticket.status === 'snoozed' && (
          <PropertyRow
            field="snoozeUntil"
            icon="moon"
            tone="amber"
            value={formatDateTime(ticket.snoozeUntil)}
          />
        )}
      </RowGroup>
    </>
  );
}
