import { queryAssetsByPassword } from '../domain/queries/assets.js';
import { processPages } from '../services/paging.js';

async function unlinkDeletedPassword({ transact }, { entryId }) {
  const query = queryAssetsByPassword({ entryId });
  await processPages(query, () =>
    transact(async ({ store }) => {
      const assets = await store.find(query, { select: [] });
      for (const { id } of assets)
        store.update(`assets/${id}`, {}, { removeFrom: { passwordIds: [entryId] } });
      return assets;
    }),
  );
}

export const assetJobs = {
  handlers: { 'asset.unlinkPassword': { run: unlinkDeletedPassword } },
  sweepTasks: [],
};
