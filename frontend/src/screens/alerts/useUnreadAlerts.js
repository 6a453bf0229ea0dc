import { queryUnreadAlerts } from '@rovedesk/backend/domain/queries/alerts.js';
import { useSession } from '../../context/session';
import { useQuery } from '../../hooks/useQuery';

export function useUnreadAlerts() {
  return useQuery(queryUnreadAlerts({ memberId: useSession().memberId }));
}
