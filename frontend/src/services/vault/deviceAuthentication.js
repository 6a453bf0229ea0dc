import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** The device's own identity check: biometrics, with the passcode as the fallback. */
export function createDeviceAuthentication() {
  async function hasDeviceLock() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  }

  /** Resolves to `passed`, `failed` (which includes cancelling) or `unavailable` (no passcode is set). */
  async function authenticate(promptMessage) {
    if (!(await hasDeviceLock())) return 'unavailable';
    // `biometricsSecurityLevel` keeps its default: `strong` with a passcode fallback crashes Android 9 and 10.
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'passed' : 'failed';
  }

  return { hasDeviceLock, authenticate };
}
