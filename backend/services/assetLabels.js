import { allocateNumber } from './counters.js';
import { findTakenLabels } from './findTakenLabels.js';

/** Returns `count` sequential labels, skipping any that a member has already typed for a stored asset. */
export async function allocateLabels(store, count) {
  const labels = [];
  while (labels.length < count) {
    const candidates = [];
    while (candidates.length < count - labels.length) {
      candidates.push(`RD-${await allocateNumber(store, 'assetLabels')}`);
    }
    const takenLabels = await findTakenLabels(store, candidates);
    labels.push(...candidates.filter((label) => !takenLabels.has(label)));
  }
  return labels;
}
