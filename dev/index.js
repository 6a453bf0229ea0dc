import '@expo/metro-runtime';
import { createFirebase } from '@rovedesk/frontend/src/config/firebase';
import { startApp } from '@rovedesk/frontend/src/startApp';
import { connectEmulators, FIREBASE_OPTIONS } from './connectEmulators';
import { APP_URL } from './settings';
import { createBillingStandIn } from './standIns/billing';
import { createDevDeviceAuthentication } from './standIns/deviceAuthentication';
import { createDeviceMediaStandIn } from './standIns/deviceMedia';
import { createDevicePushStandIn } from './standIns/devicePush';
import { createDevLockScreenTimer } from './standIns/lockScreenTimer';
import { createDevNotifications } from './standIns/notifications';

startApp(() => ({
  firebase: connectEmulators(createFirebase(FIREBASE_OPTIONS)),
  signInUrl: APP_URL,
  media: createDeviceMediaStandIn(),
  push: createDevicePushStandIn(),
  billing: createBillingStandIn(),
  notifications: createDevNotifications(),
  lockScreenTimer: createDevLockScreenTimer(),
  deviceAuthentication: createDevDeviceAuthentication(),
}));
