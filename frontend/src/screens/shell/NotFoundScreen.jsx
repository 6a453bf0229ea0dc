import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, ResultState, Screen } from '../../components';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common.appName')}
      footer={<Button label={t('shell.openStartScreen')} onPress={() => router.replace('/')} />}
    >
      <ResultState status="missing" />
    </Screen>
  );
}
