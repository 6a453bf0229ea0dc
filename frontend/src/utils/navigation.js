import { router } from 'expo-router';

/** Goes back, or to the start screen when the app was opened by a deep link. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
