import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readMail } from '../../backend/services/mailReader/readMail.js';
import { buildRawMail } from '../support/buildMail.js';

const readHtml = async (html, fields) => readMail(await buildRawMail({ html, ...fields }));
const readText = async (text) => readMail(await buildRawMail({ text }));

describe('sanitises HTML', () => {
  const cases = {
    'removes scripts and handlers': ['<p onclick="run()">Hi<script>run()</script></p>', '<p>Hi</p>'],
    'removes forms': [
      '<form action="https://x.example"><input name="a">Sign in</form>',
      '<div>Sign in</div>',
    ],
    'removes a script link': ['<a href="java&#9;script:run()">Open</a>', 'Open'],
    'removes a relative link': ['<a href="/vault">Open</a>', 'Open'],
    'keeps a telephone link': ['<a href="TEL:+15550100">Call</a>', '<a href="tel:+15550100">Call</a>'],
    'removes style sheets': [
      '<link rel="stylesheet" href="//x.example"><style>@import "//x.example"</style>Hi',
      'Hi',
    ],
    'removes background images': [
      '<div background="https://x.example/a" style="background:url(https://x.example/red.png)">Hi</div>',
      '<div>Hi</div>',
    ],
    'removes media and frames': [
      '<video poster="//x.example"></video><iframe src="//x.example"></iframe><svg><image href="//x.example"/></svg>Hi',
      'Hi',
    ],
    'removes srcset': [
      '<img src="https://x.example/a" srcset="https://x.example/b 2x">',
      '<img src="https://x.example/a" />',
    ],
    'replaces a local image with its alt text': ['<img src="file:///c:/logo.png" alt="Logo">', 'Logo'],
    'keeps an unescaped address': ['Ask <kit@alder.example> first', 'Ask &lt;kit@alder.example&gt; first'],
    'keeps empty table cells': [
      '<table><tr><td></td><td colspan="2">Mon</td><td></td></tr></table>',
      '<table><tbody><tr><td></td><td colspan="2">Mon</td><td></td></tr></tbody></table>',
    ],
    'drops a text colour that has no background': ['<p style="color:#fff">Hi</p>', '<p>Hi</p>'],
    'drops a white page': ['<body bgcolor="white"><p style="color:#000">Hi</p></body>', '<p>Hi</p>'],
    'pairs a dark background with white text': [
      '<p style="background:#123;color:#000">Hi</p>',
      '<p style="background-color:#112233;color:#ffffff">Hi</p>',
    ],
  };
  for (const [name, [html, expectedHtml]] of Object.entries(cases)) {
    test(name, async () => assert.equal((await readHtml(html)).bodyHtml, expectedHtml));
  }

  test("repeats a dark cell's colour pair on its link", async () => {
    const { bodyHtml } = await readHtml(
      '<table><tr><td bgcolor="#102040"><a href="https://x.example">Open</a>',
    );
    assert.match(bodyHtml, /<a href="https:\/\/x.example" style="background-color:#102040;color:#ffffff">/);
  });

  for (const depth of [100, 5000]) {
    test(`caps ${depth} levels of nesting and keeps the text`, async () => {
      const { bodyHtml } = await readHtml('<div>word '.repeat(depth));
      assert.ok(bodyHtml.match(/<div>/g).length <= 32);
      assert.equal(bodyHtml.match(/word/g).length, depth);
    });
  }

  test('uses the text alternative when the HTML is blank', async () => {
    assert.equal((await readHtml('<p>&nbsp;</p>', { text: 'Call me' })).bodyHtml, 'Call me');
  });

  test('separates blocks and cells in bodyText', async () => {
    const { bodyText } = await readHtml('<p>Disks</p><table><tr><td>C</td><td>full</td></tr></table>');
    assert.equal(bodyText, 'Disks\nC full');
  });
});

describe('images', () => {
  const attachments = [{ filename: 'logo.png', content: 'PNG', cid: 'logo@alder' }];

  test('reports a remote image', async () => {
    assert.equal((await readHtml('<img src="//x.example/a.png">')).hasRemoteImages, true);
  });

  test('does not report an embedded image as remote', async () => {
    assert.equal((await readHtml('<img src="cid:logo@alder">', { attachments })).hasRemoteImages, false);
  });

  test('treats a referenced image as inline', async () => {
    const mail = await readHtml('<img src="cid:logo%40alder">', { attachments });
    assert.equal(mail.attachments[0].isInline, true);
  });

  test('treats an unreferenced image as a file', async () => {
    assert.equal((await readHtml('Hi', { attachments })).attachments[0].isInline, false);
  });

  test('converts a data URI to an attachment', async () => {
    const mail = await readHtml(`<img src="data:image/png;base64,${btoa('PNG')}">`);
    const [{ contentId, content }] = mail.attachments;
    assert.equal(mail.bodyHtml, `<img src="cid:${contentId}" />`);
    assert.equal(content.toString(), 'PNG');
  });
});

describe('plain text', () => {
  test('escapes markup', async () => {
    assert.equal((await readText('<b>A & B</b>')).bodyHtml, '&lt;b&gt;A &amp; B&lt;/b&gt;');
  });

  test('keeps line breaks and indentation', async () => {
    assert.equal((await readText('a\n\n   b')).bodyHtml, 'a<br /><br />\u00A0\u00A0 b');
  });

  test('links a URL without the punctuation after it', async () => {
    const { bodyHtml } = await readText('(see https://x.example/a).');
    assert.equal(bodyHtml, '(see <a href="https://x.example/a">https://x.example/a</a>).');
  });

  test('removes terminal colour codes', async () => {
    assert.equal((await readText('\u001B[31mFailed\u001B[0m')).bodyText, 'Failed');
  });

  test('composes decomposed accents', async () => {
    assert.equal((await readText('cafe\u0301')).bodyText, 'caf\u00E9');
  });

  test('joins format=flowed lines', async () => {
    const raw = 'From: a@alder.example\r\nContent-Type: text/plain; format=flowed\r\n\r\nOne \r\nline\r\n';
    assert.equal((await readMail(Buffer.from(raw))).bodyText, 'One line');
  });

  test('keeps every line of an oversized log', async () => {
    const { bodyHtml } = await readText('<entry>\n'.repeat(60_000));
    assert.equal(bodyHtml.match(/&lt;entry&gt;<br \/>/g).length, 60_000);
  });
});
