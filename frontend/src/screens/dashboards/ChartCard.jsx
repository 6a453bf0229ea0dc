import { Card, Column, Text } from '../../components';

/** `emptyMessage`, when given, replaces the chart. */
export function ChartCard({ title, hint, emptyMessage, children }) {
  return (
    <Card>
      <Column>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      </Column>
      {emptyMessage ? <Text color="textSecondary">{emptyMessage}</Text> : <Column>{children}</Column>}
    </Card>
  );
}
