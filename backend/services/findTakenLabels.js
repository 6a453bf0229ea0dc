import { queryAssetsInLabelRange } from '../domain/queries/imports.js';
import { findAllRecords } from './findAllRecords.js';

/** Returns the Set of stored labels in the range that `labels` span, so pass labels that sort close together. */
export async function findTakenLabels(store, labels) {
  if (labels.length === 0) return new Set();
  const sortedLabels = labels.toSorted();
  const query = queryAssetsInLabelRange({ firstLabel: sortedLabels[0], lastLabel: sortedLabels.at(-1) });
  return new Set((await findAllRecords(store, query, { select: ['label'] })).map(({ label }) => label));
}
