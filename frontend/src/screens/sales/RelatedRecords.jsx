import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { RECORD_TYPES } from './recordTypes';

function RelatedRecordRow({ type, id, label }) {
  const { t } = useTranslation();
  const { collection, icon } = RECORD_TYPES[type];
  const { record } = useRecord(`${collection}/${id}`);
  return (
    <ListRow
      icon={icon}
      tone="green"
      label={label}
      hint={record?.title}
      value={record && t(`sales.statuses.${record.status}`)}
      onPress={() => router.push(`/${collection}/${id}`)}
    />
  );
}

/** Links to the record's client, and to those of `links` (`{ type, id, label }`) that have an `id`. */
export function RelatedRecords({ record, links }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="business-outline"
        tone="blue"
        label={record.clientName ?? t('sales.fields.client')}
        hint={record.contactName}
        onPress={() => router.push(`/client/${record.clientId}`)}
      />
      {links.map((link) => link.id && <RelatedRecordRow key={`${link.type}/${link.id}`} {...link} />)}
    </RowGroup>
  );
}
