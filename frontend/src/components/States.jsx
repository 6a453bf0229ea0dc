import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIST_GAP } from '../config/theme';
import { defineStyles } from '../context/theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

const ICONS_BY_STATUS = {
  offline: 'cloud-offline-outline',
  error: 'alert-circle-outline',
  forbidden: 'lock-closed-outline',
  missing: 'help-circle-outline',
};

/** `action` is the props of a Button. */
export function EmptyState({ icon, tone, title, message, action }) {
  const styles = useStyles();
  return (
    <Column align="center" gap={8} style={styles.empty}>
      <IconTile name={icon} tone={tone} size={64} />
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </Column>
  );
}

export function Skeleton({ rowCount = 4 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} gap={LIST_GAP}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} gap={10}>
          {['65%', '90%', '35%'].map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

/** Shows the `status` of a query, record or fetched value that is not `ready`. */
export function ResultState({ status, retry }) {
  const { t } = useTranslation();
  if (status === 'loading') return <Skeleton />;
  return (
    <EmptyState
      icon={ICONS_BY_STATUS[status]}
      tone={status === 'error' ? 'red' : 'primary'}
      title={t(`states.${status}.title`)}
      message={t(`states.${status}.message`)}
      action={retry && ['error', 'offline'].includes(status) && { label: t('common.retry'), onPress: retry }}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  empty: { paddingHorizontal: 24, paddingVertical: 48 },
  title: { marginTop: 8, textAlign: 'center' },
  message: { maxWidth: 340, textAlign: 'center' },
  action: { marginTop: 8 },
  bar: { height: 12, borderRadius: 6, backgroundColor: colors.inset },
}));
