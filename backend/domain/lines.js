import { Big } from 'big.js';
import * as z from 'zod';
import { amountSchema, createDecimalSchema } from './money.js';
import { createRequiredTextSchema } from './schemas.js';

export const MAX_LINE_COUNT = 200;
export const MAX_DESCRIPTION_LENGTH = 300;

// Keeps `totalCents`, and sums of it, exact as JavaScript numbers.
const MAX_TOTAL = 100_000_000_000;

const quantitySchema = createDecimalSchema({ decimalPlaces: 2, max: 1_000_000 })
  .transform(Number)
  .pipe(z.number().positive('Must be above zero.'));

export const taxPercentSchema = createDecimalSchema({ decimalPlaces: 3, max: 100 }).transform(Number);

export const lineAmountsSchema = z.object({
  qty: quantitySchema,
  unitPrice: amountSchema,
  taxPct: taxPercentSchema,
});

const lineSchema = lineAmountsSchema.extend({
  desc: createRequiredTextSchema(MAX_DESCRIPTION_LENGTH, 'Name the product or service.').transform((text) =>
    text.replace(/\s+/g, ' '),
  ),
});

export const linesSchema = z
  .array(lineSchema, 'Add at least one line.')
  .min(1, 'Add at least one line.')
  .max(MAX_LINE_COUNT, `Use at most ${MAX_LINE_COUNT} lines.`)
  .pipe(z.custom((lines) => Big(calculateTotals(lines).total).lte(MAX_TOTAL), 'The total is too large.'));

const roundAmount = (amount) => amount.toFixed(2, Big.roundHalfUp);

/** The amount of a line before tax, rounded for display only. */
export function calculateLineAmount({ qty, unitPrice }) {
  return roundAmount(Big(qty).times(unitPrice));
}

/** Sums `lines` exactly and rounds once, half up. `tax` is the remainder, so the three figures add up. */
export function calculateTotals(lines) {
  let netSum = Big(0);
  let grossSum = Big(0);
  for (const { qty, unitPrice, taxPct } of lines) {
    const net = Big(qty).times(unitPrice);
    netSum = netSum.plus(net);
    grossSum = grossSum.plus(net).plus(net.times(taxPct).times('0.01'));
  }
  const [subtotal, total] = [netSum, grossSum].map(roundAmount);
  return { subtotal, tax: roundAmount(Big(total).minus(subtotal)), total };
}
