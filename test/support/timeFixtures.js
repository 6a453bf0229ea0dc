import { buildClient } from '../../backend/domain/clients.js';
import { rateCommands } from '../../backend/domain/commands/rates.js';
import { timeEntryCommands } from '../../backend/domain/commands/time.js';
import { buildTicket } from '../../backend/domain/tickets.js';

export const WORK_TYPE = 'Remote support';

export function saveRates(workspace, remoteRates, onSiteRates = ['150', '']) {
  return workspace.run('admin', rateCommands.save, {
    currency: 'USD',
    timeIncrement: 6,
    tiers: ['Standard', 'Premium'],
    workTypes: [
      { name: WORK_TYPE, rates: remoteRates },
      { name: 'On site', rates: onSiteRates },
    ],
  });
}

/** Adds the ticket `printer`, whose client pays 90 an hour, and `vpn`, whose client pays 120. */
export async function seedTimeFixtures(workspace, printerFields = {}) {
  const now = Date.now();
  await workspace.seed({
    'clients/cedar': buildClient({ name: 'Cedar School', tier: 'Standard' }),
    'clients/alder': buildClient({ name: 'Alder Dental', tier: 'Premium' }),
    'tickets/printer': buildTicket(
      {
        number: 1001,
        subject: 'Printer jams',
        clientId: 'cedar',
        clientName: 'Cedar School',
        ...printerFields,
      },
      now,
    ),
    'tickets/vpn': buildTicket(
      { number: 1002, subject: 'VPN drops', clientId: 'alder', clientName: 'Alder Dental' },
      now,
    ),
  });
  await saveRates(workspace, ['90', '120']);
  return workspace;
}

/** Adds a typed entry, by default 60 minutes on `printer` by the technician. */
export function addEntry(workspace, { memberKey = 'tech', start, minutes = 60, ...fields }) {
  const input = {
    id: 'entry',
    ticketId: 'printer',
    workType: WORK_TYPE,
    period: { start, minutes },
    ...fields,
  };
  return workspace.run(memberKey, timeEntryCommands.add, input);
}
