import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rovedesk/backend/domain/dates.js';
import { getSlaState } from '@rovedesk/backend/domain/sla.js';
import { t } from 'i18next';
import { Badge } from '../../components';
import { useNow } from '../../hooks/useNow';
import { formatDuration } from '../../utils/format';
import { formatUpcomingTime } from './ticketLabels';

const REFRESH_INTERVAL_MS = 20_000;
const COUNTDOWN_WINDOW_MS = 12 * HOUR_MS;
const TONES_BY_STATE = { onTrack: 'grey', atRisk: 'amber', breached: 'red' };

function formatCountdown(durationMs) {
  if (durationMs >= 2 * DAY_MS) return t('ticket.sla.days', { count: Math.floor(durationMs / DAY_MS) });
  if (durationMs >= COUNTDOWN_WINDOW_MS) return formatDuration(Math.floor(durationMs / HOUR_MS) * 60);
  return formatDuration(Math.ceil(durationMs / MINUTE_MS));
}

// A distant deadline shows its time: "in 2d" over a weekend can be ten minutes of business time.
function formatDeadline(dueAt, now) {
  const remainingMs = dueAt - now;
  if (remainingMs <= 0) return t('ticket.sla.overdue', { duration: formatCountdown(-remainingMs) });
  if (remainingMs < COUNTDOWN_WINDOW_MS)
    return t('ticket.sla.due', { duration: formatCountdown(remainingMs) });
  return t('ticket.sla.dueAt', { time: formatUpcomingTime(dueAt) });
}

/** Counts down to the ticket's reply deadline. Renders nothing when it has none. */
export function SlaBadge({ ticket }) {
  const now = useNow(REFRESH_INTERVAL_MS);
  const state = getSlaState(ticket, now);
  if (!state) return null;
  return (
    <Badge icon="timer-outline" tone={TONES_BY_STATE[state]} label={formatDeadline(ticket.slaDueAt, now)} />
  );
}
