import { useTranslation } from 'react-i18next';
import { StateScreen } from '../../components';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return <StateScreen title={t('common.appName')} result={{ status: 'missing' }} />;
}
