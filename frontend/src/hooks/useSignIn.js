import { useMemo } from 'react';
import { useServices } from '../context/services';
import { createSignInService } from '../services/signIn';

export function useSignIn() {
  const services = useServices();
  return useMemo(() => createSignInService(services), [services]);
}
