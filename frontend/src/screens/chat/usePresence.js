import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/session';
import { getPresenceChannel } from '../../services/presence';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

/** Announces the member on a ticket while the screen is visible. `viewers` are the others who are there. */
export function usePresence(ticketId) {
  const { store, join, reportTyping, clearTyping } = getPresenceChannel(useSession(), ticketId);
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? join() : undefined), [join, isVisible]);
  return { viewers: useStore(store, ({ viewers }) => viewers), reportTyping, clearTyping };
}
