import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Row, Touchable } from '../../../components';
import { useWorkspace } from '../../../hooks/useMember';
import { useRenewal } from '../contracts/useRenewal';
import { describeRecord } from '../describeRecord';
import { RowHeading } from './SalesRow';

export function ContractRenewalRow({ record: contract, isSelected, onOpen }) {
  const { figure } = describeRecord('contract', contract, useWorkspace());
  const { countdown, quoteButton } = useRenewal(contract);
  return (
    <Card gap={0} isSelected={isSelected} style={styles.card}>
      <Touchable aria-current={isSelected} onPress={() => onOpen(contract.id)} style={styles.heading}>
        <RowHeading record={contract} figure={figure} />
      </Touchable>
      <Row wrap justify="space-between" style={styles.footer}>
        <Badge icon="calendar-outline" {...countdown} />
        <Button variant="text" {...quoteButton} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  heading: { padding: 14, paddingBottom: 0 },
  footer: { paddingLeft: 14, paddingRight: 4, paddingBottom: 2 },
});
