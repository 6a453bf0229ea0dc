import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ServicesContext } from './context/services';
import { loadTranslations } from './locales/i18n';
import { CrashScreen } from './screens/shell/CrashScreen';
import { startAlertDelivery } from './services/alerts/alertDelivery';
import { startAuth } from './services/authState';
import { preloadRoutes } from './services/preloadRoutes';
import { connectLockScreenTimer } from './services/timer/connectLockScreenTimer';
import { assertVendorInterfaces } from './services/vendorInterfaces';

const routes = require.context('../app', true, /\.jsx?$/);

function App({ services }) {
  useEffect(() => preloadRoutes(routes), []);
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

/**
 * Starts the app. `createServices()` returns `{ firebase, signInUrl }`, the vendor services `media`, `push`
 * and `billing`, and the device services that differ between the release and dev entry points.
 */
export function startApp(createServices) {
  preventAutoHideAsync();
  loadTranslations();
  try {
    const services = createServices();
    assertVendorInterfaces(services);
    startAuth(services);
    // These two must not wait for a render: a lock-screen action can start the app with no screen.
    startAlertDelivery(services);
    connectLockScreenTimer(services.lockScreenTimer);
    registerRootComponent(() => <App services={services} />);
  } catch (error) {
    registerRootComponent(() => <CrashScreen error={error} />);
  }
}
