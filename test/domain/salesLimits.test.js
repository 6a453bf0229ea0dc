import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agreementCommands } from '../../backend/domain/commands/agreements.js';
import { contractCommands } from '../../backend/domain/commands/contracts.js';
import { parseInput } from '../../backend/domain/commands/defineCommand.js';
import { quoteCommands } from '../../backend/domain/commands/quotes.js';
import { getRenewalChanges } from '../../backend/domain/contracts.js';
import { appendEvent } from '../../backend/domain/salesDocuments.js';
import { buildAgreementInput, buildContractInput, buildLine, buildQuoteInput } from '../support/sales.js';

const DECISION = { id: 'quote', status: 'accepted', name: 'Dana' };

const buildQuoteWithLine = (fields) => buildQuoteInput({ lines: [buildLine(fields)] });
const buildAgreementWithSigner = (name) =>
  buildAgreementInput({ signers: [{ name, email: 'dana@alder.example' }] });

for (const [command, field, maxLength, buildInput] of [
  [quoteCommands.create, 'title', 150, (title) => buildQuoteInput({ title })],
  [quoteCommands.create, 'lines.0.desc', 300, (desc) => buildQuoteWithLine({ desc })],
  [quoteCommands.create, 'terms', 10_000, (terms) => buildQuoteInput({ terms })],
  [quoteCommands.send, 'message', 1000, (message) => ({ id: 'quote', contactId: 'dana', message })],
  [quoteCommands.recordDecision, 'name', 100, (name) => ({ ...DECISION, name })],
  [quoteCommands.recordDecision, 'note', 1000, (note) => ({ ...DECISION, note })],
  [agreementCommands.create, 'text', 100_000, (text) => buildAgreementInput({ text })],
  [agreementCommands.create, 'signers.0.name', 100, buildAgreementWithSigner],
  [contractCommands.create, 'notes', 5000, (notes) => buildContractInput({ notes })],
]) {
  test(`${command.name} limits ${field} to ${maxLength} characters`, () => {
    const parseWithLength = (length) => parseInput(command.schema, buildInput('x'.repeat(length)));
    assert.doesNotThrow(() => parseWithLength(maxLength));
    assert.throws(() => parseWithLength(maxLength + 1), { field });
  });
}

for (const [field, validValue, invalidValue] of [
  ['qty', '1000000', '1000000.01'],
  ['qty', '0.01', '0.011'],
  ['unitPrice', '1000000000', '1000000000.01'],
  ['unitPrice', '0.01', '0.011'],
  ['taxPct', '100', '100.001'],
  ['taxPct', '8.875', '8.8751'],
]) {
  test(`a line's ${field} can be ${validValue} but not ${invalidValue}`, () => {
    const parseWithValue = (value) =>
      parseInput(quoteCommands.create.schema, buildQuoteWithLine({ [field]: value }));
    assert.doesNotThrow(() => parseWithValue(validValue));
    assert.throws(() => parseWithValue(invalidValue), { field: `lines.0.${field}` });
  });
}

test("a contract's value is at most a billion", () => {
  const input = buildContractInput({ value: '1000000000.01' });
  assert.throws(() => parseInput(contractCommands.create.schema, input), { field: 'value' });
});

test('a timeline keeps its latest 100 events', () => {
  const timeline = Array.from({ length: 100 }, (_, at) => ({ type: 'sent', at }));

  const events = appendEvent({ timeline }, { now: 100 }, 'accepted');

  assert.deepEqual([events.length, events[0].at, events.at(-1).at], [100, 1, 100]);
});

test('a contract keeps its latest 50 past terms', () => {
  const contract = buildContractInput({ value: '2.00', pastTerms: Array(50).fill({ value: '1.00' }) });

  const { pastTerms } = getRenewalChanges(contract, buildContractInput());

  assert.deepEqual([pastTerms.length, pastTerms[0].value], [50, '2.00']);
});
