import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { InvalidMailError, readMail } from '../../backend/services/mailReader/readMail.js';

const RUN_OPTIONS = { seed: 20260304, numRuns: 500 };
const WORD_PLACEHOLDER = ' WORD ';
const TEXT_FRAGMENTS = [
  '\n',
  '\n\n',
  '\n> ',
  '\n-- \n',
  '\n-----Original Message-----\n',
  ' https://x.example/a ',
  '?',
  '\nOn 4 Mar 2026, at 08:15, Sam <sam@desk.example> wrote:\n',
  '\nFrom: sam@desk.example\nSent: 4 March 2026 08:15\nSubject: Scanner\n',
];
const CONTAINER_TAGS = 'div p blockquote pre table caption tr td ul li b font form h1 svg'.split(' ');
const HTML_FRAGMENTS = [
  ...CONTAINER_TAGS.flatMap((tag) => [`<${tag}>`, `</${tag}>`]),
  ...TEXT_FRAGMENTS.map((text) => text.replaceAll('<', '&lt;').replaceAll('\n', '<br>')),
  '<hr>',
  '<span style="color:red">',
  '<a href="https://x.example">',
  '<img src="cid:a">',
  '<table><tr><td>'.repeat(12),
  '<div>'.repeat(250),
];
const UNSAFE_FRAGMENTS = [
  '<script>',
  '</script>',
  '<style>',
  '<textarea>',
  '<math>',
  '<!--',
  '-->',
  '<',
  '>',
  '"',
  '<img src=x onerror=run()>',
  '<a href="javascript:run()">',
  '<p style="background:url(//x.example)">',
  '<img src="data:image/png;base64,',
];

function generateBody(fragments) {
  const fragment = fc.oneof(fc.constantFrom(...fragments), fc.constant(WORD_PLACEHOLDER));
  return fc
    .array(fragment, { maxLength: 60, size: 'max' })
    .map((parts) =>
      parts.map((part, index) => (part === WORD_PLACEHOLDER ? ` word${index}x ` : part)).join(''),
    );
}

function readReply(mime, body) {
  return readMail(
    Buffer.from(`From: dana@alder.example\nSubject: Re: Scanner\nContent-Type: ${mime}\n\n${body}`),
  );
}

const listWords = (text) => (text.match(/word\d+x/g) ?? []).sort();
const checkProperty = (arbitrary, predicate) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate), RUN_OPTIONS);

test('random bytes throw InvalidMailError', () =>
  checkProperty(fc.uint8Array({ maxLength: 400, size: 'max' }), (bytes) =>
    assert.rejects(readMail(bytes), InvalidMailError),
  ));

test('arbitrary header values and bodies are read', () => {
  const key = fc.constantFrom(
    'From',
    'To',
    'Subject',
    'Date',
    'References',
    'Content-Type',
    'X-Failed-Recipients',
  );
  const header = fc.tuple(key, fc.string()).map((pair) => `${pair.join(': ')}\n`);
  return checkProperty(fc.tuple(fc.array(header), fc.string({ unit: 'binary' })), async ([headers, body]) => {
    const mail = await readMail(Buffer.from(`Received: by mx\n${headers.join('')}\n${body}`));
    assert.match(mail.contentHash, /^[0-9a-f]{64}$/);
  });
});

for (const [mime, fragments] of Object.entries({
  'text/plain': TEXT_FRAGMENTS,
  'text/html': HTML_FRAGMENTS,
})) {
  test(`each word of a ${mime} body appears once in bodyHtml or quotedHtml`, () =>
    checkProperty(generateBody(fragments), async (body) => {
      const { bodyHtml, quotedHtml } = await readReply(mime, body);
      assert.deepEqual(listWords(bodyHtml + quotedHtml), listWords(body));
    }));

  test(`the opening sentence of a ${mime} body is never folded`, () =>
    checkProperty(generateBody(fragments), async (body) => {
      const lineBreak = mime === 'text/html' ? '<br>' : '\n';
      const { bodyText } = await readReply(mime, `It is still offline.${lineBreak}${body}`);
      assert.match(bodyText, /^It is still offline\./);
    }));
}

test('no output tag can run code or request a background', () =>
  checkProperty(generateBody([...HTML_FRAGMENTS, ...UNSAFE_FRAGMENTS]), async (body) => {
    const { bodyHtml, quotedHtml } = await readReply('text/html', body);
    assert.doesNotMatch(
      bodyHtml + quotedHtml,
      /<(?:script|style|form|svg|math)|<[^>]*(?: on\w+="|"javascript:|"data:|url\()/,
    );
  }));
