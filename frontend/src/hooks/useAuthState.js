import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { useStore } from 'zustand';
import { authStore } from '../services/authState';

/** The auth state, with what the root layout needs from the member's cached profile. */
export function useAuthState() {
  const state = useStore(authStore);
  const cache = state.session?.recordCache;
  const getMember = () => cache?.getRecord(`members/${state.session.memberId}`);
  const profileStore = cache?.store ?? authStore;

  return {
    ...state,
    isProfileLoaded: useStore(profileStore, () => Boolean(getMember() && cache.getRecord(WORKSPACE_PATH))),
    themePreference: useStore(profileStore, () => getMember()?.prefs.theme),
  };
}
