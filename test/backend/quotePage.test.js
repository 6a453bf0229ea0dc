import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildContact } from '../../backend/domain/clients.js';
import { memberCommands } from '../../backend/domain/commands/members.js';
import { quoteCommands } from '../../backend/domain/commands/quotes.js';
import { toInstant } from '../../backend/domain/dates.js';
import { listAlertTitles } from '../support/alerts.js';
import { buildLine, createSentQuote, getMailedLink, postForm, readPdf } from '../support/sales.js';
import { startSalesBackend } from '../support/salesBackend.js';

const { smtp, pagesUrl, pageClock, createWorkspace } = await startSalesBackend();

const ACCEPTANCE = { action: 'accept', name: 'Dana Whitlock' };
const TIME_ZONE = 'Pacific/Auckland';

async function mailQuote(fields, { now, ...workspaceFields } = {}) {
  const workspace = await createWorkspace(workspaceFields);
  const id = await createSentQuote(workspace, fields, { now });
  await workspace.drainJobs();
  const [mail] = smtp.mails;
  return { workspace, id, mail, link: getMailedLink(mail), getQuote: () => workspace.get(`quotes/${id}`) };
}

const fetchText = async (url) => (await fetch(url)).text();

test('three lines of 10.10 at 5% are 31.82 on the server and in mail, page and PDF', async () => {
  const lines = Array(3).fill(buildLine({ qty: 1, unitPrice: '10.10', taxPct: 5 }));
  const { mail, link, getQuote } = await mailQuote({ lines });

  const pageHtml = await (await postForm(link, { action: 'view' })).text();
  const pdf = await readPdf(mail.attachments[0].content);

  assert.equal((await getQuote()).total, '31.82');
  for (const text of [mail.text, mail.html, pageHtml, pdf.text]) assert.match(text, /\$31\.82/);
});

test('a scanner that sends GET and HEAD to every link changes nothing', async () => {
  const { workspace, mail, getQuote } = await mailQuote();
  const quoteBefore = await getQuote();

  for (const url of `${mail.text} ${mail.html}`.match(/http[^\s"]+/g)) {
    for (const method of ['GET', 'HEAD']) {
      assert.equal((await fetch(`${url}?action=accept&name=Scanner`, { method })).status, 200);
    }
  }

  assert.deepEqual(await getQuote(), quoteBefore);
  assert.deepEqual(await listAlertTitles(workspace), []);
});

test('a press on the page marks the quote viewed, once', async () => {
  const { link, getQuote } = await mailQuote();

  await postForm(link, { action: 'view' });
  await postForm(link, { action: 'view' });

  assert.deepEqual(
    (await getQuote()).timeline.map(({ type }) => type),
    ['created', 'sent', 'viewed'],
  );
});

test('Accept posted twice at once, and again later, gives one acceptance and one alert', async () => {
  const { workspace, link, getQuote } = await mailQuote();

  await Promise.all([postForm(link, ACCEPTANCE), postForm(link, ACCEPTANCE)]);
  await postForm(link, ACCEPTANCE);

  assert.deepEqual(
    (await getQuote()).timeline.map(({ type }) => type),
    ['created', 'sent', 'accepted'],
  );
  assert.deepEqual(await listAlertTitles(workspace), ['Quote Q-1001 was accepted']);
});

test('the first decision stands, and the used link says so', async () => {
  const { link, getQuote } = await mailQuote();
  await postForm(link, { action: 'decline', name: 'Dana' });

  const response = await postForm(link, ACCEPTANCE);

  assert.match(await response.text(), /This quote was declined/);
  assert.equal((await getQuote()).status, 'declined');
});

test('a decision without a name is refused and the comment is kept', async () => {
  const { link, getQuote } = await mailQuote();

  const response = await postForm(link, { action: 'accept', name: ' ', note: 'PO 4471' });

  assert.equal(response.status, 422);
  assert.match(await response.text(), /Enter a name\.[^]*PO 4471/);
  assert.equal((await getQuote()).status, 'sent');
});

for (const [date, clockTime, expectedStatus, expectedHeading] of [
  ['2031-03-31', '23:59', 'accepted', /This quote was accepted/],
  ['2031-04-01', '00:00', 'viewed', /This quote has expired/],
]) {
  test(`valid until 31 March, Accept on ${date} at ${clockTime} leaves the quote ${expectedStatus}`, async () => {
    const now = toInstant('2031-03-01', '09:00', TIME_ZONE);
    const { link, getQuote } = await mailQuote({ validUntil: '2031-03-31' }, { timeZone: TIME_ZONE, now });
    pageClock.now = toInstant('2031-03-31', '23:50', TIME_ZONE);
    assert.match(await (await postForm(link, { action: 'view' })).text(), /Accept the quote/);
    pageClock.now = toInstant(date, clockTime, TIME_ZONE);

    const response = await postForm(link, ACCEPTANCE);

    assert.match(await response.text(), expectedHeading);
    assert.equal((await getQuote()).status, expectedStatus);
  });
}

test('revising a quote ends its link', async () => {
  const { workspace, id, link, getQuote } = await mailQuote();
  await workspace.run('sales', quoteCommands.revise, { id, revisionId: 'revision' });

  assert.equal((await postForm(link, ACCEPTANCE)).status, 410);
  assert.equal((await fetch(`${link}?format=pdf`)).status, 410);
  assert.equal((await getQuote()).status, 'withdrawn');
});

test("sending to another contact ends the first contact's link", async () => {
  const { workspace, id, link } = await mailQuote();
  await workspace.seed({
    'contacts/omar': buildContact({ clientId: 'alder', name: 'Omar', email: 'omar@alder.example' }),
  });

  await workspace.run('sales', quoteCommands.send, { id, contactId: 'omar' });

  assert.equal((await fetch(link)).status, 404);
});

test('the other sales roles are alerted when the author has left', async () => {
  const { workspace, link } = await mailQuote();
  await workspace.run('owner', memberCommands.remove, { memberId: workspace.members.sales.id });

  await postForm(link, ACCEPTANCE);

  assert.deepEqual(await listAlertTitles(workspace, 'admin'), ['Quote Q-1001 was accepted']);
});

test('an unknown link gets a plain explanation', async () => {
  const workspace = await createWorkspace();
  for (const path of ['/', '/missing/token', `/${workspace.id}/token`, '/a%2Fb/token']) {
    const response = await fetch(pagesUrl + path);
    assert.equal(response.status, 404, path);
    assert.match(await response.text(), /This link does not work/);
  }
});

test('the token is stored nowhere', async () => {
  const { workspace, link } = await mailQuote();

  const records = await Promise.all(['clientLinks', 'quotes', 'jobs', 'receipts'].map(workspace.list));

  assert.ok(!JSON.stringify(records).includes(link.split('/').pop()));
});

test('markup in any text is escaped in the mail and on the pages', async () => {
  const text = '"><em>x</em>';
  const fields = { title: text, terms: text, lines: [buildLine({ desc: text })] };
  const { mail, link } = await mailQuote(fields, { name: text, clientName: text, contactName: text });

  const htmlDocuments = [mail.html, await fetchText(link)];
  for (const post of [
    { action: 'view' },
    { action: 'other', name: text, note: text },
    { action: 'accept', name: text },
  ]) {
    htmlDocuments.push(await (await postForm(link, post)).text());
  }

  for (const html of htmlDocuments) assert.ok(html.includes('&lt;em&gt;') && !html.includes('<em>'));
});

test('a page allows no script, framing, caching or referrer', async () => {
  const { headers } = await fetch((await mailQuote()).link);

  assert.match(headers.get('content-security-policy'), /^default-src 'none'.*frame-ancestors 'none'/);
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
});

test('the link serves the PDF', async () => {
  const response = await fetch(`${(await mailQuote()).link}?format=pdf`);
  assert.equal(response.headers.get('content-type'), 'application/pdf');
});
