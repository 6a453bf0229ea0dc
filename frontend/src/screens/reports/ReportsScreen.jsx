import { queryReports } from '@rovedesk/backend/domain/queries/reports.js';
import { REPORT_KINDS } from '@rovedesk/backend/domain/reports.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  RecordList,
  Row,
  Screen,
  Segments,
  SplitView,
  useSplitSelection,
} from '../../components';
import { useQuery } from '../../hooks/useQuery';
import { ClientFilterPill } from '../clients/ClientFilterPill';
import { NewReportSheet } from './NewReportSheet';
import { ReportCard } from './ReportCard';
import { ReportDetail } from './ReportScreen';

export function ReportsScreen() {
  const { t } = useTranslation();
  const { selectedId, openRecord } = useSplitSelection('/report');
  const [kind, setKind] = useState('monthly');
  const [clientId, setClientId] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const result = useQuery(queryReports({ kind, clientId }));
  const newReportAction = { label: t('reports.new'), icon: 'add', onPress: () => setIsSheetOpen(true) };

  return (
    <SplitView
      detail={selectedId && <ReportDetail reportId={selectedId} />}
      placeholder={
        result.records.length > 0 && {
          icon: 'document-text-outline',
          title: t('reports.chooseTitle'),
          message: t('reports.chooseMessage'),
        }
      }
    >
      <Screen
        isScrollable={false}
        title={t('sections.reports')}
        actions={<IconButton variant="primary" {...newReportAction} />}
        toolbar={
          <Segments
            label={t('reports.form.kind')}
            options={REPORT_KINDS.map((value) => ({ value, label: t(`reports.kinds.${value}.tab`) }))}
            value={kind}
            onChange={setKind}
          />
        }
      >
        <RecordList
          result={result}
          header={
            <Row>
              <ClientFilterPill value={clientId} onChange={setClientId} />
            </Row>
          }
          renderRow={(report) => (
            <ReportCard
              report={report}
              isSelected={report.id === selectedId}
              onPress={() => openRecord(report.id)}
            />
          )}
          empty={{
            icon: 'document-text-outline',
            title: t('reports.emptyTitle'),
            message: t(`reports.kinds.${kind}.emptyMessage`),
            action: newReportAction,
          }}
        />
        {isSheetOpen && (
          <NewReportSheet
            initialKind={kind}
            clientId={clientId}
            onGenerated={openRecord}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </Screen>
    </SplitView>
  );
}
