import { queryRecordsOfClient } from '../domain/queries/clients.js';
import { processPages } from '../services/paging.js';

// Quotes, invoices, agreements and reports keep the name under which they were issued.
const COLLECTIONS_WITH_CLIENT_NAME = [
  'contacts',
  'assets',
  'vaultEntries',
  'tickets',
  'contracts',
  'renewals',
  'checklists',
  'radarItems',
  'timeEntries',
];

async function propagateClientName({ store, transact }, { clientId }) {
  const { name: clientName } = await store.get(`clients/${clientId}`);
  for (const collection of COLLECTIONS_WITH_CLIENT_NAME) {
    const query = queryRecordsOfClient({ collection, clientId });
    await processPages(query, (after) =>
      transact(async (context) => {
        const records = await context.store.find(query, { select: ['clientName'], after });
        for (const record of records) {
          if (record.clientName !== clientName)
            context.store.update(`${collection}/${record.id}`, { clientName });
        }
        return records;
      }),
    );
  }
}

export const clientJobs = {
  handlers: { 'client.propagateName': { run: propagateClientName } },
  sweepTasks: [],
};
