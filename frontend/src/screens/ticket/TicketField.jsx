import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { formatSubject, formatTicketNumber } from './ticketLabels';
import { TicketSheet } from './TicketSheet';

/** A form field whose value is a ticket id. */
export function TicketField({ label, ...props }) {
  const { t } = useTranslation();
  const ticketId = useWatch({ control: props.form.control, name: props.name });
  const { record: ticket } = useRecord(ticketId ? `tickets/${ticketId}` : null);
  const ticketText = ticket ? `${formatTicketNumber(ticket)} ${formatSubject(ticket)}` : t('ticket.title');
  return (
    <PickerField
      icon="file-tray-outline"
      {...props}
      label={label ?? t('ticket.title')}
      formatValue={(value) => value && ticketText}
      renderPicker={(picker) => <TicketSheet {...picker} />}
    />
  );
}
