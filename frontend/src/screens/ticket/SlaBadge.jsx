import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rovedesk/backend/domain/dates.js';
import { getSlaState } from '@rovedesk/backend/domain/sla.js';
import { t } from 'i18next';
import { Badge } from '../../components';
import { useNow } from '../../hooks/useNow';
import { formatDuration } from '../../utils/format';

const REFRESH_INTERVAL_MS = 20_000;
const TONES_BY_STATE = { onTrack: 'grey', atRisk: 'amber', breached: 'red' };

function formatCountdown(durationMs) {
  if (durationMs >= 2 * DAY_MS) return t('ticket.sla.days', { count: Math.floor(durationMs / DAY_MS) });
  if (durationMs >= 3 * HOUR_MS) return formatDuration(Math.floor(durationMs / HOUR_MS) * 60);
  return formatDuration(Math.ceil(durationMs / MINUTE_MS));
}

/** Counts down to the ticket's reply deadline. Renders nothing when it has none. */
export function SlaBadge({ ticket }) {
  const now = useNow(REFRESH_INTERVAL_MS);
  const state = getSlaState(ticket, now);
  if (!state) return null;
  const duration = formatCountdown(Math.abs(ticket.slaDueAt - now));
  const label = t(state === 'breached' ? 'ticket.sla.overdue' : 'ticket.sla.due', { duration });
  return <Badge icon="timer-outline" tone={TONES_BY_STATE[state]} label={label} />;
}
