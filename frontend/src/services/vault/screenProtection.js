import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

let referenceCount = 0;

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
  referenceCount += 1;
  if (referenceCount === 1) setProtected(true).catch(console.warn);
  return function release() {
    referenceCount -= 1;
    if (referenceCount === 0) setProtected(false).catch(console.warn);
  };
}
