import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

/** The empty state of a list of entries. `canLog` adds how to log time, and `onAdd` a button for it. */
export function NoTimeState({ canLog, onAdd }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="time-outline"
      tone="green"
      title={t('time.emptyTitle')}
      message={canLog && t('time.emptyMessage')}
      action={canLog && onAdd && { icon: 'add', label: t('time.addEntry'), onPress: onAdd }}
    />
  );
}
