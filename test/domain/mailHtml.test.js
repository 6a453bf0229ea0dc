import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeText, extractText, splitHtml } from '../../backend/domain/mailHtml.js';

test('each fragment reopens the elements that surround it', () => {
  const fragments = splitHtml('<blockquote><b>one<br />two</b></blockquote>', {
    lineCount: 1,
    maxLength: 1000,
  });

  assert.deepEqual(fragments, [
    '<blockquote><b>one<br /></b></blockquote>',
    '<blockquote><b>two</b></blockquote>',
  ]);
});

test('a blank line at a boundary is kept', () => {
  const fragments = splitHtml('one<br /><br />two', { lineCount: 2, maxLength: 1000 });

  assert.deepEqual(fragments, ['one<br /><br />', 'two']);
});

test('a table is not split at its line ends', () => {
  const html = '<table><tr><td>one<br />two</td></tr></table>';

  assert.deepEqual(splitHtml(html, { lineCount: 1, maxLength: 1000 }), [html]);
});

test('a long run is split within its limit, and no entity or character is cut', () => {
  const anyRun = fc.array(fc.constantFrom('&', '<', '😀', 'a', 'word '), { minLength: 1 });

  fc.assert(
    fc.property(anyRun, (pieces) => {
      const text = `${pieces.join('').repeat(600)}.`;
      const fragments = splitHtml(encodeText(text), { maxLength: 3000 });
      assert.ok(fragments.every((fragment) => fragment.length <= 3000 && fragment.isWellFormed()));
      assert.ok(fragments.map(extractText).join('') === text);
    }),
    { seed: 1 },
  );
});
