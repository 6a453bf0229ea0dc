import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

let holderCount = 0;

// On Android the flag that blocks screenshots also blanks the app switcher.
async function setProtected(isProtected) {
  await (isProtected ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  if (Platform.OS !== 'ios') return;
  await (isProtected
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync());
}

/** Keeps the screen out of screenshots, recordings and the app switcher. Returns a release function. */
export function protectScreen() {
  holderCount += 1;
  if (holderCount === 1) setProtected(true).catch(console.warn);
  return function release() {
    holderCount -= 1;
    if (holderCount === 0) setProtected(false).catch(console.warn);
  };
}
