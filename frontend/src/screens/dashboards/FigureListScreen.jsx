import { PIPELINE_STAGES } from '@rovedesk/backend/domain/figures.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RecordList, Screen, StateScreen, Text } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecord';
import { useTeam } from '../../hooks/useTeam';
import { formatDateRange, joinParts } from '../../utils/format';
import { useToday } from '../../hooks/useToday';
import { FIGURE_LISTS, figureParamsSchema } from './figureLists';
import { ROW_COMPONENTS_BY_COLLECTION } from './FigureRows';

function useFilterDescription({ figure, from, to, clientId, assigneeId, age, stage, workType }) {
  const { t } = useTranslation();
  const { getMemberName } = useTeam();
  const { record: client } = useRecord(clientId && `clients/${clientId}`);
  const range = formatDateRange({ from, to });
  const partsByFigure = {
    backlog: [t(`dashboards.backlog.ages.${age}`)],
    workload: [assigneeId ? getMemberName(assigneeId) : t('dashboards.workload.unassigned')],
    pipeline: [t(`dashboards.pipeline.stages.${stage}`), PIPELINE_STAGES[stage].isDecided && range],
  };
  return joinParts([...(partsByFigure[figure] ?? [workType, range]), client?.name]);
}

function FigureList({ params }) {
  const { t } = useTranslation();
  const { timeZone } = useWorkspace();
  const today = useToday();
  const subtitle = useFilterDescription(params);
  const query = FIGURE_LISTS[params.figure].buildQuery({ ...params, timeZone, today, isList: true });
  const result = useQuery(query);
  const RecordRow = ROW_COMPONENTS_BY_COLLECTION[query.collection];

  return (
    <Screen isScrollable={false} title={t(`dashboards.figures.${params.figure}`)} subtitle={subtitle}>
      <RecordList
        result={result}
        header={
          <Text variant="small" color="textSecondary">
            {t(`dashboards.definitions.${params.figure}`)}
          </Text>
        }
        renderRow={(record) => <RecordRow record={record} />}
        empty={{
          icon: 'stats-chart-outline',
          title: t('dashboards.list.emptyTitle'),
          message: t('dashboards.list.emptyMessage'),
        }}
      />
    </Screen>
  );
}

export function FigureListScreen() {
  const { t } = useTranslation();
  const { data: params } = figureParamsSchema.safeParse(useLocalSearchParams());
  if (!params) return <StateScreen title={t('sections.dashboards')} result={{ status: 'missing' }} />;
  return <FigureList params={params} />;
}
