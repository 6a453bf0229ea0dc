import fc from 'fast-check';
import assert from 'node:assert/strict';
import { getRandomValues } from 'node:crypto';
import { test } from 'node:test';
import { buildLabelLink, LABEL_PATTERN, parseLabelCode } from '../../backend/domain/assetLabels.js';
import { getWarrantyStatus } from '../../backend/domain/assets.js';
import { buildContactLinks } from '../../backend/domain/clients.js';
import { assetFieldsSchema } from '../../backend/domain/commands/assets.js';
import { clientFieldsSchema, contactFieldsSchema } from '../../backend/domain/commands/clients.js';
import { vaultFieldsSchema } from '../../backend/domain/commands/vault.js';
import { generatePassword } from '../../backend/domain/passwordGenerator.js';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 500 };

for (const code of ['RD-1001', ' rd-1001\n', 'rovedesk://label/rd-1001', 'ROVEDESK://LABEL/RD-1001/']) {
  test(`the code ${JSON.stringify(code)} is read as its label`, () => {
    assert.equal(parseLabelCode(code), 'RD-1001');
  });
}

for (const code of [
  '',
  'https://other.example/label/RD-1001',
  'rovedesk://passwords/a',
  'tel:5550100',
  'A'.repeat(41),
]) {
  test(`the code ${JSON.stringify(code)} is not a label`, () => {
    assert.equal(parseLabelCode(code), null);
  });
}

test('a label cannot contain a path segment that leads to another route', () => {
  assert.equal(parseLabelCode('a/../../passwords/new'), null);
});

test('the link of any label is read back as that label', () => {
  const property = fc.property(
    fc.stringMatching(/^[A-Z0-9]{1,9}([ ._/-][A-Z0-9]{1,9}){0,3}$/),
    (label) => parseLabelCode(buildLabelLink(label)) === label,
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('arbitrary scanned text gives a valid label or null', () => {
  const property = fc.property(fc.constantFrom('', 'rovedesk://label/'), fc.string(), (prefix, text) => {
    const label = parseLabelCode(prefix + text);
    return label === null || LABEL_PATTERN.test(label);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

for (const [warrantyEnd, expected] of [
  [null, 'unknown'],
  ['2030-03-09', 'expired'],
  ['2030-03-10', 'ending'],
  ['2030-06-08', 'ending'],
  ['2030-06-09', 'covered'],
]) {
  test(`on 10 March 2030 a warranty that ends ${warrantyEnd} is ${expected}`, () => {
    assert.equal(getWarrantyStatus(warrantyEnd, '2030-03-10'), expected);
  });
}

test('a phone link drops formatting and the trunk zero, and dials the extension after a pause', () => {
  assert.deepEqual(buildContactLinks({ phone: '+44 (0)20 7946-0018 ext. 12' }), {
    call: 'tel:+442079460018,12',
    text: 'sms:+442079460018',
  });
});

test('a phone number pasted from a contacts app is accepted', () => {
  assert.equal(contactFieldsSchema.shape.phone.parse('\u202d+1 555\u20110142\u202c'), '+1 555-0142');
});

test('an address cannot add parameters to a mail link', () => {
  assert.deepEqual(buildContactLinks({ email: 'a?cc=b@alder.example' }), {
    email: 'mailto:a%3Fcc%3Db@alder.example',
  });
});

test('typed mail domains are split, lower-cased and deduplicated', () => {
  const { domains } = clientFieldsSchema.parse({
    name: 'Alder',
    domains: '@Alder.example; b.example, www.alder.example',
  });
  assert.deepEqual(domains, ['alder.example', 'b.example']);
});

for (const [description, domains] of [
  ['a public mail service', 'gmail.com'],
  ['a URL', 'https://alder.example'],
  ['more than 20 domains', Array.from({ length: 21 }, (_, index) => `d${index}.example`)],
]) {
  test(`a client's mail domains cannot be ${description}`, () => {
    assert.deepEqual(clientFieldsSchema.safeParse({ name: 'Alder', domains }).error.issues[0].path, [
      'domains',
    ]);
  });
}

for (const [recordName, schema, maxLengthsByField] of [
  ['client', clientFieldsSchema, { name: 120, tier: 60, address: 300, notes: 4000 }],
  ['contact', contactFieldsSchema, { name: 120, jobTitle: 120, phone: 40 }],
  ['asset', assetFieldsSchema, { name: 120, model: 120, serial: 120, label: 40 }],
  ['vault entry', vaultFieldsSchema, { title: 120, username: 254, url: 2000, secret: 10_000, totp: 1000 }],
]) {
  test(`each ${recordName} field accepts its maximum length and no more`, () => {
    for (const [field, maxLength] of Object.entries(maxLengthsByField)) {
      const accepts = (length) => schema.shape[field].safeParse('2'.repeat(length)).success;
      assert.deepEqual([accepts(maxLength), accepts(maxLength + 1)], [true, false], field);
    }
  });
}

test('a generated password has the requested length and every character class', () => {
  for (let index = 0; index < 200; index += 1) {
    assert.match(
      generatePassword({ length: 12, hasSymbols: true }, getRandomValues),
      /^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[\W_]).{12}$/,
    );
  }
});

test('a generated password without symbols has no symbols and no look-alike characters', () => {
  assert.doesNotMatch(generatePassword({ length: 2000, hasSymbols: false }, getRandomValues), /[\W_0Oo1lI]/);
});
