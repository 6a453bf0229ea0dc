import { findOverlappingEntry, sumEntries } from '@rovedesk/backend/domain/timeEntries.js';
import { router } from 'expo-router';
import { RowGroup, Text } from '../../components';
import { formatDate } from '../../utils/format';
import { EntryRow } from './EntryRow';
import { formatTotals } from './timeFormat';

function openEntry(entry) {
  if (entry.pending?.state === 'failed') router.navigate('/outbox');
  else router.push(`/time-entries/${entry.id}`);
}

/** Those of `weekEntries` that are on `date`, under their totals. */
export function EntryGroup({ date, weekEntries }) {
  const entries = weekEntries.filter((entry) => entry.date === date);
  if (entries.length === 0) return null;

  const totals = (
    <Text variant="captionStrong" color="textMuted" style={{ flexShrink: 1, paddingVertical: 6 }}>
      {formatTotals(sumEntries(entries))}
    </Text>
  );
  return (
    <RowGroup title={formatDate(date, 'day')} action={totals}>
      {entries.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          isOverlapping={Boolean(findOverlappingEntry(entry, weekEntries))}
          onPress={() => openEntry(entry)}
        />
      ))}
    </RowGroup>
  );
}
