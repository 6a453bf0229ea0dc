import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { AppThemeProvider } from '../../context/AppThemeProvider';
import { DialogProvider } from '../../context/DialogProvider';
import { SessionContext } from '../../context/session';
import { ToastProvider } from '../../context/ToastProvider';
import { useAuthState } from '../../hooks/useAuthState';
import { clearAbandonedSecret } from '../../services/vault/secretClipboard';
import { SignInScreen } from '../signIn/SignInScreen';
import { AppNavigator } from './AppNavigator';
import { LaunchScreen } from './LaunchScreen';

// Sign-in replaces the navigator rather than being a route, so a deep link survives it.
export function RootLayout() {
  const { status, session, notice, isProfileLoaded, themePreference } = useAuthState();
  useFonts(Ionicons.font);
  useEffect(() => hideSplashScreen(), []);
  useEffect(() => {
    clearAbandonedSecret();
  }, []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SessionContext value={session}>
          <AppThemeProvider preference={themePreference}>
            <DialogProvider key={session?.memberId}>
              <ToastProvider>
                <Portal.Host>
                  {status === 'signedOut' && <SignInScreen notice={notice} />}
                  {status !== 'signedOut' && (isProfileLoaded ? <AppNavigator /> : <LaunchScreen />)}
                </Portal.Host>
              </ToastProvider>
            </DialogProvider>
          </AppThemeProvider>
        </SessionContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
