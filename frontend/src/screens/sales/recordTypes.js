import { useRoute } from '@react-navigation/native';
import { agreementCommands } from '@rovedesk/backend/domain/commands/agreements.js';
import { contractCommands } from '@rovedesk/backend/domain/commands/contracts.js';
import { invoiceCommands } from '@rovedesk/backend/domain/commands/invoices.js';
import { quoteCommands } from '@rovedesk/backend/domain/commands/quotes.js';

/** A type's `collection` is also the first segment of its routes. Its strings are under `sales.<type>`. */
export const RECORD_TYPES = {
  quote: { collection: 'quotes', commands: quoteCommands, icon: 'pricetag-outline' },
  invoice: { collection: 'invoices', commands: invoiceCommands, icon: 'receipt-outline' },
  contract: { collection: 'contracts', commands: contractCommands, icon: 'briefcase-outline' },
  agreement: { collection: 'agreements', commands: agreementCommands, icon: 'create-outline' },
};

/** Returns the record type of the current route, such as `quote` for `quotes/[id]/pdf`. */
export function useRouteRecordType() {
  const [collection] = useRoute().name.split('/');
  return Object.keys(RECORD_TYPES).find((type) => RECORD_TYPES[type].collection === collection);
}
