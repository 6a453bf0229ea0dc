import { reportCommands } from '@rovedesk/backend/domain/commands/reports.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StateScreen } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { PdfScreen } from '../../components/PdfScreen';
import { formatReportClient, formatReportName } from './reportFormat';

export function ReportDetail({ reportId }) {
  const { t } = useTranslation();
  const { record: report, ...result } = useRecord(`reports/${reportId}`);
  if (!report) return <StateScreen title={t('sections.reports')} result={result} />;
  // A report that is generated again keeps its id, so `createdAt` is what reloads the file.
  return (
    <PdfScreen
      key={report.createdAt}
      title={formatReportClient(report)}
      subtitle={formatReportName(report)}
      command={reportCommands.getPdf}
      input={{ reportId }}
    />
  );
}

export function ReportScreen() {
  return <ReportDetail reportId={useLocalSearchParams().id} />;
}
