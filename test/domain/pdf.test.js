import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawParagraph } from '../../backend/services/pdf/blocks.js';
import { renderBrandedPdf } from '../../backend/services/pdf/document.js';
import { readPdf } from '../support/sales.js';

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
