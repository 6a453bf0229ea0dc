import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark, Text } from '../../components';
import { useSession } from '../../context/session';
import { defineStyles } from '../../context/theme';
import { useIsOffline } from '../../hooks/useIsOffline';

function OfflineMessage() {
  const { t } = useTranslation();
  return useIsOffline() && <Text color="onHeader">{t('shell.launchOffline')}</Text>;
}

/** Continues the splash screen until the member's profile is loaded. */
export function LaunchScreen() {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={useStyles().screen}>
      <BrandMark size={140} />
      {session && <OfflineMessage />}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 24,
    backgroundColor: colors.header,
  },
}));
