import { getZonedDate, MINUTE_MS } from '@rovedesk/backend/domain/dates.js';
import { useWorkspace } from './useMember';
import { useNow } from './useNow';

/** Returns today's date in the workspace's time zone. */
export function useToday() {
  return getZonedDate(useNow(MINUTE_MS), useWorkspace().timeZone);
}
