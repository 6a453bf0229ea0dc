import {
  endAllLiveActivities,
  isLiveActivityActive,
  startLiveActivity,
  updateLiveActivity,
} from '@use-voltra/ios-client';
import { addEventListener, createURL, getLinkingURL } from 'expo-linking';
import { AppState } from 'react-native';
import { buildLiveActivity } from './liveActivityLayout';

const STOP_URL_PATTERN = /[?&]stopTimer=([\w-]+)/;

/**
 * The running timer as a Live Activity, on the lock screen and in the Dynamic Island.
 *
 * Stop is a link, which iOS delivers even when it has to launch the app. A Voltra 2.3 button is not safe
 * then: its saved tap is emitted while the native module is constructed, before a listener can be added.
 */
export function createLockScreenTimer() {
  async function show({ entryId, path, ...content }) {
    const stopUrl = createURL('time', { queryParams: { stopTimer: entryId } });
    const activity = buildLiveActivity({ ...content, stopUrl });
    // iOS ends an activity after 8 hours, and Voltra reports it as active until it is dismissed. So in the
    // foreground, the only state in which one can start, it is replaced.
    if (AppState.currentState !== 'active' && isLiveActivityActive(entryId)) {
      await updateLiveActivity(entryId, activity);
      return;
    }
    await endAllLiveActivities();
    await startLiveActivity(activity, { activityName: entryId, deepLinkUrl: createURL(path) });
  }

  function setStopHandler(handleStop) {
    async function handleUrl(url) {
      const entryId = url?.match(STOP_URL_PATTERN)?.[1];
      if (entryId) await handleStop({ entryId, stoppedAt: Date.now() });
    }
    addEventListener('url', ({ url }) => handleUrl(url).catch(console.warn));
    // `getInitialURL` reads only the launch options. It misses a link that opens while the bundle loads.
    handleUrl(getLinkingURL()).catch(console.warn);
  }

  return { show, hide: endAllLiveActivities, setStopHandler };
}
