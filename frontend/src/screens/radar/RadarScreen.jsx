import { queryRadarItems, RADAR_VIEWS } from '@rovedesk/backend/domain/queries/radar.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPills, RecordList, Screen, SplitView, useSplitSelection } from '../../components';
import { useQuery } from '../../hooks/useQuery';
import { RadarItemCard } from './RadarItemCard';
import { RadarItemDetail } from './RadarItemScreen';

export function RadarScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState('active');
  const { selectedId, openRecord } = useSplitSelection('/radar-items');
  const result = useQuery(queryRadarItems({ view }));

  return (
    <SplitView
      detail={selectedId && <RadarItemDetail key={selectedId} itemId={selectedId} />}
      placeholder={{ icon: 'pulse', title: t('operations.radar.placeholder') }}
    >
      <Screen
        title={t('sections.radar')}
        subtitle={t('operations.radar.subtitle')}
        isScrollable={false}
        toolbar={
          <FilterPills
            label={t('alerts.filter')}
            options={RADAR_VIEWS.map((value) => ({
              value,
              label: t(`operations.radar.views.${value}.label`),
            }))}
            value={view}
            onChange={setView}
          />
        }
      >
        <RecordList
          result={result}
          renderRow={(item) => (
            <RadarItemCard item={item} isSelected={item.id === selectedId} onPress={openRecord} />
          )}
          empty={{
            icon: 'pulse',
            title: t(`operations.radar.views.${view}.emptyTitle`),
            message: t(`operations.radar.views.${view}.emptyMessage`),
          }}
        />
      </Screen>
    </SplitView>
  );
}
