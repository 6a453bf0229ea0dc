import { hasRecovered } from '@rovedesk/backend/domain/radar.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen, StateScreen } from '../../components';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { useTeam } from '../../hooks/useTeam';
import { formatDateTime } from '../../utils/format';
import { LinkedTicket } from '../ticket/LinkedTicket';
import { RadarStatusButtons } from './RadarStatusButtons';
import { RadarItemCard } from './RadarItemCard';
import { RadarTicketButton } from './RadarTicketButton';

function AffectedRecords({ item }) {
  const { t } = useTranslation();
  const links = [
    {
      icon: 'hardware-chip',
      tone: 'green',
      label: item.assetName,
      path: item.assetId && `/asset/${item.assetId}`,
    },
    {
      icon: 'business',
      tone: 'blue',
      label: item.clientName,
      path: item.clientId && `/client/${item.clientId}`,
    },
  ].filter(({ label }) => label);
  if (links.length === 0) return null;

  return (
    <RowGroup title={t('operations.radar.affects')}>
      {links.map(({ path, ...rowProps }) => (
        <ListRow
          key={rowProps.icon}
          {...rowProps}
          hint={!path && t('operations.radar.unmatched')}
          onPress={path ? () => router.push(path) : undefined}
        />
      ))}
    </RowGroup>
  );
}

function Timeline({ item }) {
  const { t } = useTranslation();
  const { getMemberName } = useTeam();
  const { status, statusChangedAt, statusChangedBy } = item;
  return (
    <RowGroup title={t('operations.radar.timeline')}>
      <ListRow label={t('operations.radar.firstSeen')} value={formatDateTime(item.firstSeenAt)} />
      {item.occurrenceCount > 1 && (
        <ListRow label={t('operations.radar.lastSeen')} value={formatDateTime(item.lastSeenAt)} />
      )}
      {statusChangedBy && (
        <ListRow
          label={t(`operations.radar.changes.${status}`, { name: getMemberName(statusChangedBy) })}
          value={formatDateTime(statusChangedAt)}
        />
      )}
      {hasRecovered(item) && (
        <ListRow label={t('operations.radar.recovered')} value={formatDateTime(statusChangedAt)} />
      )}
      {status === 'muted' && (
        <ListRow label={t('operations.radar.mutedUntil')} value={formatDateTime(item.mutedUntil)} />
      )}
    </RowGroup>
  );
}

export function RadarItemDetail({ itemId }) {
  const { t } = useTranslation();
  const canAct = usePermission('site.work');
  const result = useRecord(`radarItems/${itemId}`);
  const item = result.record;
  if (!item) return <StateScreen title={t('operations.radar.itemTitle')} result={result} />;

  const isActionable = canAct && !hasRecovered(item);
  return (
    <Screen
      title={t('operations.radar.itemTitle')}
      subtitle={t(`operations.radar.sources.${item.source}`)}
      footer={isActionable && !item.ticketId && <RadarTicketButton item={item} />}
    >
      <RadarItemCard item={item} />
      {isActionable && <RadarStatusButtons item={item} />}
      {item.ticketId && <LinkedTicket ticketId={item.ticketId} />}
      <AffectedRecords item={item} />
      <Timeline item={item} />
    </Screen>
  );
}

export function RadarItemScreen() {
  return <RadarItemDetail itemId={useLocalSearchParams().id} />;
}
