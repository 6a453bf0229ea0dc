import { createContext, useContext } from 'react';

/**
 * What surrounds a screen: whether it needs a back button, whether a tab bar covers the bottom inset, and
 * the app-wide `banners` that go under its header.
 */
export const ScreenFrameContext = createContext({ hasBackButton: false, hasTabBar: false, banners: null });

export function useScreenFrame() {
  return useContext(ScreenFrameContext);
}
