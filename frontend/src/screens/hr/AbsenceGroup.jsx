import { queryAbsences } from '@rovedesk/backend/domain/queries/hr.js';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, RowGroup } from '../../components';
import { useQuery } from '../../hooks/useQuery';
import { useTeam } from '../../hooks/useTeam';
import { formatDateRange } from '../../utils/format';

/** Lists the approved leave from `from` through `to` of every member except `excludedMemberId`. */
export function AbsenceGroup({ title, from, to, excludedMemberId }) {
  const { t } = useTranslation();
  const { getMember, getMemberName } = useTeam();
  const { records, status } = useQuery(queryAbsences({ from, to }));
  const absences = records.filter(
    ({ memberId }) => memberId !== excludedMemberId && getMember(memberId)?.active !== false,
  );

  return (
    <RowGroup title={title}>
      {absences.map((absence) => (
        <ListRow
          key={absence.id}
          leading={<Avatar name={getMemberName(absence.memberId)} />}
          label={getMemberName(absence.memberId)}
          hint={formatDateRange(absence)}
        />
      ))}
      {absences.length === 0 && (
        <ListRow
          icon="people"
          tone={status === 'ready' ? 'green' : 'grey'}
          label={t([`hr.absences.${status}`, 'states.error.title'])}
        />
      )}
    </RowGroup>
  );
}
