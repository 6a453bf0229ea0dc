import { useStore } from 'zustand';
import { useSession } from '../context/session';

export function useIsOffline() {
  const { connection } = useSession();
  return useStore(connection.store, connection.isOffline);
}
