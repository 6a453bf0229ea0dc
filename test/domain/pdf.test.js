import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findUnprintableText } from '../../backend/domain/pdfText.js';
import { findUnprintableDocumentText } from '../../backend/domain/salesDocuments.js';
import { drawParagraph } from '../../backend/services/pdf/blocks.js';
import { renderBrandedPdf } from '../../backend/services/pdf/document.js';
import { readPdf } from '../support/sales.js';

// What a PDF reader extracts for the font's box glyph.
const MISSING_GLYPH_TEXT = '\0';

async function renderParagraph(text) {
  const options = { workspace: { name: 'Test MSP' }, title: 'Agreement' };
  const content = await renderBrandedPdf(options, (pdf) => drawParagraph(pdf, text));
  return readPdf(content.toString('base64'));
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

for (const name of ['张伟', 'محمد', 'דנה', '👍']) {
  test(`${name} is found to be unprintable`, () => assert.equal(findUnprintableText(`Dr ${name} Ltd`), name));
}

for (const [description, record, parties] of [
  ['client name', { clientName: '张伟' }],
  ['line', { lines: [{ desc: '张伟' }] }],
  ['signer', { signers: [{ name: '张伟' }] }],
  ['recipient', {}, { contact: { name: '张伟' } }],
]) {
  test(`an unprintable ${description} is found before a document is sent`, () => {
    assert.equal(
      findUnprintableDocumentText(record, { workspace: { name: 'Test MSP' }, ...parties }),
      '张伟',
    );
  });
}

test('a PDF with a missing glyph says so in its footer', async () => {
  const { text } = await renderParagraph('张伟');
  assert.ok(text.includes(MISSING_GLYPH_TEXT));
  assert.match(text, /Boxes stand for characters that this PDF cannot show/);
});

test('a PDF without a missing glyph has no such note', async () => {
  const { text } = await renderParagraph('Nguyễn, Αθηνά, Дарья: €5');
  assert.doesNotMatch(text, /Boxes/);
});

test('the font has a glyph for every visible character that counts as printable', async () => {
  const characters = Array.from({ length: 0x10000 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  ).filter((character) => /\P{C}/u.test(character) && !findUnprintableText(character));
  const { text } = await renderParagraph(characters.join(' '));
  assert.equal(text.indexOf(MISSING_GLYPH_TEXT), -1);
});
