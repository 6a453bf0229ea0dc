import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import { RECORD_TYPES } from './recordTypes';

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
      {links
        .filter(({ id }) => id)
        .map(({ type, id, label }) => (
          <ListRow
            key={id}
            icon={RECORD_TYPES[type].icon}
            tone="green"
            label={label}
            onPress={() => router.push(`/${RECORD_TYPES[type].collection}/${id}`)}
          />
        ))}
    </RowGroup>
  );
}
