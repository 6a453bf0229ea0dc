import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../hooks/useMember';
import { useTeam } from '../../hooks/useTeam';
import { formatDuration, formatMoney, formatNumber } from '../../utils/format';
import { BarChartCard } from './BarChartCard';

const COLORS_BY_AGE = { days8To30: 'accent', over30Days: 'red' };
const COLORS_BY_STAGE = { draft: 'textMuted', accepted: 'green', declined: 'red' };

export function BacklogCard({ dashboard: { backlog }, getPressHandler }) {
  const { t } = useTranslation();
  const totalCount = backlog.reduce((total, { count }) => total + count, 0);
  return (
    <BarChartCard
      title={t('dashboards.figures.backlog')}
      hint={t('dashboards.backlog.hint', { count: totalCount })}
      emptyMessage={totalCount === 0 && t('dashboards.backlog.empty')}
      rows={backlog.map(({ age, count }) => ({
        id: age,
        label: t(`dashboards.backlog.ages.${age}`),
        value: count,
        valueText: formatNumber(count),
        color: COLORS_BY_AGE[age],
        onPress: getPressHandler('backlog', { age }),
      }))}
    />
  );
}

export function WorkloadCard({ dashboard: { workload }, getPressHandler }) {
  const { t } = useTranslation();
  const { getMemberName } = useTeam();
  return (
    <BarChartCard
      title={t('dashboards.figures.workload')}
      hint={t('dashboards.workload.hint')}
      emptyMessage={workload.length === 0 && t('dashboards.workload.empty')}
      rows={workload.map(({ assigneeId, count }) => ({
        id: assigneeId,
        label: assigneeId ? getMemberName(assigneeId) : t('dashboards.workload.unassigned'),
        value: count,
        valueText: formatNumber(count),
        color: assigneeId ? 'primary' : 'accent',
        onPress: getPressHandler('workload', { assigneeId }),
      }))}
    />
  );
}

export function WorkTypeCard({ dashboard: { summary, workTypeMinutes }, getPressHandler }) {
  const { t } = useTranslation();
  return (
    <BarChartCard
      title={t('dashboards.workTypes.title')}
      hint={t('dashboards.workTypes.hint', { duration: formatDuration(summary.billableMinutes) })}
      emptyMessage={summary.minutes === 0 && t('dashboards.workTypes.empty')}
      rows={workTypeMinutes.map(({ workType, minutes }) => ({
        id: workType,
        label: workType ?? t('dashboards.workTypes.other'),
        value: minutes,
        valueText: formatDuration(minutes),
        onPress: workType && getPressHandler('hours', { workType }),
      }))}
    />
  );
}

export function PipelineCard({ dashboard: { pipeline }, getPressHandler }) {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  return (
    <BarChartCard
      title={t('dashboards.figures.pipeline')}
      hint={t('dashboards.pipeline.hint')}
      emptyMessage={pipeline.every(({ count }) => count === 0) && t('dashboards.pipeline.empty')}
      rows={pipeline.map(({ stage, count, total }) => ({
        id: stage,
        label: `${t(`dashboards.pipeline.stages.${stage}`)} · ${formatNumber(count)}`,
        value: Number(total),
        valueText: formatMoney(total, currency),
        color: COLORS_BY_STAGE[stage],
        onPress: getPressHandler('pipeline', { stage }),
      }))}
    />
  );
}
