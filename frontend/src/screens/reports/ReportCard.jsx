import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, IconTile, Row, Text } from '../../components';
import { formatDuration, formatPercent, joinParts } from '../../utils/format';
import { formatReportClient, formatReportName, REPORT_APPEARANCE } from './reportFormat';

export function ReportCard({ report, isSelected, onPress }) {
  const { t } = useTranslation();
  const { icon, tone } = REPORT_APPEARANCE[report.kind];
  const { openedCount, slaMetPercent, minutes } = report.figures.summary;
  const highlights = [
    t('reports.ticketCount', { count: openedCount }),
    slaMetPercent !== null && t('reports.slaMet', { percent: formatPercent(slaMetPercent) }),
    formatDuration(minutes),
  ];
  return (
    <Card isSelected={isSelected} onPress={onPress}>
      <Row gap={12}>
        <IconTile size={40} name={icon} tone={tone} />
        <Column grow gap={1}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {formatReportClient(report)}
          </Text>
          <Text variant="small" color="textSecondary">
            {formatReportName(report)}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinParts(highlights)}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}
