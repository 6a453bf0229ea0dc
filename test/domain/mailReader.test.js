import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { InvalidMailError, readMail } from '../../backend/services/mailReader/readMail.js';
import { buildRawMail } from '../support/buildMail.js';

const SIMPLE_MAIL = 'From: dana@alder.example\r\nSubject: Scanner\r\n\r\nFirst line\r\nSecond line\r\n';

const readFields = async (fields) => readMail(await buildRawMail(fields));
const readSource = (source) => readMail(Buffer.from(source));

function readDeliveryReport(action) {
  const status = `Reporting-MTA: dns; mx.alder.example\n\nFinal-Recipient: rfc822; Kit@alder.example
Action: ${action}\nDiagnostic-Code: smtp; 550 Mailbox\n unavailable\n`;
  return readFields({
    from: 'MAILER-DAEMON@alder.example',
    attachments: [
      { contentType: 'message/delivery-status', content: status },
      { contentType: 'text/rfc822-headers', content: 'Message-ID:\n <sent@desk.example>\n' },
    ],
  });
}

describe('headers', () => {
  test('strips the brackets from message ids', async () => {
    const mail = await readFields({ messageId: '<c@x>', inReplyTo: '<b@x>', references: ['<a@x>', '<b@x>'] });
    assert.deepEqual([mail.messageId, mail.inReplyTo, mail.references], ['c@x', ['b@x'], ['a@x', 'b@x']]);
  });

  test('flattens groups into lower-case addresses', async () => {
    const { to } = await readSource(`To: Staff: Kit <KIT@Alder.example>;, undisclosed:;\r\n${SIMPLE_MAIL}`);
    assert.deepEqual(to, [{ name: 'Kit', address: 'kit@alder.example' }]);
  });

  test('returns the date in epoch milliseconds', async () => {
    const { sentAt } = await readSource(`Date: Wed, 4 Mar 2026 09:15:00 +0100\r\n${SIMPLE_MAIL}`);
    assert.equal(sentAt, Date.UTC(2026, 2, 4, 8, 15));
  });

  test('returns null for an invalid date', async () => {
    assert.equal((await readSource(`Date: soon\r\n${SIMPLE_MAIL}`)).sentAt, null);
  });

  test('removes path separators from a file name', async () => {
    const { attachments } = await readFields({ attachments: [{ filename: '../a/b.txt', content: 'x' }] });
    assert.equal(attachments[0].fileName, '.._a_b.txt');
  });
});

test('windows-1252 keeps its euro sign and curly quotes in the name, subject and body', async () => {
  const encodedWord = '=?windows-1252?Q?It=92s_=8030?=';
  const { from, subject, bodyText } = await readSource(`From: ${encodedWord} <dana@alder.example>
Subject: ${encodedWord}
Content-Type: text/plain; charset=windows-1252
Content-Transfer-Encoding: quoted-printable

It=92s =8030`);

  assert.deepEqual([from.name, subject, bodyText], Array(3).fill('It’s €30'));
});

for (const encoding of ['utf8', 'latin1']) {
  test(`${encoding} text with no declared charset is readable`, async () => {
    const { bodyText } = await readMail(Buffer.from('From: dana@alder.example\n\nGrüße', encoding));
    assert.equal(bodyText, 'Grüße');
  });
}

describe('reads a saved file like the original', () => {
  const sources = {
    'with a BOM': `\uFEFF${SIMPLE_MAIL}`,
    'with leading blank lines': `\r\n\r\n${SIMPLE_MAIL}`,
    'with an mbox separator': `From dana@alder.example Wed Mar  4 08:15:00 2026\n${SIMPLE_MAIL}`,
    'with LF line endings': SIMPLE_MAIL.replaceAll('\r', ''),
    'with CR line endings': SIMPLE_MAIL.replaceAll('\n', ''),
    'with a trace header': `Received: by mx.desk.example\r\n${SIMPLE_MAIL}`,
  };
  for (const [name, source] of Object.entries(sources)) {
    test(name, async () => assert.deepEqual(await readSource(source), await readSource(SIMPLE_MAIL)));
  }
});

describe('throws InvalidMailError', () => {
  const sources = {
    'for no bytes': '',
    'for JSON': '{"from": "a@x.example"}',
    'for a note': 'Subject: milk\n\nBuy it',
  };
  for (const [name, source] of Object.entries(sources)) {
    test(name, () => assert.rejects(readSource(source), InvalidMailError));
  }
});

describe('contentHash', () => {
  const changes = {
    subject: { subject: 'Other' },
    body: { text: 'Other' },
    attachments: { attachments: [{ filename: 'a.bin', content: 'x' }] },
  };
  for (const [name, fields] of Object.entries(changes)) {
    test(`changes with the ${name}`, async () => {
      assert.notEqual((await readFields(fields)).contentHash, (await readFields()).contentHash);
    });
  }
});

describe('automatic', () => {
  const generated = { 'Auto-Submitted': 'auto-generated' };
  const cases = [
    ['an auto-replied header', { headers: { 'Auto-Submitted': 'auto-replied' } }, 'autoReply'],
    [
      'an Exchange absence notice',
      { subject: 'Automatische Antwort: Scanner', headers: generated },
      'autoReply',
    ],
    ['a backup report', { subject: 'Backup failed', headers: { ...generated, Precedence: 'bulk' } }, null],
    [
      'a threaded monitoring update',
      { subject: 'Re: Disk full', inReplyTo: 'a@x', headers: generated },
      null,
    ],
    ['a request about absence', { subject: 'Out of office: please set mine' }, null],
    ['a request about auto-replies', { subject: 'Automatic reply: not working' }, null],
    ['a bounce that a person forwards', { subject: 'Undeliverable: Invoice' }, null],
    ["a postmaster's own mail", { from: 'postmaster@alder.example', subject: 'New MX records' }, null],
  ];
  for (const [name, fields, expected] of cases) {
    test(`is ${expected} for ${name}`, async () =>
      assert.equal((await readFields(fields)).automatic, expected));
  }
});

describe('delivery reports', () => {
  test('reads a failure', async () => {
    assert.deepEqual((await readDeliveryReport('failed')).bounce, {
      originalMessageIds: ['sent@desk.example'],
      originalReferences: [],
      recipients: ['kit@alder.example'],
      reason: '550 Mailbox unavailable',
      isPermanent: true,
    });
  });

  test('does not treat a delay as permanent', async () => {
    assert.equal((await readDeliveryReport('delayed')).bounce.isPermanent, false);
  });

  test('treats a successful delivery as an auto-reply', async () => {
    const { automatic, bounce } = await readDeliveryReport('delivered');
    assert.deepEqual({ automatic, bounce }, { automatic: 'autoReply', bounce: null });
  });

  test('reads a failure that has no status part', async () => {
    const text =
      'Cannot deliver to <kit@alder.example>.\n550 Unknown user\n\nMessage-ID: <sent@desk.example>\n';
    assert.deepEqual((await readFields({ from: 'mailer-daemon@alder.example', text })).bounce, {
      originalMessageIds: ['sent@desk.example'],
      originalReferences: [],
      recipients: ['kit@alder.example'],
      reason: '550 Unknown user',
      isPermanent: true,
    });
  });
});
