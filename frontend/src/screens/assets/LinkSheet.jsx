import { subtractIds } from '@rovedesk/backend/domain/ticketChanges.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components';
import { useSession } from '../../context/session';
import { useFilteredQuery } from '../../hooks/useFilteredQuery';

/**
 * Picks the records to link to another. It lists those of `clientId`, searches those of every client, and
 * calls `onChange({ addedIds, removedIds })`.
 */
export function LinkSheet({ title, buildQuery, clientId, linkedIds, describeRecord, onChange, onClose }) {
  const { t } = useTranslation();
  const { recordCache } = useSession();
  const [filter, setFilter] = useState('');
  // A link that a colleague adds while the sheet is open must not count as removed.
  const [initialIds] = useState(linkedIds);
  const { records, status } = useFilteredQuery(buildQuery, { clientId: filter ? null : clientId }, filter);
  const unlistedIds = filter
    ? []
    : subtractIds(
        initialIds,
        records.map(({ id }) => id),
      );
  const unlistedRecords = unlistedIds.map((id) => recordCache.getRecord(`${buildQuery().collection}/${id}`));

  function handleSelect(selectedIds) {
    const addedIds = subtractIds(selectedIds, initialIds);
    const removedIds = subtractIds(initialIds, selectedIds);
    if (addedIds.length + removedIds.length > 0) onChange({ addedIds, removedIds });
  }

  return (
    <OptionSheet
      isMultiple
      title={title}
      options={[...unlistedRecords.filter(Boolean), ...records].map((record) => ({
        ...describeRecord(record),
        value: record.id,
      }))}
      value={initialIds}
      status={status}
      empty={{
        icon: 'link',
        title: t('assets.nothingToLink'),
        message: clientId && t('assets.searchOtherClients'),
      }}
      onSearch={setFilter}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
