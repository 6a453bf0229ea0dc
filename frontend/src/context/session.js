import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/** Returns the signed-in member's session. See services/session.js. */
export function useSession() {
  return useContext(SessionContext);
}
