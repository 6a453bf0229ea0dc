import { getReference } from '@rovedesk/backend/domain/salesDocuments.js';
import { t } from 'i18next';
import { joinParts } from '../../utils/format';
import { formatClientName, formatTicketNumber } from '../ticket/ticketLabels';

// How each searchable type is shown. `titleField` is the field that a result has as its title.
export const RESULT_TYPES = {
  ticket: {
    icon: 'file-tray',
    tone: 'blue',
    route: '/tickets',
    titleField: 'subject',
    getDetail: (ticket) => joinParts([formatTicketNumber(ticket), formatClientName(ticket)]),
  },
  client: {
    icon: 'business',
    tone: 'primary',
    route: '/client',
    titleField: 'name',
    getDetail: ({ tier, domains }) => joinParts([tier, domains[0]]),
  },
  contact: {
    icon: 'person',
    tone: 'purple',
    route: '/contacts',
    titleField: 'name',
    getDetail: ({ clientName, jobTitle }) => joinParts([clientName, jobTitle]),
  },
  asset: {
    icon: 'hardware-chip',
    tone: 'green',
    route: '/asset',
    titleField: 'name',
    getDetail: ({ clientName, model }) => joinParts([clientName, model]),
  },
  vaultEntry: {
    icon: 'key',
    tone: 'amber',
    route: '/passwords',
    titleField: 'title',
    getDetail: ({ clientName }) => clientName,
  },
  quote: {
    icon: 'pricetags',
    tone: 'green',
    route: '/quotes',
    titleField: 'title',
    getDetail: (quote) => joinParts([getReference('quote', quote), quote.clientName]),
  },
  report: {
    icon: 'document-text',
    tone: 'purple',
    route: '/report',
    titleField: 'title',
    getDetail: ({ clientName }) => clientName,
  },
};

/** Returns the label of a record that is no longer in use, or `null`. */
export function getInactiveLabel({ archived, retired, status }) {
  if (archived) return t('search.archived');
  if (retired) return t('search.retired');
  return status === 'closed' ? t('search.closed') : null;
}
