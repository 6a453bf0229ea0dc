import { queryOwnShifts, queryTeammateShifts } from '@rovedesk/backend/domain/queries/hr.js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { useMember } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { useTeam } from '../../hooks/useTeam';
import { ShiftList } from '../hr/ShiftList';
import { ShiftSheet } from '../hr/ShiftSheet';

export function PersonShiftsScreen() {
  const { t } = useTranslation();
  const [editedShift, setEditedShift] = useState(null);
  const { id: memberId } = useLocalSearchParams();
  const { getMemberName } = useTeam();
  const isSelf = useMember().id === memberId;
  const result = useQuery(isSelf ? queryOwnShifts({ memberId }) : queryTeammateShifts({ memberId }));
  return (
    <Screen isScrollable={false} title={t('hr.shifts.title')} subtitle={getMemberName(memberId)}>
      <ShiftList result={result} onEditShift={isSelf ? setEditedShift : null} />
      {editedShift && <ShiftSheet shift={editedShift} onClose={() => setEditedShift(null)} />}
    </Screen>
  );
}
