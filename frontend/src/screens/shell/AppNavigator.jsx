import { Stack } from 'expo-router';
import { AlertEffects } from '../alerts/AlertEffects';
import { ComposerEffects } from '../composer/ComposerEffects';
import { InboxEffects } from '../inbox/InboxEffects';
import { OutboxEffects } from '../outbox/OutboxEffects';
import { PrefsEffects } from '../settings/PrefsEffects';
import { TimerEffects } from '../time/TimerEffects';
import { RouteFrame } from './RouteFrame';

const SCREEN_OPTIONS = { headerShown: false };

function renderFrame({ route, children }) {
  return <RouteFrame routeName={route.name}>{children}</RouteFrame>;
}

/** The signed-in app: the root stack, and each area's work that runs whatever screen is open. */
export function AppNavigator() {
  return (
    <>
      <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderFrame} />
      <OutboxEffects />
      <InboxEffects />
      <ComposerEffects />
      <TimerEffects />
      <AlertEffects />
      <PrefsEffects />
    </>
  );
}
