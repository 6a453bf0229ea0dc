import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { getMessageRoute } from './messageRoutes';

export function TruncationNotice({ message, highlight }) {
  const { t } = useTranslation();
  if (!message.isTruncated) return null;

  function openWholeMessage() {
    router.push({
      pathname: getMessageRoute(message),
      params: highlight ? { highlight: highlight.text } : {},
    });
  }

  return (
    <Notice
      message={t('thread.truncated')}
      actions={[{ label: t('thread.readWhole'), onPress: openWholeMessage }]}
    />
  );
}
