import { clientCommands } from '@rovedesk/backend/domain/commands/clients.js';
import { queryClientAssets } from '@rovedesk/backend/domain/queries/assets.js';
import { queryClientContacts } from '@rovedesk/backend/domain/queries/clients.js';
import { queryClientTickets } from '@rovedesk/backend/domain/queries/tickets.js';
import { queryVaultEntries } from '@rovedesk/backend/domain/queries/vault.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { FactRow, PlaceholderRow, QueryGroup, RowGroup, StateScreen } from '../../components';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { AssetGroup } from '../assets/AssetGroup';
import { ChecklistGroup } from '../processes/ChecklistGroup';
import { ClientContracts } from '../sales/ClientContracts';
import { PasswordRow } from '../vault/PasswordRow';
import { ArchivableScreen } from './ArchivableScreen';
import { ContactRow } from './ContactRow';
import { TicketGroup } from './TicketGroup';

const renderContact = (contact) => <ContactRow key={contact.id} contact={contact} />;
const renderPassword = (entry) => <PasswordRow key={entry.id} entry={entry} />;

function SiteGroup({ client }) {
  const { t } = useTranslation();
  const values = { address: client.address, notes: client.notes, domains: client.domains?.join(', ') };
  const facts = Object.entries(values).filter(([, value]) => value);
  return (
    <RowGroup title={t('clients.details')}>
      {facts.map(([field, value]) => (
        <FactRow key={field} label={t(`clients.${field}`)} value={value} />
      ))}
      {facts.length === 0 && <PlaceholderRow status="ready" emptyLabel={t('clients.noDetails')} />}
    </RowGroup>
  );
}

export function ClientDetail({ id: clientId }) {
  const { t } = useTranslation();
  const canWorkDesk = usePermission('desk.work');
  const canWorkSite = usePermission('site.work');
  // The groups below the first screenful mount after the first paint.
  const shouldRenderLowerGroups = useDeferredValue(true, false);
  const { record: client, ...result } = useRecord(`clients/${clientId}`);
  if (!client) return <StateScreen title={t('clients.client')} result={result} />;

  function buildAddAction(labelKey, path) {
    return (
      !client.archived && { label: t(labelKey), onPress: () => router.push(`${path}?clientId=${clientId}`) }
    );
  }

  return (
    <ArchivableScreen
      record={client}
      subtitle={client.tier && t('clients.tierName', { tier: client.tier })}
      editPath={`/client/${clientId}/edit`}
      archiveCommand={clientCommands.setArchived}
      archiveHint={t('clients.archiveClientHint')}
    >
      <QueryGroup
        title={t('clients.contacts')}
        query={queryClientContacts({ clientId })}
        renderRow={renderContact}
        emptyLabel={t('clients.noContacts')}
        action={canWorkDesk && buildAddAction('clients.newContact', '/contacts/new')}
      />
      <SiteGroup client={client} />
      <TicketGroup
        query={queryClientTickets({ clientId })}
        action={canWorkDesk && buildAddAction('clients.newTicket', '/tickets/new')}
      />
      {shouldRenderLowerGroups && (
        <>
          <AssetGroup
            query={queryClientAssets({ clientId })}
            emptyLabel={t('assets.empty.all')}
            action={canWorkSite && buildAddAction('assets.newAsset', '/asset/new')}
          />
          {canWorkSite && (
            <QueryGroup
              title={t('vault.passwords')}
              query={queryVaultEntries({ clientId })}
              renderRow={renderPassword}
              emptyLabel={t('vault.noPasswords')}
              action={buildAddAction('vault.newEntry', '/passwords/new')}
            />
          )}
          <ClientContracts clientId={clientId} />
          <ChecklistGroup clientId={clientId} />
          <QueryGroup
            title={t('clients.archivedContacts')}
            query={queryClientContacts({ clientId, archived: true })}
            renderRow={renderContact}
          />
        </>
      )}
    </ArchivableScreen>
  );
}

export function ClientScreen() {
  const { id } = useLocalSearchParams();
  return <ClientDetail id={id} />;
}
