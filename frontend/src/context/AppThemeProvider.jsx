import Ionicons from '@expo/vector-icons/Ionicons';
import { ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { buildNavigationTheme, buildPaperTheme } from '../config/libraryThemes';
import { darkTheme, lightTheme } from '../config/theme';
import { AppThemeContext } from './theme';

// Paper and its date pickers ask for Material icon names.
const IONICONS_BY_MATERIAL_NAME = {
  check: 'checkmark',
  'calendar-blank': 'calendar-outline',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'clock-outline': 'time-outline',
  'keyboard-outline': 'keypad-outline',
  'menu-down': 'caret-down',
  'menu-up': 'caret-up',
};

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => (
    <Ionicons aria-hidden name={IONICONS_BY_MATERIAL_NAME[name] ?? name} color={color} size={size} />
  ),
};

/** `preference` is `system`, `light` or `dark`. */
export function AppThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const theme = (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);

  return (
    <AppThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
      </PaperProvider>
    </AppThemeContext>
  );
}
