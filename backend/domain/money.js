import { Big } from 'big.js';
import * as z from 'zod';

const MAX_AMOUNT = 1_000_000_000;

const MAX_TEXT_LENGTH = 40;
const PLAIN_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// Groups of three under one separator, then optionally a different decimal separator.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function splitDigits(text) {
  const plain = PLAIN_PATTERN.exec(text);
  if (plain) return { integerDigits: plain[1], fractionDigits: plain[2] };
  const grouped = GROUPED_PATTERN.exec(text);
  return grouped ? { integerDigits: grouped[1].replace(/\D/g, ''), fractionDigits: grouped[3] } : {};
}

/**
 * Reads a number, or text such as `12,90` or `1,234.50`, as a decimal string. Returns `null` for anything
 * else. A single comma or point is always the decimal separator, and every typed decimal place is kept.
 */
export function parseAmount(value) {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const text = String(value).trim();
  if (text.length > MAX_TEXT_LENGTH) return null;

  const sign = text.startsWith('-') ? '-' : '';
  const { integerDigits, fractionDigits } = splitDigits(text.slice(sign.length));
  if (!integerDigits && !fractionDigits) return null;
  const integerPart = sign + (integerDigits.replace(/^0+/, '') || '0');
  return fractionDigits ? `${integerPart}.${fractionDigits}` : integerPart;
}

/** A schema for a typed number from 0 to `max`. Its output is a string with exactly `decimalPlaces`. */
export function createDecimalSchema({ decimalPlaces, max }) {
  function findProblem(decimal) {
    if (decimal === null) return 'Enter a number.';
    if (decimal.startsWith('-')) return 'Cannot be negative.';
    // Counted as typed, so that the ambiguous `1,500` is rejected instead of read as 1.5.
    if (decimal.split('.')[1]?.length > decimalPlaces) return `Use at most ${decimalPlaces} decimals.`;
    return Number(decimal) > max ? `Enter at most ${max.toLocaleString('en-US')}.` : null;
  }

  return z.union([z.string(), z.number()], 'Enter a number.').transform((value, context) => {
    const decimal = parseAmount(value);
    const message = findProblem(decimal);
    if (!message) return Big(decimal).toFixed(decimalPlaces);
    context.issues.push({ code: 'custom', message, input: value });
    return z.NEVER;
  });
}

/** A non-negative amount of money. Its output is a decimal string such as `12.90`. */
export const amountSchema = createDecimalSchema({ decimalPlaces: 2, max: MAX_AMOUNT });

export function toCents(amount) {
  return Big(amount).times(100).round().toNumber();
}

export function fromCents(cents) {
  return Big(cents).div(100).toFixed(2);
}
