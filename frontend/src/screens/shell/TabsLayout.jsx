import { Tabs } from 'expo-router';
import { RouteFrame } from './RouteFrame';
import { TabBar } from './TabBar';

const SCREEN_OPTIONS = { headerShown: false };

function renderFrame({ route, children }) {
  return (
    <RouteFrame hasTabBar routeName={route.name}>
      {children}
    </RouteFrame>
  );
}

/** Every section is a route of this navigator, so that the member can make any of them a tab. */
export function TabsLayout() {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderFrame}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
