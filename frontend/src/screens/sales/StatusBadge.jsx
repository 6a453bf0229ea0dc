import { t } from 'i18next';
import { Badge } from '../../components';

const TONES_BY_STATUS = {
  sent: 'blue',
  out: 'blue',
  viewed: 'purple',
  pending: 'amber',
  expired: 'amber',
  accepted: 'green',
  active: 'green',
  complete: 'green',
  paid: 'green',
  signed: 'green',
  declined: 'red',
  overdue: 'red',
};

/** Returns the Badge props for the status of a sales record or of a signer. */
export function describeStatus(status) {
  return { tone: TONES_BY_STATUS[status], label: t(`sales.statuses.${status}`) };
}

export function StatusBadge({ status }) {
  return <Badge {...describeStatus(status)} />;
}
