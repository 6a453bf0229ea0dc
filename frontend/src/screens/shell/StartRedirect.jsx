import { Redirect } from 'expo-router';
import { getStartPath } from '../../config/sections';
import { useMember } from '../../hooks/useMember';

export function StartRedirect() {
  return <Redirect href={getStartPath(useMember())} />;
}
