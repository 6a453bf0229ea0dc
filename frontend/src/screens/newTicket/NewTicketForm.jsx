import { newTicketCommands } from '@rovedesk/backend/domain/commands/newTickets.js';
import { TICKET_PRIORITIES } from '@rovedesk/backend/domain/tickets.js';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, Notice, PillField, SwitchField, TextField } from '../../components';
import { useSession } from '../../context/session';
import { useEditedOutboxItem } from '../../hooks/useEditedOutboxItem';
import { useCachedRecord } from '../../hooks/useRecord';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ClientField } from '../clients/ClientField';
import { ContactField } from '../clients/ContactField';
import { LogTimeField } from '../time/LogTimeField';

export function NewTicketForm({ initialValues }) {
  const { t } = useTranslation();
  const session = useSession();
  const item = useEditedOutboxItem();
  const form = useSchemaForm(newTicketCommands.create.schema, item?.input ?? initialValues);
  const [clientId, contactId, assetId, shouldMail] = useWatch({
    control: form.control,
    name: ['clientId', 'contactId', 'assetId', 'shouldMail'],
  });
  const asset = useCachedRecord(assetId && `assets/${assetId}`);
  const address = useCachedRecord(contactId && `contacts/${contactId}`)?.email;
  const mailHintKey = shouldMail ? 'mailOnHint' : 'mailOffHint';

  // Mailing is a choice about one person, so it never carries over to another.
  function resetMailChoice() {
    form.setValue('shouldMail', false);
  }

  function handleClientChange(nextClientId) {
    if (nextClientId === clientId) return;
    form.setValue('contactId', null);
    form.setValue('assetId', null);
    resetMailChoice();
  }

  async function createTicket(input) {
    await session.submit(newTicketCommands.create, input, {
      summary: t('composer.newTicket.summary', { subject: input.subject }),
      editPath: '/tickets/new',
      replacedItemId: item?.id,
    });
    return input.id;
  }

  return (
    <FormScreen
      form={form}
      title={t('composer.newTicket.title')}
      submitLabel={t(shouldMail ? 'composer.newTicket.createAndMail' : 'composer.newTicket.create')}
      onSubmit={createTicket}
      onSaved={(ticketId) => router.replace(`/tickets/${ticketId}`)}
    >
      {asset && (
        <Notice
          icon="hardware-chip"
          message={t('composer.newTicket.asset', { name: asset.name })}
          actions={[{ label: t('common.remove'), onPress: () => form.setValue('assetId', null) }]}
        />
      )}
      <ClientField form={form} name="clientId" onChange={handleClientChange} />
      <ContactField isClearable form={form} name="contactId" clientId={clientId} onChange={resetMailChoice} />
      <TextField
        form={form}
        name="subject"
        label={t('composer.newTicket.subject')}
        placeholder={t('composer.newTicket.subjectPlaceholder')}
      />
      <TextField
        multiline
        form={form}
        name="details"
        label={t('composer.newTicket.details')}
        placeholder={t('composer.newTicket.detailsPlaceholder')}
      />
      <LogTimeField form={form} name="time" />
      <PillField
        form={form}
        name="priority"
        label={t('ticket.fields.priority')}
        options={TICKET_PRIORITIES.map((value) => ({ value, label: t(`ticket.priorities.${value}`) }))}
      />
      <SwitchField
        form={form}
        name="shouldMail"
        icon="mail"
        tone="blue"
        label={t('composer.newTicket.mail')}
        hint={t(`composer.newTicket.${address ? mailHintKey : 'mailUnavailableHint'}`, { address })}
        disabled={!address && !shouldMail}
      />
      <SwitchField
        form={form}
        name="isAssignedToMe"
        icon="person"
        tone="green"
        label={t('composer.newTicket.assignToMe')}
      />
    </FormScreen>
  );
}
