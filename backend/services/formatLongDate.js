import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats a `YYYY-MM-DD` date for text that the server writes, such as `10 March 2027`. */
export function formatLongDate(date) {
  return format(parseISO(date), 'd MMMM yyyy');
}
