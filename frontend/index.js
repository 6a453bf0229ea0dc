import { createFirebase } from './src/config/firebase';
import { getReleaseSettings } from './src/config/releaseSettings';
import { createDeviceNotifications } from './src/services/alerts/deviceNotifications';
import { createLockScreenTimer } from './src/services/timer/lockScreenTimer';
import { createDeviceAuthentication } from './src/services/vault/deviceAuthentication';
import { startApp } from './src/startApp';

// Vendor integration point: pass a MediaStore, PushService and BillingService here. See docs/deploy.md.
const vendors = { media: null, push: null, billing: null };

startApp(() => {
  const { firebaseOptions, signInUrl } = getReleaseSettings();
  return {
    ...vendors,
    firebase: createFirebase(firebaseOptions),
    signInUrl,
    notifications: createDeviceNotifications(),
    lockScreenTimer: createLockScreenTimer(),
    deviceAuthentication: createDeviceAuthentication(),
  };
});
