import { queryAssetsByPassword } from '../domain/queries/assets.js';
import { queryRecordsOfClient } from '../domain/queries/clients.js';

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
    let page = [];
    do {
      const after = page.at(-1);
      page = await transact(async (context) => {
        const records = await context.store.find(query, { select: ['clientName'], after });
        for (const record of records) {
          if (record.clientName !== clientName)
            context.store.update(`${collection}/${record.id}`, { clientName });
        }
        return records;
      });
    } while (page.length === query.limit);
  }
}

async function unlinkDeletedPassword({ transact }, { entryId }) {
  const query = queryAssetsByPassword({ entryId });
  let assetCount;
  do {
    assetCount = await transact(async ({ store }) => {
      const assets = await store.find(query, { select: [] });
      for (const { id } of assets)
        store.update(`assets/${id}`, {}, { removeFrom: { passwordIds: [entryId] } });
      return assets.length;
    });
  } while (assetCount === query.limit);
}

export const siteJobs = {
  handlers: {
    'client.propagateName': { run: propagateClientName },
    'asset.unlinkPassword': { run: unlinkDeletedPassword },
  },
  sweepTasks: [],
};
