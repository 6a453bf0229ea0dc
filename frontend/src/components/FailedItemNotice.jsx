import { useTranslation } from 'react-i18next';
import { useOutboxActions } from '../hooks/useOutbox';
import { getErrorMessage } from '../utils/errorMessage';
import { Notice } from './Notice';

/** Says why a record never left the outbox. `pending` is that record's `pending` field. */
export function FailedItemNotice({ pending: { itemId, error }, onEdit, style }) {
  const { t } = useTranslation();
  const { retryItem, discardItem } = useOutboxActions();
  const actions = [
    { label: t('common.retry'), onPress: () => retryItem(itemId) },
    ...(onEdit ? [{ label: t('common.edit'), onPress: onEdit }] : []),
    { label: t('common.discard'), onPress: () => discardItem(itemId) },
  ];
  return <Notice tone="red" message={getErrorMessage(error)} actions={actions} style={style} />;
}
