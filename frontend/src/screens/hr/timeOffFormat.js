import { formatDate } from '../../utils/format';

export const TIME_OFF_ICONS = { holiday: 'sunny', sick: 'medkit', personal: 'home', training: 'school' };
export const TIME_OFF_STATUS_TONES = {
  requested: 'amber',
  approved: 'green',
  rejected: 'red',
  cancelled: 'grey',
};

export function formatDateRange({ from, to }) {
  if (from === to) return formatDate(from);
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isSameYear ? 'short' : 'full')} – ${formatDate(to)}`;
}
