import { queryOwnShifts, queryTeammateShifts } from '@rovedesk/backend/domain/queries/hr.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { useMember } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { useTeam } from '../../hooks/useTeam';
import { ShiftList } from '../hr/ShiftList';

export function PersonShiftsScreen() {
  const { t } = useTranslation();
  const { id: memberId } = useLocalSearchParams();
  const { getMemberName } = useTeam();
  const isSelf = useMember().id === memberId;
  const result = useQuery(isSelf ? queryOwnShifts({ memberId }) : queryTeammateShifts({ memberId }));
  return (
    <Screen isScrollable={false} title={t('hr.shifts.title')} subtitle={getMemberName(memberId)}>
      <ShiftList result={result} isEditable={isSelf} />
    </Screen>
  );
}
