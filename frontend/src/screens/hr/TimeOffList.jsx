import { RecordList } from '../../components';
import { useTeam } from '../../hooks/useTeam';
import { TimeOffCard } from './TimeOffCard';

/** A RecordList of time-off requests. `hasNames` says whose each one is. */
export function TimeOffList({ hasNames = false, selectedId, onOpenRequest, ...listProps }) {
  const { getMemberName } = useTeam();
  return (
    <RecordList
      {...listProps}
      renderRow={(request) => (
        <TimeOffCard
          request={request}
          memberName={hasNames ? getMemberName(request.memberId) : null}
          isSelected={request.id === selectedId}
          onPress={() => onOpenRequest(request.id)}
        />
      )}
    />
  );
}
