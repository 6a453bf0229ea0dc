import { CommandError } from '../domain/errors.js';
import { WORKSPACE_PATH } from '../domain/paths.js';
import { queryClientInTiers } from '../domain/queries/time.js';
import { RATES_PATH } from '../domain/rates.js';
import { enqueueJob } from '../services/jobQueue.js';

async function assertTiersUnused(store, tiers) {
  if (tiers.length === 0) return;
  const [client] = await store.find(queryClientInTiers({ tiers }));
  if (client) {
    throw new CommandError(
      'in-use',
      `${client.name} is in the ${client.tier} tier. Move it to another first.`,
    );
  }
}

export async function saveRates({ store, workspace }, { currency, timeIncrement, tiers, workTypes }) {
  await assertTiersUnused(
    store,
    workspace.tiers.filter((tier) => !tiers.includes(tier)),
  );
  const rates = workTypes
    .flatMap((workType) =>
      tiers.map((tier, index) => ({ workType: workType.name, tier, rate: workType.rates[index] })),
    )
    .filter(({ rate }) => rate !== null);

  store.update(WORKSPACE_PATH, {
    currency,
    timeIncrement,
    tiers,
    workTypes: workTypes.map(({ name }) => name),
  });
  store.set(RATES_PATH, { rates });
  enqueueJob(store, 'time.fillMissingRates', {});
}
