import { addDays } from '@rovedesk/backend/domain/dates.js';
import { formatDate } from './format';

const REFERENCE_SUNDAY = '2024-01-07';

/** Monday first. A value of 0 is Sunday. */
export const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 0].map((value) => ({
  value,
  label: formatDate(addDays(REFERENCE_SUNDAY, value), 'weekday'),
}));

export function formatWeekdays(weekdays) {
  return WEEKDAY_OPTIONS.filter(({ value }) => weekdays.includes(value))
    .map(({ label }) => label)
    .join(', ');
}
