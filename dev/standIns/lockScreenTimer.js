import { createLockScreenTimer } from '@rovedesk/frontend/src/services/timer/lockScreenTimer';
import { Platform } from 'react-native';
import { createLockScreenPanel } from './lockScreenPanel';

export function createDevLockScreenTimer() {
  return Platform.OS === 'web' ? createLockScreenPanel() : createLockScreenTimer();
}
