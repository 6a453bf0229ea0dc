import { isInQuietHours } from '@rovedesk/backend/domain/alerts.js';
import { MINUTE_MS } from '@rovedesk/backend/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useMember, usePrefs } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';

function getSuppressionReason(member, prefs, now) {
  if (prefs.dnd) return 'dnd';
  if (isInQuietHours(prefs, now)) return 'quietHours';
  return member.status === 'ooo' ? 'ooo' : null;
}

/** Says why pushes are being held back at this moment, if they are. */
export function SuppressionNotice() {
  const { t } = useTranslation();
  const prefs = usePrefs();
  const reason = getSuppressionReason(useMember(), prefs, useNow(MINUTE_MS));
  if (!reason) return null;

  const effect = reason === 'ooo' || prefs.urgentBypass ? 'urgentOnly' : 'nothing';
  return (
    <Notice
      tone="purple"
      icon="moon"
      message={`${t(`alerts.suppression.${reason}`)} ${t(`alerts.suppression.${effect}`)}`}
    />
  );
}
