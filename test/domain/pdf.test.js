import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findUnprintableText, needsFallbackFont } from '../../backend/domain/pdfText.js';
import { findUnprintableDocumentText } from '../../backend/domain/salesDocuments.js';
import { drawParagraph } from '../../backend/services/pdf/blocks.js';
import { renderBrandedPdf } from '../../backend/services/pdf/document.js';
import { readPdf } from '../support/sales.js';

// What a PDF reader extracts for the font's box glyph.
const MISSING_GLYPH_TEXT = '\0';

function renderFile(text, workspaceName = 'Test MSP') {
  const options = { workspace: { name: workspaceName }, title: 'Agreement' };
  return renderBrandedPdf(options, (pdf) => drawParagraph(pdf, text));
}

async function renderParagraph(text, workspaceName) {
  return readPdf((await renderFile(text, workspaceName)).toString('base64'));
}

test('one word of 100,000 characters is drawn whole', async () => {
  const { text } = await renderParagraph('x'.repeat(100_000));
  assert.equal(text.match(/x/g).length, 100_000);
});

test('a paragraph of many pages loses no word', async () => {
  const words = Array.from({ length: 3000 }, (_, index) => `w${index}`);
  const { text } = await renderParagraph(words.join(' '));
  assert.deepEqual(text.match(/w\d+/g), words);
});

test('thousands of blank lines add no pages', async () => {
  const { totalPages } = await renderParagraph(`first${'\n'.repeat(5000)}last`);
  assert.equal(totalPages, 1);
});

for (const name of ['张伟', '臺灣電腦', '髙橋さくら', '김민준', 'شبكة', 'דנה', 'สมชาย', 'कमला', '👍']) {
  test(`${name} is drawn as text`, async () => {
    assert.match((await renderParagraph(name)).text, new RegExp(name));
  });

  test(`${name} needs no warning`, () => assert.equal(findUnprintableText(name), null));
}

for (const [description, text] of [
  ['an Urdu word', 'ٹیسٹ'],
  ['an emoji sequence', '👨‍👩‍👧 👍🏽 🇬🇧 ❤️'],
  ['decomposed Korean', '김민준'.normalize('NFD')],
]) {
  test(`${description} has no missing glyph`, async () => {
    assert.doesNotMatch((await renderParagraph(text)).text, /Boxes/);
  });
}

test('a Chinese paragraph of several pages loses no character', async () => {
  const paragraph = '供应商负责维护网络。'.repeat(500);
  const { text } = await renderParagraph(paragraph);
  assert.equal(text.replace(/\p{ASCII}/gu, ''), paragraph);
});

test('a long Chinese workspace name is truncated in the header', async () => {
  assert.match((await renderParagraph('Text', '北'.repeat(80))).text, /Text\s*北{20,40}…/);
});

test('characters beyond the limit of fallback files are reported in the footer', async () => {
  const everyHundredth = (firstCodePoint, length) =>
    Array.from({ length }, (_, index) => String.fromCodePoint(firstCodePoint + 100 * index)).join('');
  const { text } = await renderParagraph(`${everyHundredth(0xac00, 111)}${everyHundredth(0x4e00, 200)} 👍`);
  assert.deepEqual([text.includes('👍'), text.includes('Boxes')], [false, true]);
});

test('arbitrary text gives a PDF', async () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(...'aم\u064eד(1١ \n\u200d\u202e\u2068\u2028क्ि\u0e33👍\ud800'),
  );
  const property = fc.asyncProperty(fc.string({ unit, minLength: 200 }), async (text) =>
    (await renderFile(text)).includes('%%EOF'),
  );
  await fc.assert(property, { seed: 63, numRuns: 10 });
});

for (const name of ['አበበ', 'கமல்']) {
  test(`${name} is found to be unprintable`, () => assert.equal(findUnprintableText(`Dr ${name} Ltd`), name));
}

for (const [description, record, parties] of [
  ['client name', { clientName: 'አበበ' }],
  ['line', { lines: [{ desc: 'አበበ' }] }],
  ['signer', { signers: [{ name: 'አበበ' }] }],
  ['recipient', {}, { contact: { name: 'አበበ' } }],
]) {
  test(`an unprintable ${description} is found before a document is sent`, () => {
    assert.equal(findUnprintableDocumentText(record, { workspace: { name: 'Test MSP' }, ...parties }), 'አበበ');
  });
}

test('a PDF with a missing glyph says so in its footer', async () => {
  const { text } = await renderParagraph('አበበ');
  assert.ok(text.includes(MISSING_GLYPH_TEXT));
  assert.match(text, /Boxes stand for characters that this PDF cannot show/);
});

test('a PDF without a missing glyph has no such note', async () => {
  const { text } = await renderParagraph('Nguyễn, Αθηνά, Дарья: €5');
  assert.doesNotMatch(text, /Boxes/);
});

test('the base font has a glyph for every visible character that needs no fallback', async () => {
  const characters = Array.from({ length: 0x10000 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  ).filter((character) => /\P{C}/u.test(character) && !needsFallbackFont(character));
  const { text } = await renderParagraph(characters.join(' '));
  assert.equal(text.indexOf(MISSING_GLYPH_TEXT), -1);
});
