import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertMessageSize,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
} from '../../backend/domain/attachments.js';
import { parseInput } from '../../backend/domain/commands/defineCommand.js';
import {
  MAX_ADDRESS_COUNT,
  MAX_MESSAGE_TEXT_LENGTH,
  messageCommands,
} from '../../backend/domain/commands/messages.js';
import { extractText } from '../../backend/domain/mailHtml.js';
import { buildMessage, buildPreview } from '../../backend/domain/messages.js';
import { getSendChanges, renderTextAsHtml } from '../../backend/domain/outboundMessages.js';
import { findDefaultSource, getReplyRecipients } from '../../backend/domain/replyRecipients.js';
import { buildTicket } from '../../backend/domain/tickets.js';
import { getDraftKey, restoreDraft, splitAddresses } from '../../frontend/src/services/replyDrafts.js';

const DESK = 'desk@msp.example';
const PAT = 'pat@alder.example';
const LEE = 'lee@alder.example';
const CLIENT_MAIL = buildMessage({ from: PAT, to: [DESK], cc: [LEE] });
const LARGEST_FILE = { id: 'f', fileName: 'a.zip', mime: 'application/zip', sizeBytes: MAX_ATTACHMENT_BYTES };

function getRecipients(mode, source, { ticket = {}, contacts = [] } = {}) {
  return getReplyRecipients({ mode, source, ticket, contacts, deskAddress: DESK });
}

test('Reply goes to the sender alone', () => {
  assert.deepEqual(getRecipients('reply', CLIENT_MAIL), { to: [PAT], cc: [] });
});

test('Reply All lists each address once and omits the desk in any case or subaddress', () => {
  const source = { ...CLIENT_MAIL, to: ['Desk+vip@MSP.example', PAT], cc: [LEE, LEE.toUpperCase()] };

  assert.deepEqual(getRecipients('replyAll', source), { to: [PAT], cc: [LEE] });
});

test('a reply to our own message goes to its recipients', () => {
  const source = buildMessage({ direction: 'out', from: DESK, to: [PAT], cc: [LEE] });

  assert.deepEqual(getRecipients('replyAll', source), { to: [PAT], cc: [LEE] });
});

test("the ticket's contacts are copied unless archived", () => {
  const contacts = [{ email: PAT }, { email: LEE }, { email: 'left@alder.example', archived: true }];

  assert.deepEqual(getRecipients('reply', CLIENT_MAIL, { contacts }), { to: [PAT], cc: [LEE] });
});

test('a forward starts with no recipient', () => {
  assert.deepEqual(getRecipients('forward', CLIENT_MAIL, { contacts: [{ email: PAT }] }), { to: [], cc: [] });
});

test('a ticket with no mail is answered to its requester', () => {
  assert.deepEqual(getRecipients('reply', null, { ticket: { requester: { address: PAT } } }).to, [PAT]);
});

test('the default source is the newest mail from a person', () => {
  const messages = [
    { id: 'older', kind: 'mail', sentAt: 1 },
    { id: 'newer', kind: 'mail', sentAt: 2 },
    { id: 'forward', kind: 'forward', sentAt: 3 },
    { id: 'auto-reply', kind: 'mail', automatic: 'auto-reply', sentAt: 4 },
  ];

  assert.equal(findDefaultSource(messages).id, 'newer');
});

test('pasted recipients lose their names and separators', () => {
  assert.deepEqual(splitAddresses(`"Moss, Pat" <${PAT}>; LEE@alder.example,\n${PAT},`), [PAT, LEE]);
});

function restoreOver(existingDraft) {
  const drafts = new Map([[getDraftKey('t'), existingDraft]]);
  const deviceValues = {
    getValue: (key) => drafts.get(key),
    setValue: (key, draft) => drafts.set(key, draft),
  };
  restoreDraft(deviceValues, {
    ticketId: 't',
    to: [PAT],
    cc: [],
    text: 'First',
    attachments: [LARGEST_FILE],
  });
  return drafts.get(getDraftKey('t'));
}

test('restoring a message keeps what was drafted since', () => {
  assert.equal(restoreOver({ text: 'Second' }).text, 'First\n\nSecond');
});

test('restoring a message twice repeats neither its text nor its files', () => {
  const draft = restoreOver(undefined);

  assert.deepEqual(restoreOver(draft), draft);
});

test('a truncated preview ends in an ellipsis, within 160 characters', () => {
  assert.equal(buildPreview('x'.repeat(161)), `${'x'.repeat(159)}…`);
});

test('a ticket remembers its latest 50 pairs of replying member and day', () => {
  const repliedOn = Array.from({ length: 50 }, (_, index) => `member${index}_2030-01-01`);
  const message = buildMessage({ kind: 'reply', authorId: 'tess', sentAt: Date.UTC(2030, 0, 2) });

  const changes = getSendChanges(buildTicket({ repliedOn }, 0), message, { timeZone: 'UTC' });

  assert.deepEqual(changes.repliedOn, [...repliedOn.slice(1), 'tess_2030-01-02']);
});

test('a URL becomes a link without its trailing punctuation', () => {
  assert.equal(
    renderTextAsHtml('See https://a.example/?x=1&y=2.'),
    '<div>See <a href="https://a.example/?x=1&amp;y=2">https://a.example/?x=1&amp;y=2</a>.</div>',
  );
});

test('any text renders as that text, with no markup of its own', () => {
  const fragments = ['<', '>', '&', '&lt;', '"', "'", ' ', '\n', 'https://', 'a', '<img onerror=', '</div>'];
  const texts = fc.array(fc.constantFrom(...fragments), { maxLength: 30 }).map((parts) => parts.join(''));

  const property = fc.property(texts, (text) => {
    const content = renderTextAsHtml(text)
      .replace(/^<div>|<\/div>$|<a href="https:[^"<>\s]*">|<\/a>/g, '')
      .replaceAll('<br />', '\n');
    assert.doesNotMatch(content, /[<>]/);
    assert.equal(extractText(content).replaceAll('\u00A0', ' '), text);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('the default message limit fits one file of the largest size, and not two', () => {
  const workspace = { maxMessageMegabytes: 35 };

  assert.doesNotThrow(() => assertMessageSize([LARGEST_FILE], workspace));
  assert.throws(() => assertMessageSize([LARGEST_FILE, LARGEST_FILE], workspace), { code: 'too-large' });
});

const INVALID_INPUTS = [
  ['no text and no file', 'text', { text: ' ' }],
  ['too much text', 'text', { text: 'a'.repeat(MAX_MESSAGE_TEXT_LENGTH + 1) }],
  ['no recipient', 'to', { to: [] }],
  ['too many recipients', 'cc', { cc: Array(MAX_ADDRESS_COUNT + 1).fill(PAT) }],
  ['too many files', 'attachments', { attachments: Array(MAX_ATTACHMENT_COUNT + 1).fill(LARGEST_FILE) }],
  [
    'an oversized file',
    'attachments.0.sizeBytes',
    { attachments: [{ ...LARGEST_FILE, sizeBytes: MAX_ATTACHMENT_BYTES + 1 }] },
  ],
];

for (const [description, field, fields] of INVALID_INPUTS) {
  test(`a reply with ${description} is refused`, () => {
    const input = { id: 'm', ticketId: 't', text: 'Hello', ...fields };

    assert.throws(() => parseInput(messageCommands.send.schema, input), { field });
  });
}
