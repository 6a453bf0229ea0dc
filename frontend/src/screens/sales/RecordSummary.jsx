import { Card, Row, Text } from '../../components';
import { StatusBadge } from './StatusBadge';

/** The top of a record's screen. `figure` is its amount or progress, and `caption` its key date. */
export function RecordSummary({ record, figure, caption }) {
  return (
    <Card gap={6}>
      <Row wrap justify="space-between">
        <Text variant="figure">{figure}</Text>
        <StatusBadge status={record.status} />
      </Row>
      <Text variant="heading">{record.title}</Text>
      <Text variant="small" color="textSecondary">
        {caption}
      </Text>
    </Card>
  );
}
