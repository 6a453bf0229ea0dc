import { queryRadarItems, RADAR_VIEWS } from '@rovedesk/backend/domain/queries/radar.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSplitSelection } from '../../components';
import { useQuery } from '../../hooks/useQuery';
import { DirectoryScreen } from '../directory/DirectoryScreen';
import { RadarItemCard } from './RadarItemCard';
import { RadarItemDetail } from './RadarItemScreen';

export function RadarScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState('active');
  const { selectedId, openRecord } = useSplitSelection('/radar-items');
  const result = useQuery(queryRadarItems({ view }));
  const viewOptions = RADAR_VIEWS.map((value) => ({
    value,
    label: t(`operations.radar.views.${value}.label`),
  }));
  const empty = {
    title: t(`operations.radar.views.${view}.emptyTitle`),
    message: t(`operations.radar.views.${view}.emptyMessage`),
  };

  function renderRow(item) {
    return <RadarItemCard item={item} isSelected={item.id === selectedId} onPress={openRecord} />;
  }

  return (
    <DirectoryScreen
      icon="pulse"
      title={t('sections.radar')}
      subtitle={t('operations.radar.subtitle')}
      pills={{ label: t('alerts.filter'), options: viewOptions, value: view, onChange: setView }}
      list={{ result, renderRow, empty }}
      detail={selectedId && <RadarItemDetail key={selectedId} itemId={selectedId} />}
      placeholderMessage={t('operations.radar.placeholderMessage')}
    />
  );
}
