import { useTranslation } from 'react-i18next';
import { FactRow, ListRow, PlaceholderRow, RowGroup } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { formatDate } from '../../utils/format';
import { ClientLinkRow } from '../clients/ClientLinkRow';
import { ContactRow } from '../clients/ContactRow';
import { useWarranty } from './useWarranty';

function UserRow({ contactId }) {
  const { t } = useTranslation();
  const { record: contact, status } = useRecord(contactId && `contacts/${contactId}`);
  if (!contactId)
    return <ListRow icon="person" tone="grey" label={t('assets.noUser')} hint={t('assets.user')} />;
  return contact ? (
    <ContactRow contact={contact} hint={t('assets.user')} />
  ) : (
    <PlaceholderRow status={status} />
  );
}

/** What a technician checks first: the warranty and the user. */
export function AssetSummary({ asset }) {
  const { t } = useTranslation();
  const { status, tone, label } = useWarranty(asset);
  return (
    <RowGroup>
      <ListRow
        icon="shield-half"
        tone={tone}
        label={t(`assets.warrantyLines.${status}`, {
          date: asset.warrantyEnd && formatDate(asset.warrantyEnd),
        })}
        hint={t('assets.warranty')}
        badge={status !== 'unknown' && { tone, label }}
      />
      <UserRow contactId={asset.userContactId} />
    </RowGroup>
  );
}

export function AssetFacts({ asset }) {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('clients.details')}>
      <ClientLinkRow record={asset} hint={t('clients.client')} />
      {asset.model && <FactRow label={t('assets.model')} value={asset.model} />}
      {asset.serial && <FactRow label={t('assets.serial')} value={asset.serial} />}
      <FactRow label={t('assets.label')} value={asset.label ?? t('assets.labelPending')} />
      {asset.purchasedOn && <FactRow label={t('assets.purchasedOn')} value={formatDate(asset.purchasedOn)} />}
    </RowGroup>
  );
}
