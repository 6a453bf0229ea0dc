import * as z from 'zod';
import { createDecimalSchema } from '../money.js';
import { createRequiredTextSchema } from '../schemas.js';
import { foldText } from '../text.js';
import { TIME_INCREMENTS } from '../time.js';
import { defineCommand } from './defineCommand.js';
import { convertBlankToNull } from './optionalFields.js';

export const MAX_TIER_COUNT = 10;
export const MAX_WORK_TYPE_COUNT = 30;

export const rateNameSchema = createRequiredTextSchema(60, 'Enter a name.');

// An empty field means that there is no rate, which differs from a rate of zero.
const rateSchema = z.preprocess(
  convertBlankToNull,
  createDecimalSchema({ decimalPlaces: 2, max: 100_000 }).nullable(),
);

export function hasUniqueNames(names) {
  return new Set(names.map(foldText)).size === names.length;
}

export const rateCommands = {
  // Each work type has one rate for each of `tiers`, in the same order.
  save: defineCommand({
    name: 'rates.save',
    mode: 'online',
    schema: z
      .object({
        currency: z.string().regex(/^[A-Z]{3}$/, 'Choose a currency.'),
        timeIncrement: z.literal(TIME_INCREMENTS, 'Choose an increment.'),
        tiers: z
          .array(rateNameSchema)
          .min(1)
          .max(MAX_TIER_COUNT)
          .refine(hasUniqueNames, 'Name each tier once.'),
        workTypes: z
          .array(z.object({ name: rateNameSchema, rates: z.array(rateSchema).max(MAX_TIER_COUNT) }))
          .min(1)
          .max(MAX_WORK_TYPE_COUNT)
          .refine(
            (workTypes) => hasUniqueNames(workTypes.map(({ name }) => name)),
            'Name each work type once.',
          ),
      })
      .refine(
        ({ tiers, workTypes }) => workTypes.every(({ rates }) => rates.length === tiers.length),
        'Give each work type one rate for each tier.',
      ),
  }),
};
