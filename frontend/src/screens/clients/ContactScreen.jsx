import { contactCommands } from '@rovedesk/backend/domain/commands/clients.js';
import { queryContactAssets } from '@rovedesk/backend/domain/queries/assets.js';
import { queryContactTickets } from '@rovedesk/backend/domain/queries/tickets.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FactRow, Row, RowGroup, StateScreen } from '../../components';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { AssetGroup } from '../assets/AssetGroup';
import { ArchivableScreen } from './ArchivableScreen';
import { ClientLinkRow } from './ClientLinkRow';
import { TicketGroup } from './TicketGroup';
import { useContactActions } from './useContactActions';

function ContactButtons({ contact }) {
  const { t } = useTranslation();
  const actions = useContactActions(contact);
  if (actions.length === 0) return null;
  return (
    <Row wrap>
      {actions.map(({ kind, label, ...action }, index) => (
        <Button
          key={kind}
          {...action}
          variant={index === 0 ? 'primary' : 'secondary'}
          aria-label={label}
          label={t(`clients.actions.${kind}`)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

export function ContactDetail({ id: contactId }) {
  const { t } = useTranslation();
  const canWorkDesk = usePermission('desk.work');
  const { record: contact, ...result } = useRecord(`contacts/${contactId}`);
  if (!contact) return <StateScreen title={t('clients.contact')} result={result} />;

  const newTicketAction = {
    label: t('clients.newTicket'),
    onPress: () => router.push(`/tickets/new?clientId=${contact.clientId}&contactId=${contactId}`),
  };

  return (
    <ArchivableScreen
      record={contact}
      subtitle={contact.jobTitle}
      editPath={`/contacts/${contactId}/edit`}
      archiveCommand={contactCommands.setArchived}
      archiveHint={t('clients.archiveContactHint')}
    >
      <ContactButtons contact={contact} />
      <RowGroup title={t('clients.details')}>
        <ClientLinkRow record={contact} hint={t('clients.client')} />
        {contact.email && <FactRow label={t('clients.email')} value={contact.email} />}
        {contact.phone && <FactRow label={t('clients.phone')} value={contact.phone} />}
      </RowGroup>
      <TicketGroup
        query={queryContactTickets({ contactId })}
        action={canWorkDesk && !contact.archived && newTicketAction}
      />
      <AssetGroup query={queryContactAssets({ contactId })} />
    </ArchivableScreen>
  );
}

export function ContactScreen() {
  const { id } = useLocalSearchParams();
  return <ContactDetail id={id} />;
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
