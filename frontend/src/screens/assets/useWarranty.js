import { getWarrantyStatus } from '@rovedesk/backend/domain/assets.js';
import { countDaysBetween } from '@rovedesk/backend/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';

const TONES_BY_WARRANTY_STATUS = { covered: 'green', ending: 'amber', expired: 'red', unknown: 'grey' };

/** Returns the `status` of an asset's warranty today, with the `tone` and `label` of its badge. */
export function useWarranty({ warrantyEnd }) {
  const { t } = useTranslation();
  const today = useToday();
  const status = getWarrantyStatus(warrantyEnd, today);
  const count = status === 'ending' ? countDaysBetween(today, warrantyEnd) : undefined;
  return {
    status,
    tone: TONES_BY_WARRANTY_STATUS[status],
    label: t(`assets.warrantyBadges.${status}`, { count }),
  };
}
