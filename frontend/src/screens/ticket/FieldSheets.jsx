import { ticketCommands } from '@rovedesk/backend/domain/commands/tickets.js';
import { TICKET_PRIORITIES, TICKET_STATUSES } from '@rovedesk/backend/domain/tickets.js';
import { useTranslation } from 'react-i18next';
import { EmptyState, FormSheet, OptionSheet, Sheet, TextField } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PRIORITY_APPEARANCE, STATUS_APPEARANCE } from './ticketLabels';

const subjectSchema = ticketCommands.setSubject.schema.pick({ subject: true });

export function StatusSheet(props) {
  const { t } = useTranslation();
  const options = TICKET_STATUSES.map((status) => ({
    ...STATUS_APPEARANCE[status],
    value: status,
    label: t(`ticket.statuses.${status}`),
    hint: t(`ticket.statusHints.${status}`),
  }));
  return <OptionSheet {...props} title={t('ticket.fields.status')} options={options} />;
}

export function PrioritySheet(props) {
  const { t } = useTranslation();
  const { slaHours } = useWorkspace();
  const options = TICKET_PRIORITIES.map((priority) => ({
    ...PRIORITY_APPEARANCE[priority],
    value: priority,
    label: t(`ticket.priorities.${priority}`),
    hint: t('ticket.priorityHint', { count: slaHours[priority] }),
  })).reverse();
  return <OptionSheet {...props} title={t('ticket.fields.priority')} options={options} />;
}

export function BoardSheet(props) {
  const { t } = useTranslation();
  const boardOptions = useWorkspace().boards.map(({ id, name }) => ({
    value: id,
    label: name,
    icon: 'albums',
  }));
  const noneOption = { value: null, label: t('ticket.noBoard'), icon: 'remove', tone: 'grey' };
  return <OptionSheet {...props} title={t('ticket.fields.board')} options={[...boardOptions, noneOption]} />;
}

export function TagsSheet(props) {
  const { t } = useTranslation();
  const title = t('ticket.fields.tags');
  const options = useWorkspace().tags.map(({ id, name, tone }) => ({
    value: id,
    label: name,
    icon: 'pricetag',
    tone,
  }));
  if (options.length > 0) return <OptionSheet {...props} isMultiple title={title} options={options} />;
  return (
    <Sheet title={title} onClose={props.onClose}>
      <EmptyState
        icon="pricetags-outline"
        title={t('ticket.noTagsTitle')}
        message={t('ticket.noTagsMessage')}
      />
    </Sheet>
  );
}

export function SubjectSheet({ value, onSelect, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(subjectSchema, { subject: value });
  return (
    <FormSheet
      form={form}
      title={t('ticket.actions.changeSubject')}
      onSubmit={({ subject }) => onSelect(subject)}
      onClose={onClose}
    >
      <TextField autoFocus multiline form={form} name="subject" label={t('ticket.fields.subject')} />
    </FormSheet>
  );
}
