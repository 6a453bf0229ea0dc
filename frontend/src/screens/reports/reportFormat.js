import { getQuarterParts } from '@rovedesk/backend/domain/reports.js';
import { t } from 'i18next';
import { formatDate } from '../../utils/format';

export const REPORT_APPEARANCE = {
  monthly: { icon: 'document-text', tone: 'blue' },
  qbr: { icon: 'easel', tone: 'purple' },
};

export function formatReportPeriod({ kind, month }) {
  return kind === 'qbr' ? t('reports.quarter', getQuarterParts(month)) : formatDate(`${month}-01`, 'month');
}

export function formatReportName(report) {
  const name = t(`reports.names.${report.kind}`, { period: formatReportPeriod(report) });
  return report.isPartial ? t('reports.partialName', { name }) : name;
}

export function formatReportClient({ clientName }) {
  return clientName ?? t('common.allClients');
}
