import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { defineStyles } from '../context/theme';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive = false, onAnswer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <View style={[styles.bar, isDestructive && styles.destructiveBar]} />
          <ScrollView contentContainerStyle={styles.content}>
            <Column align="center" gap={8}>
              <IconTile
                size={52}
                name={isDestructive ? 'warning' : 'help-circle'}
                tone={isDestructive ? 'red' : 'primary'}
              />
              <Text role="heading" variant="heading" style={styles.centred}>
                {title}
              </Text>
              {Boolean(message) && (
                <Text color="textSecondary" style={styles.centred}>
                  {message}
                </Text>
              )}
            </Column>
            <Column gap={6}>
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel ?? t('common.ok')}
                onPress={() => onAnswer(true)}
              />
              {cancelLabel !== null && (
                <Button
                  variant="text"
                  label={cancelLabel ?? t('common.cancel')}
                  onPress={() => onAnswer(false)}
                />
              )}
            </Column>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  bar: { height: 5, backgroundColor: colors.accent },
  destructiveBar: { backgroundColor: colors.danger },
  content: { gap: 18, padding: 20, paddingBottom: 14 },
  centred: { textAlign: 'center' },
}));
