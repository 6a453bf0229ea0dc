import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { CommandError } from '../../backend/domain/errors.js';
import { IMPORT_TYPES } from '../../backend/domain/imports/importTypes.js';
import { planImport } from '../../backend/domain/imports/planImport.js';
import { readDate } from '../../backend/domain/imports/readDate.js';
import { readImport } from '../../backend/domain/imports/readImport.js';
import { formatCsv } from '../../backend/services/csv.js';

const PROPERTY_OPTIONS = { seed: 506, numRuns: 200 };
const PLAN_OPTIONS = {
  tiers: ['Standard'],
  storedRecords: { clients: [{ id: 'alder', name: 'Alder' }], contacts: [], assets: [], passwords: [] },
};

const readContent = (content, type) => readImport(Buffer.from(content), { type });
const delimiterArbitrary = fc.constantFrom(',', ';', '\t');
const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

// Most cells are valid, so that rows reach every stage of planImport.
function createFileArbitrary(type) {
  const { columns } = IMPORT_TYPES[type];
  const cellArbitraries = columns.map(({ isRequired }) =>
    fc.oneof({ arbitrary: fc.constant(isRequired ? 'Alder' : ''), weight: 3 }, textArbitrary),
  );
  const rowArbitrary = fc.tuple(...cellArbitraries).filter((cells) => cells.join('').trim() !== '');
  return fc.tuple(fc.array(rowArbitrary, { minLength: 1 }), delimiterArbitrary).map(([rows, delimiter]) => ({
    rowCount: rows.length,
    text: Papa.unparse([columns.map(({ header }) => header), ...rows], { delimiter }),
  }));
}

for (const [type, { schema }] of Object.entries(IMPORT_TYPES)) {
  test(`every row of an arbitrary ${type} file is new, stored or in error`, () => {
    const property = fc.property(createFileArbitrary(type), ({ text, rowCount }) => {
      const { newRows, storedCount, errors } = planImport(readContent(text, type), PLAN_OPTIONS);
      const errorRowCount = new Set(errors.map(({ rowNumber }) => rowNumber)).size;
      assert.equal(newRows.length + storedCount + errorRowCount, rowCount);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test(`the server's schema accepts each new row of an arbitrary ${type} file unchanged`, () => {
    const property = fc.property(createFileArbitrary(type), ({ text }) => {
      for (const { fields } of planImport(readContent(text, type), PLAN_OPTIONS).newRows) {
        assert.deepEqual(schema.parse(fields), fields);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
}

test('arbitrary content is read or refused, and never crashes the reader', () => {
  const rowsArbitrary = fc
    .oneof(fc.stringMatching(/^[a-z\d",;/.\n -]*$/), textArbitrary)
    .map((rows) => `Client,Name,Warranty end\n${rows}`);
  const property = fc.property(fc.oneof(fc.uint8Array(), textArbitrary, rowsArbitrary), (content) => {
    try {
      readContent(content, 'assets');
    } catch (error) {
      assert.ok(error instanceof CommandError, error);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any password survives any delimiter unchanged', () => {
  const property = fc.property(fc.string({ minLength: 1 }), delimiterArbitrary, (secret, delimiter) => {
    const text = Papa.unparse([{ Title: 'Router', Password: secret }], { delimiter });
    assert.equal(readContent(text, 'passwords').rows[0].values.secret, secret);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any name survives an export and an import', async () => {
  const nameArbitrary = fc
    .tuple(fc.stringMatching(/^['=+@"-]{0,3}$/), fc.string())
    .map(([prefix, text]) => `${prefix}${text}`.trim())
    .filter(Boolean);
  const property = fc.asyncProperty(nameArbitrary, async (name) => {
    const text = await formatCsv(['Name', 'Tier'], [[name, 'Standard']]);
    assert.equal(readContent(text, 'clients').rows[0].values.name, name);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('any date is read as itself in either order, or is reported as ambiguous', () => {
  const dateArbitrary = fc.date({
    min: new Date('1980-01-01'),
    max: new Date('2069-12-31'),
    noInvalidDate: true,
  });
  const property = fc.property(dateArbitrary, fc.boolean(), (instant, isDayFirst) => {
    const date = instant.toISOString().slice(0, 10);
    const [year, month, day] = date.split('-');
    const text = (isDayFirst ? [day, month, year] : [month, day, year]).join('/');
    const { value, ambiguousDate } = readDate(text, null);
    assert.equal(value ?? ambiguousDate[isDayFirst ? 'dayFirst' : 'monthFirst'], date);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
