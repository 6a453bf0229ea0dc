import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useTeam } from '../../hooks/useTeam';

/** Says why the member's `week`, a result of useOwnWeek, is locked or was reopened. */
export function WeekLockNotice({ week }) {
  const { t } = useTranslation();
  const { getMemberName } = useTeam();
  const { status, timesheet, recallWeek } = week;

  if (status !== 'open') {
    const actions = status === 'submitted' ? [{ label: t('time.week.recall'), onPress: recallWeek }] : [];
    const tone = status === 'approved' ? 'green' : 'blue';
    return <Notice tone={tone} icon="lock-closed" message={t(`time.locks.${status}`)} actions={actions} />;
  }
  if (!timesheet?.reviewerId) return null;
  const { reviewerId, reason } = timesheet;
  const key = reason ? 'time.week.reopenedWithReason' : 'time.week.reopened';
  return (
    <Notice tone="amber" icon="lock-open" message={t(key, { name: getMemberName(reviewerId), reason })} />
  );
}
