import { t } from 'i18next';
import { formatNumber } from '../../utils/format';

export const SEVERITY_TONES = { info: 'blue', warning: 'amber', critical: 'red' };
export const SOURCE_ICONS = {
  monitoring: 'pulse',
  sla: 'hourglass',
  warranty: 'shield-half',
  renewal: 'calendar',
};

const STATUS_TONES = { acknowledged: 'purple', muted: 'grey', resolved: 'green' };

/** Returns the Badge props that describe `item`. */
export function listRadarBadges({ severity, status, occurrenceCount }) {
  return [
    { tone: SEVERITY_TONES[severity], label: t(`operations.radar.severities.${severity}`) },
    status !== 'open' && { tone: STATUS_TONES[status], label: t(`operations.radar.statuses.${status}`) },
    occurrenceCount > 1 && {
      icon: 'repeat',
      label: t('operations.radar.occurrences', { shownCount: formatNumber(occurrenceCount) }),
    },
  ].filter(Boolean);
}
