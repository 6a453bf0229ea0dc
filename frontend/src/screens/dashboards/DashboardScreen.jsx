import { reportCommands } from '@rovedesk/backend/domain/commands/reports.js';
import { DASHBOARD_PERIODS } from '@rovedesk/backend/domain/periods.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconButton,
  Notice,
  OptionPill,
  ResultState,
  Row,
  Screen,
  ToolbarItem,
} from '../../components';
import { useServerRead } from '../../hooks/useFetchedValue';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useMember } from '../../hooks/useMember';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';
import { formatDateRange, formatListTime } from '../../utils/format';
import { ClientFilterPill } from '../clients/ClientFilterPill';
import { LatestReportGroup } from '../reports/LatestReportGroup';
import { BacklogCard, PipelineCard, WorkloadCard, WorkTypeCard } from './BreakdownCards';
import { createFigureLinks } from './figureLists';
import { SummaryTiles } from './SummaryTiles';
import { TrendCard } from './TrendCard';

function PeriodPill({ value, onChange }) {
  const { t } = useTranslation();
  const getLabel = (period) => t(`dashboards.periods.${period}`);
  return (
    <OptionPill
      icon="calendar-outline"
      label={getLabel(value)}
      title={t('dashboards.period')}
      options={DASHBOARD_PERIODS.map((period) => ({ value: period, label: getLabel(period) }))}
      value={value}
      onSelect={onChange}
    />
  );
}

function DashboardCards({ dashboard, clientId }) {
  const isTablet = useIsTablet();
  const getPressHandler = createFigureLinks(useMember().role, { ...dashboard.range, clientId });
  const cardProps = { dashboard, getPressHandler };
  const Layout = isTablet ? Row : Column;
  return (
    <>
      <SummaryTiles {...cardProps} />
      <Layout gap={16} align="stretch">
        <Column grow={isTablet} gap={16}>
          <TrendCard {...cardProps} />
          <BacklogCard {...cardProps} />
          <WorkloadCard {...cardProps} />
        </Column>
        <Column grow={isTablet} gap={16}>
          <WorkTypeCard {...cardProps} />
          {dashboard.pipeline && <PipelineCard {...cardProps} />}
          <LatestReportGroup clientId={clientId} />
        </Column>
      </Layout>
    </>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('last30Days');
  const [clientId, setClientId] = useState(null);
  const {
    value: dashboard,
    fetchedAt,
    status,
    fetchStatus,
    retry,
  } = useServerRead(reportCommands.getDashboard, { period, clientId });
  useRefocusEffect(retry);

  return (
    <Screen
      isWide
      title={t('sections.dashboards')}
      subtitle={
        dashboard &&
        t(fetchStatus === 'loading' ? 'dashboards.refreshing' : 'dashboards.subtitle', {
          range: formatDateRange(dashboard.range),
          time: formatListTime(fetchedAt),
        })
      }
      actions={<IconButton icon="refresh" label={t('dashboards.refresh')} onPress={retry} />}
      toolbar={
        <ToolbarItem>
          <Row wrap>
            <PeriodPill value={period} onChange={setPeriod} />
            <ClientFilterPill value={clientId} onChange={setClientId} />
          </Row>
        </ToolbarItem>
      }
    >
      {dashboard && fetchStatus === 'error' && (
        <Notice
          tone="amber"
          message={t('dashboards.refreshFailed')}
          actions={[{ label: t('common.retry'), onPress: retry }]}
        />
      )}
      {dashboard ? (
        <DashboardCards dashboard={dashboard} clientId={clientId} />
      ) : (
        <ResultState status={status} retry={retry} />
      )}
    </Screen>
  );
}
