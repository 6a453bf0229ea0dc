import { querySavedReplies } from '@rovedesk/backend/domain/queries/savedReplies.js';
import { useSession } from '../../context/session';
import { useQuery } from '../../hooks/useQuery';
import { combineResults } from '../../utils/combineResults';

/** The member's own and the shared replies by title, as one result of useQuery. */
export function useSavedReplies() {
  const { memberId } = useSession();
  const personal = useQuery(querySavedReplies({ ownerId: memberId }));
  const shared = useQuery(querySavedReplies({ ownerId: null }));
  const records = [...personal.records, ...shared.records].sort((left, right) =>
    left.title.localeCompare(right.title),
  );
  const result = combineResults(personal, shared, records);
  return records.length > 0 ? { ...result, status: 'ready' } : result;
}
