import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '../../components';
import { useSession } from '../../context/session';
import { TicketTimeSheet } from '../time/TicketTimeSheet';
import { formatTicketNumber } from './ticketLabels';
import { useTicketActions } from './useTicketActions';

const PEOPLE_ICONS = { contacts: 'person-add', followers: 'people' };

function MenuSheet({ ticket, onEdit, onLeave, onOpenSheet, onClose }) {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const actions = useTicketActions();
  const buildAction = (key, icon, tone, onPress) => ({
    label: t(`ticket.actions.${key}`),
    icon,
    tone,
    onPress,
  });
  const reopenTicket = () => actions.setStatus([ticket], 'open');
  const isPinned = ticket.pinnedBy.includes(memberId);
  const isClosed = ticket.status === 'closed';

  function markUnread() {
    actions.markUnread(ticket);
    onLeave?.();
  }

  const markUnreadAction = buildAction('markUnread', 'mail-unread', 'blue', markUnread);
  const editorActions = [
    ticket.assigneeId !== memberId && buildAction('take', 'hand-right', 'green', () => actions.take(ticket)),
    !isClosed && buildAction('close', 'checkmark-done', 'green', () => actions.setStatus([ticket], 'closed')),
    isClosed && !ticket.archived && buildAction('reopen', 'refresh', 'green', reopenTicket),
    buildAction('snooze', 'moon', 'amber', () => onEdit('snooze')),
    buildAction(isPinned ? 'unpin' : 'pin', 'pin', 'primary', () => actions.setPinned(ticket, !isPinned)),
    markUnreadAction,
    buildAction('addPeople', 'person-add', 'purple', () => onOpenSheet('people')),
    buildAction('time', 'time', 'primary', () => onOpenSheet('time')),
    ticket.archived
      ? buildAction('restore', 'arrow-undo', 'grey', reopenTicket)
      : buildAction('archive', 'archive', 'grey', () => actions.archive([ticket])),
  ];
  return (
    <ActionSheet
      title={formatTicketNumber(ticket)}
      actions={onEdit ? editorActions : [markUnreadAction]}
      onClose={onClose}
    />
  );
}

/** The ticket's "More actions" button and menu. Without `onEdit(field)` it only offers Mark unread. */
export function TicketMenu({ ticket, onEdit, onLeave }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const peopleActions = Object.entries(PEOPLE_ICONS).map(([field, icon]) => ({
    icon,
    label: t(`ticket.fields.${field}`),
    hint: t(`ticket.peopleHints.${field}`),
    onPress: () => onEdit(field),
  }));

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          ticket={ticket}
          onEdit={onEdit}
          onLeave={onLeave}
          onOpenSheet={setOpenSheet}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'people' && (
        <ActionSheet title={t('ticket.actions.addPeople')} actions={peopleActions} onClose={closeSheet} />
      )}
      {openSheet === 'time' && <TicketTimeSheet ticket={ticket} onClose={closeSheet} />}
    </>
  );
}
