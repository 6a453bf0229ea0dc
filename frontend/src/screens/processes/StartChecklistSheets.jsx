import { queryProcesses } from '@rovedesk/backend/domain/queries/checklists.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, OptionSheet, Sheet } from '../../components';
import { useQuery } from '../../hooks/useQuery';
import { ClientSheet } from '../clients/ClientSheet';
import { TicketSheet } from '../ticket/TicketSheet';
import { useStartChecklist } from './useStartChecklist';

/** Calls `onSelect(template)`. */
export function TemplateSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const { records, status } = useQuery(queryProcesses());
  const options = records.map(({ id, title, steps }) => ({
    value: id,
    icon: 'list',
    tone: 'blue',
    label: title,
    hint: t('operations.processes.stepCount', { count: steps.length }),
  }));

  function openTemplateForm() {
    onClose();
    router.push('/process/new');
  }

  return (
    <OptionSheet
      title={t('operations.checklists.start')}
      options={options}
      status={status}
      empty={{
        icon: 'checkbox-outline',
        title: t('operations.processes.views.templates.emptyTitle'),
        message: t('operations.processes.views.templates.emptyMessage'),
      }}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('operations.processes.new')}
          onPress={openTemplateForm}
        />
      }
      onSelect={(processId) => onSelect(records.find(({ id }) => id === processId))}
      onClose={onClose}
    />
  );
}

/** Asks which client or ticket a run of `template` is for, then starts it. */
export function TargetSheet({ template, onClose }) {
  const { t } = useTranslation();
  const startChecklist = useStartChecklist();
  const [targetType, setTargetType] = useState(null);

  if (targetType === 'client')
    return <ClientSheet onSelect={(clientId) => startChecklist(template, { clientId })} onClose={onClose} />;
  if (targetType === 'ticket')
    return <TicketSheet onSelect={(ticketId) => startChecklist(template, { ticketId })} onClose={onClose} />;
  return (
    <Sheet title={template.title} isPadded={false} onClose={onClose}>
      <ListRow
        icon="business"
        tone="blue"
        label={t('operations.checklists.forClient')}
        onPress={() => setTargetType('client')}
      />
      <ListRow
        icon="file-tray"
        tone="purple"
        label={t('operations.checklists.forTicket')}
        onPress={() => setTargetType('ticket')}
      />
    </Sheet>
  );
}
