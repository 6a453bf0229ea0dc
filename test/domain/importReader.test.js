import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_CELL_LENGTH,
  MAX_IMPORT_ROW_COUNT,
} from '../../backend/domain/imports/importTypes.js';
import { readImport } from '../../backend/domain/imports/readImport.js';

const readText = (text, type = 'assets', dateOrder = null) =>
  readImport(Buffer.from(text), { type, dateOrder });
const listValues = (file) => file.rows.map(({ values }) => values);
const readWarranties = (dates, dateOrder) =>
  readText(
    `Client;Name;Warranty end\n${dates.map((date) => `A;PC;${date}`).join('\n')}`,
    'assets',
    dateOrder,
  );

describe('a file as people save it reads like a clean one', () => {
  const expected = [{ clientName: 'Café Elm', name: 'Till, front', warrantyEnd: '2027-03-25' }];
  const textsByVariant = {
    clean: 'Client,Name,Warranty end\nCafé Elm,"Till, front",2027-03-25\n',
    semicolons: 'Client;Name;Warranty end\nCafé Elm;Till, front;25.03.2027',
    tabs: 'Client\tName\tWarranty end\nCafé Elm\tTill, front\t3/25/2027',
    'a byte order mark and CRLF': '\uFEFFClient,Name,Warranty end\r\nCafé Elm,"Till, front",2027-03-25\r\n',
    'other header case, order and wording':
      'WARRANTY_EXPIRY,device name, Company \n2027-03-25,"Till, front",Café Elm',
    'a title above the header':
      'sep=;\nAssets, March\n\nClient;Name;Warranty end\nCafé Elm;Till, front;2027-03-25',
    'empty rows and padding':
      'Client,Name,Warranty end,\n\n,,,\n Café\u00a0Elm ,"Till, front", 2027-03-25,\n,,,\n',
    'a Markdown code fence': '```csv\nClient,Name,Warranty end\nCafé Elm,"Till, front",2027-03-25\n```',
    'a repeated header':
      'Client,Name,Warranty end\nCafé Elm,"Till, front",2027-03-25\nClient,Name,Warranty end',
  };
  for (const [variant, text] of Object.entries(textsByVariant)) {
    test(variant, () => assert.deepEqual(listValues(readText(text)), expected));
  }
});

describe('dates', () => {
  for (const text of [
    '2027/3/25',
    '20270325',
    '25/03/27',
    '25-Mar-27',
    'March 25th, 2027',
    'Thu, 25 Mar 2027',
    '2027-03-25T23:30:00-08:00',
    '3/25/2027 12:00 AM',
  ]) {
    test(`"${text}" is 25 March 2027`, () =>
      assert.equal(listValues(readWarranties([text]))[0].warrantyEnd, '2027-03-25'));
  }

  for (const text of ['31/02/2027', 'next spring', '46471', '27-03-10']) {
    test(`"${text}" is an error that quotes it`, () => {
      assert.ok(readWarranties([text]).rows[0].errors[0].message.startsWith(`"${text}" is not a date`));
    });
  }

  test('a date that could be either order is never guessed', () => {
    const expected = { text: '03/04/2027', dayFirst: '2027-04-03', monthFirst: '2027-03-04' };
    assert.deepEqual(readWarranties(['03/04/2027']).ambiguousDate, expected);
  });

  test('another date in the file settles the order', () => {
    assert.equal(listValues(readWarranties(['03/04/2027', '25/04/2027']))[0].warrantyEnd, '2027-04-03');
  });

  test('dates that contradict each other settle nothing', () => {
    assert.ok(readWarranties(['03/04/2027', '25/04/2027', '04/25/2027']).ambiguousDate);
  });

  test('a chosen order settles it', () => {
    assert.equal(listValues(readWarranties(['03/04/2027'], 'monthFirst'))[0].warrantyEnd, '2027-03-04');
  });
});

describe('a file that cannot be used is refused with its cause', () => {
  const casesByCause = {
    'another encoding': [Buffer.from('Client,Name\nCafé,PC', 'latin1'), /not UTF-8/],
    'no content': ['\n\n', /is empty/],
    'only a header': ['Client,Name\n', /no rows/],
    'a missing column': ['Client,Model\nA,B', /No column is headed "Name"/],
    'a column given twice': ['Client,Name,name\nA,B,C', /Two columns are headed "Name"/],
    'a header below row 50': [`${'Title\n'.repeat(50)}Client,Name\nA,B`, /No column is headed/],
    'an open quote': ['Client,Name\nA,B\nA,"C\nA,D', /Row 3 has a quotation mark/],
    'too many bytes': [Buffer.alloc(MAX_IMPORT_BYTES + 1), /over 10 MB/],
    'too many rows': [`Client,Name\n${'A,B\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`, /over 50,000 rows/],
  };
  for (const [cause, [content, expectedMessage]] of Object.entries(casesByCause)) {
    test(cause, () => assert.throws(() => readText(content), expectedMessage));
  }
});

test('rows are numbered as a spreadsheet shows them', () => {
  const { rows } = readText('Title\n\nClient,Name\nA,"two\nlines"\n\nA,B');
  assert.deepEqual(
    rows.map(({ rowNumber }) => rowNumber),
    [4, 6],
  );
});

test('a row with an unquoted separator is an error, not shifted cells', () => {
  assert.match(
    readText('Client,Name\nBirch, Lowe,PC').rows[0].errors[0].message,
    /more cells than the header/,
  );
});

test('a serial that a spreadsheet has rounded is an error', () => {
  assert.equal(readText('Client,Name,Serial\nA,PC,3.58912E+14').rows[0].errors[0].field, 'serial');
});

test('a cell with a damaged or control character is an error', () => {
  const { rows } = readText('Client,Name\nA,Caf\ufffd\nA,PC\u0000');
  assert.deepEqual(
    rows.map(({ errors }) => errors[0].field),
    ['name', 'name'],
  );
});

test('a Google Contacts export is read by its own headers', () => {
  const text = 'First Name,Last Name,Organization Name,E-mail 1 - Value\nPat,Lee,Alder,pat@alder.example';
  assert.deepEqual(listValues(readText(text, 'contacts')), [
    { clientName: 'Alder', name: 'Pat', lastName: 'Lee', email: 'pat@alder.example' },
  ]);
});

test('the surname Na is kept, and the marker NA is blank', () => {
  const file = readText('Client,First name,Last name\nA,Li,Na\nA,Reception,NA', 'contacts');
  assert.deepEqual(
    listValues(file).map(({ lastName }) => lastName),
    ['Na', ''],
  );
});

test('a password after a padded separator is an error, not a password with a space', () => {
  const { rows } = readText('Title, Password\nRouter, hunter-2', 'passwords');
  assert.equal(rows[0].errors[0].field, 'secret');
});

test('unknown columns are reported', () => {
  assert.deepEqual(readText('Client,Name,Colour\nA,PC,Red').ignoredTitles, ['Colour']);
});

test('a cell of over 10,000 characters is an error', () => {
  const { rows } = readText(`Client,Name\nA,${'\u0301\u0316'.repeat(MAX_IMPORT_CELL_LENGTH)}`);
  assert.match(rows[0].errors[0].message, /over 10,000 characters/);
});
