import { queryAssetsInLabelRange } from '../domain/queries/assets.js';
import { allocateNumber } from './counters.js';

const SEQUENCE_NAME = 'assetLabels';
const CANDIDATE_BLOCK_SIZE = 250;

const formatLabel = (number) => `RD-${number}`;

/**
 * Returns the Set of those `labels` that a stored asset has. Labels that sort close together cost one range
 * query. Each further page starts at the next unchecked label, so the assets in between are not all read.
 */
export async function findTakenLabels(store, labels) {
  const storedLabels = new Set();
  let uncheckedLabels = labels.toSorted();
  while (uncheckedLabels.length > 0) {
    const query = queryAssetsInLabelRange({
      firstLabel: uncheckedLabels[0],
      lastLabel: uncheckedLabels.at(-1),
    });
    const assets = await store.find(query, { select: ['label'] });
    for (const { label } of assets) storedLabels.add(label);
    if (assets.length < query.limit) break;
    uncheckedLabels = uncheckedLabels.filter((label) => label > assets.at(-1).label);
  }
  return new Set(labels.filter((label) => storedLabels.has(label)));
}

/** Returns `count` sequential labels, skipping `reservedLabels` and any that a stored asset has. */
export async function allocateLabels(store, count, reservedLabels = []) {
  if (count === 0) return [];
  const firstNumber = await allocateNumber(store, SEQUENCE_NAME);
  const freeNumbers = [];
  // Candidates are checked in blocks, because an imported export can hold thousands of consecutive ones.
  for (let startNumber = firstNumber; freeNumbers.length < count; startNumber += CANDIDATE_BLOCK_SIZE) {
    const numbers = Array.from({ length: CANDIDATE_BLOCK_SIZE }, (_, index) => startNumber + index);
    const takenLabels = new Set([
      ...reservedLabels,
      ...(await findTakenLabels(store, numbers.map(formatLabel))),
    ]);
    freeNumbers.push(...numbers.filter((number) => !takenLabels.has(formatLabel(number))));
  }
  const allocatedNumbers = freeNumbers.slice(0, count);
  await allocateNumber(store, SEQUENCE_NAME, allocatedNumbers.at(-1) - firstNumber);
  return allocatedNumbers.map(formatLabel);
}
