import { queryAssetsByLabel } from '../domain/queries/assets.js';
import { allocateNumber } from './counters.js';

const MAX_LABELS_PER_QUERY = 30;

/** Returns `count` sequential labels, skipping any that a member has already typed for a stored asset. */
export async function allocateLabels(store, count) {
  const labels = [];
  while (labels.length < count) {
    const candidates = [];
    while (candidates.length < Math.min(count - labels.length, MAX_LABELS_PER_QUERY)) {
      candidates.push(`RD-${await allocateNumber(store, 'assetLabels')}`);
    }
    const holders = await store.find(queryAssetsByLabel({ labels: candidates }), { select: ['label'] });
    labels.push(...candidates.filter((label) => !holders.some((asset) => asset.label === label)));
  }
  return labels;
}
