import { useLinkingURL } from 'expo-linking';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark, Card, Notice, Text } from '../../components';
import { GUTTER } from '../../config/theme';
import { defineStyles } from '../../context/theme';
import { useSignIn } from '../../hooks/useSignIn';
import { EmailLinkForm } from './EmailLinkForm';
import { PasswordForm } from './PasswordForm';

export function SignInScreen({ notice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const signIn = useSignIn();
  const openedUrl = useLinkingURL();
  const [dismissedUrl, setDismissedUrl] = useState(null);
  const [linkEmail, setLinkEmail] = useState(null);
  const openedLink =
    openedUrl && openedUrl !== dismissedUrl && signIn.isUnusedLink(openedUrl) ? openedUrl : null;

  function showPasswordForm() {
    setDismissedUrl(openedUrl);
    setLinkEmail(null);
  }

  return (
    <KeyboardAwareScrollView bottomOffset={140} keyboardShouldPersistTaps="handled" style={styles.screen}>
      <StatusBar style="light" />
      <View style={[styles.brand, { paddingTop: insets.top + 44 }]}>
        <BrandMark size={72} />
        <Text role="heading" variant="display" color="onHeader">
          {t('common.appName')}
        </Text>
        <Text color="onHeaderMuted" style={styles.tagline}>
          {t('signIn.tagline')}
        </Text>
      </View>
      <View style={[styles.body, { paddingBottom: insets.bottom + GUTTER }]}>
        <Card gap={16} style={styles.card}>
          {notice && (
            <Notice tone={notice === 'uninvited' ? 'amber' : 'red'} message={t(`signIn.notices.${notice}`)} />
          )}
          {openedLink || linkEmail ? (
            <EmailLinkForm
              key={openedLink}
              email={linkEmail}
              openedLink={openedLink}
              onBack={showPasswordForm}
            />
          ) : (
            <PasswordForm onLinkSent={setLinkEmail} />
          )}
        </Card>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  brand: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingBottom: 64,
    borderBottomWidth: 3,
    borderBottomColor: colors.accent,
    backgroundColor: colors.header,
  },
  tagline: { textAlign: 'center' },
  body: { alignItems: 'center', marginTop: -36, paddingHorizontal: GUTTER },
  card: { width: '100%', maxWidth: 440, padding: 20, borderRadius: 20 },
}));
