import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconButton, Row, Text } from '../../../components';

/** One item of an array field. `actions` sit beside the button that removes it. */
export function FieldArrayCard({ label, actions, onRemove, children }) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={label} gap={10} style={styles.card}>
      <Row gap={0} style={styles.header}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        {actions}
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('sales.editor.removeItem', { label })}
          onPress={onRemove}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2 },
  header: { marginRight: -10, marginBottom: -8 },
  label: { flex: 1 },
});
