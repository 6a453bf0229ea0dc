import { findRate, RATES_PATH } from '../domain/rates.js';

/**
 * Returns the `tier` and `rate` of `entry`; `rate` is `null` when none is set. The rate of `previous`, the
 * entry before an edit, is kept unless the work type or the tier has changed.
 */
export async function getRateFields(store, entry, previous = null) {
  const [settings, client] = await store.getMany([
    RATES_PATH,
    ...(entry.clientId ? [`clients/${entry.clientId}`] : []),
  ]);
  const tier = client?.tier ?? null;
  const hasSameTier = previous?.clientId === entry.clientId || previous?.tier === tier;
  if (previous?.rate && previous.workType === entry.workType && hasSameTier) {
    return { tier: previous.tier, rate: previous.rate };
  }
  return { tier, rate: findRate(settings, entry.workType, tier) };
}
