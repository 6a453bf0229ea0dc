import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Text } from '../../components';
import { AppThemeProvider } from '../../context/AppThemeProvider';
import { defineStyles } from '../../context/theme';

function CrashMessage({ error, retry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="bug-outline"
        tone="red"
        title={t('shell.crashTitle')}
        message={t('shell.crashMessage')}
        action={retry && { variant: 'primary', label: t('common.retry'), onPress: retry }}
      />
      <Text selectable variant="small" color="textMuted" numberOfLines={6} style={styles.detail}>
        {error.message}
      </Text>
    </View>
  );
}

/** Replaces the whole app, providers included, after a render error or a configuration error. */
export function CrashScreen(props) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <AppThemeProvider>
      <CrashMessage {...props} />
    </AppThemeProvider>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', padding: 24, backgroundColor: colors.page },
  detail: { textAlign: 'center' },
}));
