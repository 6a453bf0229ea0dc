import { querySavedReplies } from '@rovedesk/backend/domain/queries/savedReplies.js';
import { useSession } from '../../context/session';
import { useQuery } from '../../hooks/useQuery';

/** The member's own and the shared replies by title, as one result of useQuery. */
export function useSavedReplies() {
  const { memberId } = useSession();
  const personal = useQuery(querySavedReplies({ ownerId: memberId }));
  const shared = useQuery(querySavedReplies({ ownerId: null }));
  const records = [...personal.records, ...shared.records].sort((left, right) =>
    left.title.localeCompare(right.title),
  );
  const emptyStatus = personal.status === 'ready' ? shared.status : personal.status;

  function loadMore() {
    personal.loadMore();
    shared.loadMore();
  }

  return {
    ...shared,
    records,
    status: records.length > 0 ? 'ready' : emptyStatus,
    hasMore: personal.hasMore || shared.hasMore,
    loadMore,
  };
}
