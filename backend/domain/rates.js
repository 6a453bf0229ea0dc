export const RATES_PATH = 'settings/rates';

// Amounts are stored with two decimal places, so only currencies with a hundredth unit are offered.
export const CURRENCIES =
  'USD EUR GBP AED AUD BRL CAD CHF CZK DKK HKD ILS INR MXN MYR NOK NZD PHP PLN SEK SGD ZAR'.split(' ');

/** Returns the hourly rate in `settings`, the document at RATES_PATH, or `null` when none is set. */
export function findRate(settings, workType, tier) {
  return settings?.rates.find((row) => row.workType === workType && row.tier === tier)?.rate ?? null;
}
