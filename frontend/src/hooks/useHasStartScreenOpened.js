import { usePathname } from 'expo-router';

/** False while `/` redirects to the start screen, which would replace a route opened meanwhile. */
export function useHasStartScreenOpened() {
  return usePathname() !== '/';
}
