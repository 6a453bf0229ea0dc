import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateTotals, linesSchema, MAX_LINE_COUNT } from '../../backend/domain/lines.js';
import { quoteTotal } from '../../backend/domain/quotes.js';

const PROPERTY_OPTIONS = { seed: 62, numRuns: 500 };

function formatScaled(value, decimalPlaces) {
  const digits = String(value).padStart(decimalPlaces + 1, '0');
  return `${digits.slice(0, -decimalPlaces)}.${digits.slice(-decimalPlaces)}`;
}

// Hundredths of a unit, cents, and thousandths of a percent. The round values produce exact half cents.
const scaledLinesArbitrary = fc.array(
  fc.record({
    qty: fc.oneof(fc.bigInt({ min: 1n, max: 100_000n }), fc.constantFrom(50n, 100n)),
    unitPrice: fc.bigInt({ min: 0n, max: 100_000_000n }),
    taxPct: fc.oneof(fc.bigInt({ min: 0n, max: 100_000n }), fc.constantFrom(0n, 5000n, 50_000n)),
  }),
  { minLength: 1, maxLength: MAX_LINE_COUNT, size: 'medium' },
);

function toLine({ qty, unitPrice, taxPct }) {
  return {
    qty: Number(formatScaled(qty, 2)),
    unitPrice: formatScaled(unitPrice, 2),
    taxPct: formatScaled(taxPct, 3),
  };
}

test('3 x 100 at 10% and 1 x 50 at 0% total 380.00', () => {
  const lines = [
    { desc: 'Access point', qty: 3, unitPrice: 100, taxPct: 10 },
    { desc: 'Setup', qty: '1', unitPrice: '50.00', taxPct: '0' },
  ];
  assert.equal(quoteTotal(lines), '380.00');
});

test('the total is rounded once, not line by line', () => {
  assert.equal(quoteTotal(Array(3).fill({ qty: 1, unitPrice: '10.10', taxPct: 5 })), '31.82');
});

test('a decimal comma is read in quantity and price', () => {
  const lines = linesSchema.parse([{ desc: 'Cable', qty: '1,5', unitPrice: '12,90', taxPct: '0' }]);
  assert.equal(quoteTotal(lines), '19.35');
});

test('the total equals exact integer arithmetic, rounded half up', () => {
  const unitsPerCent = 100n * 100_000n;
  const property = fc.property(scaledLinesArbitrary, (scaledLines) => {
    const units = scaledLines.reduce(
      (sum, line) => sum + line.qty * line.unitPrice * (100_000n + line.taxPct),
      0n,
    );
    const expectedCents = (units + unitsPerCent / 2n) / unitsPerCent;
    assert.equal(quoteTotal(scaledLines.map(toLine)), formatScaled(expectedCents, 2));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('subtotal and tax add up to the total, and tax is never negative', () => {
  const property = fc.property(scaledLinesArbitrary, (scaledLines) => {
    const totals = calculateTotals(scaledLines.map(toLine));
    const [subtotal, tax, total] = [totals.subtotal, totals.tax, totals.total].map((amount) =>
      BigInt(amount.replace('.', '')),
    );
    return tax >= 0n && subtotal + tax === total;
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
