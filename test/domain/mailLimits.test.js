import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildInboundMessage } from '../../backend/services/inbound/buildInboundMessage.js';
import { parseHtml } from '../../backend/services/mailReader/markup/parseHtml.js';
import {
  splitPreformattedText,
  tokenizeText,
} from '../../backend/services/mailReader/markup/tokenizeText.js';
import { readMail } from '../../backend/services/mailReader/readMail.js';
import { buildRawMail } from '../support/buildMail.js';

const PORTAL_URL = 'https://portal.example/';

const readMailWith = async (fields) => readMail(await buildRawMail(fields));
const defaultMail = await readMailWith();
const buildMessageWith = (fields) => buildInboundMessage({ ...defaultMail, ...fields }, { attachments: [] });

function hasElement(node, tagName) {
  return node.tagName === tagName || (node.childNodes ?? []).some((child) => hasElement(child, tagName));
}

for (const field of ['to', 'cc', 'replyTo']) {
  test(`${field} keeps its first 100 addresses`, () => {
    const addresses = Array.from({ length: 101 }, (_, index) => `person${index}@alder.example`);

    const message = buildMessageWith({ [field]: addresses.map((address) => ({ address })) });

    assert.deepEqual(message[field], addresses.slice(0, 100));
  });
}

test('a recipient address of over 254 characters is dropped', () => {
  const to = [254, 255].map((length) => ({ address: '@alder.example'.padStart(length, 'x') }));

  assert.deepEqual(buildMessageWith({ to }).to, [to[0].address]);
});

test('a Message-ID of over 500 characters is dropped', () => {
  const isStored = (length) => buildMessageWith({ messageId: 'x'.repeat(length) }).messageId !== null;

  assert.deepEqual([500, 501].map(isStored), [true, false]);
});

for (const field of ['bodyHtml', 'quotedHtml']) {
  test(`${field} of over 100,000 characters is truncated`, () => {
    const getStoredLength = (length) => buildMessageWith({ [field]: 'x'.repeat(length) })[field].length;

    assert.equal(getStoredLength(100_000), 100_000);
    assert.ok(getStoredLength(100_001) <= 100_000);
  });
}

for (const [attribute, buildHtml] of [
  ['href', (url) => `<a href="${url}">Portal</a>`],
  ['src', (url) => `Portal <img src="${url}">`],
]) {
  test(`${attribute} of over 4,000 characters is dropped`, async () => {
    const readWithLength = (length) => readMailWith({ html: buildHtml(PORTAL_URL.padEnd(length, 'x')) });

    assert.match((await readWithLength(4000)).bodyHtml, /portal\.example/);
    assert.doesNotMatch((await readWithLength(4001)).bodyHtml, /portal\.example/);
  });
}

test('alt text is truncated to 1,000 characters', async () => {
  const { bodyHtml } = await readMailWith({ html: `<img src="${PORTAL_URL}" alt="${'x'.repeat(1001)}">` });

  assert.match(bodyHtml, /alt="x{1000}"/);
});

test('HTML of over 100,000 elements loses its formatting', () => {
  const otherElementCount = ['html', 'head', 'body', 'b'].length;
  const isFormatted = (elementCount) =>
    hasElement(parseHtml(`<b>Urgent</b>${'<br>'.repeat(elementCount - otherElementCount)}`), 'b');

  assert.deepEqual([100_000, 100_001].map(isFormatted), [true, false]);
});

test('HTML nested over 400 levels loses its formatting', () => {
  const otherLevelCount = ['html', 'body', 'b'].length;
  const isFormatted = (depth) =>
    hasElement(parseHtml(`${'<div>'.repeat(depth - otherLevelCount)}<b>Urgent</b>`), 'b');

  assert.deepEqual([400, 401].map(isFormatted), [true, false]);
});

test('plain text of over 50,000 lines is not split into lines', () => {
  const countSegments = (lineCount) => splitPreformattedText(Array(lineCount).fill('x').join('\n')).length;

  assert.deepEqual([50_000, 50_001].map(countSegments), [50_000, 1]);
});

test('a URL in a plain-text line of over 100,000 characters is not linked', () => {
  const hasLink = (length) =>
    tokenizeText(`${PORTAL_URL} `.padEnd(length, 'x')).some(({ tag }) => tag === 'a');

  assert.deepEqual([100_000, 100_001].map(hasLink), [true, false]);
});

test("a bounce's reason is truncated to 300 characters", async () => {
  const text = '550 '.padEnd(301, 'x');

  const { bounce } = await readMailWith({ from: 'mailer-daemon@relay.example', text });

  assert.equal(bounce.reason, text.slice(0, 300));
});
