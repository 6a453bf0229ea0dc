import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amountSchema, fromCents, parseAmount, toCents } from '../../backend/domain/money.js';

const PROPERTY_OPTIONS = { seed: 61, numRuns: 2000 };
const centsArbitrary = fc.bigInt({ min: 0n, max: 100_000_000_000n }).map(Number);

for (const [value, expected] of [
  ['12,90', '12.90'],
  [' 12.9 ', '12.9'],
  [',5', '0.5'],
  ['7.', '7'],
  ['007', '7'],
  ['1,234.56', '1234.56'],
  ['1.234,56', '1234.56'],
  ['1 234', '1234'],
  ['1,234,567', '1234567'],
  ['-4', '-4'],
  [2.5, '2.5'],
]) {
  test(`parseAmount reads ${JSON.stringify(value)} as ${expected}`, () => {
    assert.equal(parseAmount(value), expected);
  });
}

for (const value of [
  '1,2,3',
  '',
  '.',
  '-',
  '1e3',
  '0x10',
  '12 90',
  '1,234,56',
  '$5',
  NaN,
  Infinity,
  null,
  [5],
]) {
  test(`parseAmount rejects ${typeof value} "${value}"`, () => assert.equal(parseAmount(value), null));
}

test('an amount that could be thousands or decimals is rejected', () => {
  assert.equal(amountSchema.safeParse('1,500').error.issues[0].message, 'Use at most 2 decimals.');
});

test('an amount is read back from the way each locale writes it', () => {
  const formatters = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE'].map(
    (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }),
  );
  const property = fc.property(centsArbitrary, fc.constantFrom(...formatters), (cents, formatter) => {
    assert.equal(amountSchema.parse(formatter.format(fromCents(cents))), fromCents(cents));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('arbitrary text gives null or a decimal string that reads as itself', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0019.,- ') }),
  );
  const property = fc.property(textArbitrary, (text) => {
    const amount = parseAmount(text);
    return amount === null || (/^-?\d+(\.\d+)?$/.test(amount) && parseAmount(amount) === amount);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any value gives an amount with two decimals or a message, and never throws', () => {
  const valueArbitrary = fc.oneof(fc.anything(), fc.string({ unit: fc.constantFrom(..."0019.,-' e") }));
  const property = fc.property(valueArbitrary, (value) => {
    const { data, error } = amountSchema.safeParse(value);
    assert.match(data ?? error.issues[0].message, error ? /^(Enter|Use|Cannot) / : /^\d{1,10}\.\d\d$/);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('text of over 40 characters is rejected', () => {
  const amounts = [40, 41, 1_000_000].map((length) => parseAmount('1'.repeat(length)));
  assert.deepEqual(amounts, ['1'.repeat(40), null, null]);
});

test('cents survive a round trip through a decimal string', () => {
  fc.assert(
    fc.property(centsArbitrary, (cents) => toCents(fromCents(cents)) === cents),
    PROPERTY_OPTIONS,
  );
});
