import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNextTerm, shiftRenewalDate } from '../../backend/domain/contracts.js';

test('the term after a calendar year is the next one, also in a leap year', () => {
  const nextTerm = getNextTerm({ start: '2031-01-01', end: '2031-12-31', renewalDate: '2031-12-01' });
  assert.deepEqual(nextTerm, { start: '2032-01-01', end: '2032-12-31', renewalDate: '2032-12-01' });
});

test('the term after January is February', () => {
  const nextTerm = getNextTerm({ start: '2031-01-01', end: '2031-01-31', renewalDate: '2031-01-01' });
  assert.deepEqual(nextTerm, { start: '2031-02-01', end: '2031-02-28', renewalDate: '2031-02-01' });
});

test('a term that is not whole months is followed by as many days', () => {
  const nextTerm = getNextTerm({ start: '2031-01-01', end: '2031-01-10', renewalDate: '2031-01-10' });
  assert.deepEqual(nextTerm, { start: '2031-01-11', end: '2031-01-20', renewalDate: '2031-01-20' });
});

test('a new end date keeps the notice period', () => {
  const term = { end: '2031-12-31', renewalDate: '2031-12-21' };
  assert.equal(shiftRenewalDate(term, { start: '2031-01-01', end: '2031-06-30' }), '2031-06-20');
});
