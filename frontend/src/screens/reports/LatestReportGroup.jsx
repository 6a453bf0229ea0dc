import { queryReports } from '@rovedesk/backend/domain/queries/reports.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import { useQuery } from '../../hooks/useQuery';
import { NewReportSheet } from './NewReportSheet';
import { formatReportClient, formatReportName, REPORT_APPEARANCE } from './reportFormat';

// A quarter's monthly reports and its QBR.
const LATEST_REPORT_COUNT = 4;

const openReport = (reportId) => router.push(`/report/${reportId}`);

/** The latest reports of `clientId`, or of every client when it is `null`. */
export function LatestReportGroup({ clientId }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const reports = useQuery({ ...queryReports({ clientId }), limit: LATEST_REPORT_COUNT }).records;
  return (
    <>
      <RowGroup title={t('reports.latest')}>
        {reports.map((report) => (
          <ListRow
            key={report.id}
            {...REPORT_APPEARANCE[report.kind]}
            label={formatReportName(report)}
            hint={formatReportClient(report)}
            onPress={() => openReport(report.id)}
          />
        ))}
        <ListRow
          icon="add"
          tone="accent"
          label={t('reports.new')}
          hint={t('reports.newHint')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <NewReportSheet clientId={clientId} onGenerated={openReport} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
