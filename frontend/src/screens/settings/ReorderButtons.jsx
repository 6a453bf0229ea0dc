import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row } from '../../components';

/** Moves the list item `label` with `onMove(newIndex)`. Without `onRemove` it cannot be removed. */
export function ReorderButtons({ label, index, itemCount, onMove, onRemove }) {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={styles.buttons}>
      <IconButton
        variant="plain"
        icon="arrow-up"
        label={t('settings.moveUp', { label })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        variant="plain"
        icon="arrow-down"
        label={t('settings.moveDown', { label })}
        disabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
      {onRemove && (
        <IconButton
          variant="plain"
          icon="remove-circle"
          color="red"
          label={t('settings.removeItem', { label })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ buttons: { marginVertical: -4, marginRight: -11 } });
