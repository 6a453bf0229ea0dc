import { foldText } from '../../domain/text.js';
import { hashText } from '../tokens.js';

/** Stores the latest price and tax of each line's product, which the line editor then suggests. */
export function saveProducts({ store, now }, lines) {
  const linesById = new Map(lines.map((line) => [hashText(foldText(line.desc)), line]));
  for (const [id, { desc, unitPrice, taxPct }] of linesById) {
    store.set(`products/${id}`, { desc, unitPrice, taxPct, usedAt: now });
  }
}
