import { getPrefs } from '@rovedesk/backend/domain/members.js';
import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { hasPermission } from '@rovedesk/backend/domain/roles.js';
import { useMemo } from 'react';
import { useSession } from '../context/session';
import { useCachedRecord } from './useRecord';

export function useMember() {
  return useCachedRecord(`members/${useSession().memberId}`);
}

export function useWorkspace() {
  return useCachedRecord(WORKSPACE_PATH);
}

export function usePermission(permission) {
  return hasPermission(useMember().role, permission);
}

export function usePrefs() {
  const member = useMember();
  return useMemo(() => getPrefs(member), [member]);
}
