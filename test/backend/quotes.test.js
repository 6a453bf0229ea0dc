import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quoteCommands } from '../../backend/domain/commands/quotes.js';
import { DAY_MS } from '../../backend/domain/dates.js';
import { queryRecentProducts } from '../../backend/domain/queries/salesDocuments.js';
import { agreementRoutes } from '../../backend/routes/agreement.routes.js';
import { contractRoutes } from '../../backend/routes/contract.routes.js';
import { invoiceRoutes } from '../../backend/routes/invoice.routes.js';
import { quoteRoutes } from '../../backend/routes/quote.routes.js';
import { listAlertTitles } from '../support/alerts.js';
import {
  buildLine,
  buildQuoteInput,
  createSentQuote,
  LARGEST_DOCUMENT_FIELDS,
  readPdf,
} from '../support/sales.js';
import { startSalesBackend } from '../support/salesBackend.js';

const { smtp, createWorkspace } = await startSalesBackend();

function rejectRecipient() {
  throw Object.assign(new Error('No such user'), { responseCode: 550 });
}

test('the server sets the number, total and status, whatever the input claims', async () => {
  const workspace = await createWorkspace();
  const input = buildQuoteInput({ number: 7, total: '1.00', status: 'accepted' });

  await workspace.run('sales', quoteCommands.create, input);

  const { number, total, totalCents, status } = await workspace.get(`quotes/${input.id}`);
  assert.deepEqual([number, total, totalCents, status], [1001, '330.00', 33000, 'draft']);
});

for (const memberKey of ['lead', 'tech', 'viewer']) {
  test(`a ${memberKey} is refused every sales command`, async () => {
    const workspace = await createWorkspace();
    for (const { command } of [...quoteRoutes, ...invoiceRoutes, ...contractRoutes, ...agreementRoutes]) {
      await assert.rejects(workspace.run(memberKey, command, {}), { code: 'forbidden' }, command.name);
    }
  });
}

for (const [description, fields, field] of [
  ['no lines', { lines: [] }, 'lines'],
  ['201 lines', { lines: Array(201).fill(buildLine()) }, 'lines'],
  ['a quantity of zero', { lines: [buildLine({ qty: 0 })] }, 'lines.0.qty'],
  ['the quantity 1,2,3', { lines: [buildLine({ qty: '1,2,3' })] }, 'lines.0.qty'],
  ['a negative price', { lines: [buildLine(), buildLine({ unitPrice: '-1' })] }, 'lines.1.unitPrice'],
  ['a total over the limit', { lines: [buildLine({ qty: 1000, unitPrice: 1e9 })] }, 'lines'],
  ['an unknown client', { clientId: 'missing' }, 'clientId'],
  ['an unknown contact', { contactId: 'missing' }, 'contactId'],
]) {
  test(`a quote with ${description} is refused on ${field}`, async () => {
    const workspace = await createWorkspace();
    await assert.rejects(workspace.run('sales', quoteCommands.create, buildQuoteInput(fields)), { field });
  });
}

test('a sent quote can be neither edited nor deleted', async () => {
  const workspace = await createWorkspace();
  const id = await createSentQuote(workspace);

  await assert.rejects(workspace.run('sales', quoteCommands.update, buildQuoteInput({ id })), {
    code: 'not-draft',
  });
  await assert.rejects(workspace.run('sales', quoteCommands.delete, { id }), { code: 'not-draft' });
});

test('a product is suggested once, at its latest price', async () => {
  const workspace = await createWorkspace();
  await workspace.run('sales', quoteCommands.create, buildQuoteInput());

  const lines = [buildLine({ desc: 'ACCESS  point', unitPrice: 120 })];
  await workspace.run('sales', quoteCommands.create, buildQuoteInput({ lines }));

  assert.deepEqual(
    (await workspace.list('products')).map(({ unitPrice }) => unitPrice),
    ['120.00'],
  );
});

test('only the 200 most recently used products are suggested', async () => {
  const workspace = await createWorkspace();
  const { lines } = LARGEST_DOCUMENT_FIELDS;
  await workspace.run('sales', quoteCommands.create, buildQuoteInput(), { now: Date.now() - DAY_MS });
  await workspace.run('sales', quoteCommands.create, buildQuoteInput({ lines }));

  const products = await (await workspace.openScope()).store.find(queryRecentProducts());

  assert.deepEqual(new Set(products.map(({ desc }) => desc)), new Set(lines.map(({ desc }) => desc)));
});

test('a quote whose validity has passed cannot be sent', async () => {
  const workspace = await createWorkspace();
  await assert.rejects(createSentQuote(workspace, { validUntil: '2020-01-01' }), { code: 'expired' });
});

test('a quote valid for over two years cannot be sent', async () => {
  const workspace = await createWorkspace();
  await assert.rejects(createSentQuote(workspace, { validUntil: '9999-12-31' }), { message: /two years/ });
});

test('the mail carries the PDF, and replies go to its sender', async () => {
  const workspace = await createWorkspace();
  const id = await createSentQuote(workspace);

  await workspace.drainJobs();

  const [{ subject, attachments, replyTo }] = smtp.mails;
  assert.equal(subject, 'Quote Q-1001 from Test MSP: Wi-Fi refresh');
  assert.equal(attachments[0].filename, 'Quote-Q-1001.pdf');
  assert.equal(replyTo[0].address, workspace.members.sales.email);
  assert.equal((await workspace.get(`quotes/${id}`)).deliveries.contact.state, 'sent');
});

test('a total in a currency without a minor unit is mailed as stored', async () => {
  const workspace = await createWorkspace({ currency: 'JPY' });
  await createSentQuote(workspace, { lines: [buildLine({ qty: 1, unitPrice: '105' })] });

  await workspace.drainJobs();

  assert.match(smtp.mails[0].text, /¥115\.5,/);
});

test('a line break in a title adds no mail header', async () => {
  const workspace = await createWorkspace();
  await createSentQuote(workspace, { title: 'Refresh\r\nX-Injected: yes' });

  await workspace.drainJobs();

  assert.ok(smtp.mails[0].headers.every(({ key }) => key !== 'x-injected'));
});

test('a refused mail is shown on the quote and alerts its sender', async () => {
  const workspace = await createWorkspace();
  smtp.hooks.onRecipient = rejectRecipient;
  const id = await createSentQuote(workspace);

  await workspace.drainJobs();

  const { state, error } = (await workspace.get(`quotes/${id}`)).deliveries.contact;
  assert.deepEqual([state, error.code], ['failed', 'rejected']);
  assert.deepEqual(await listAlertTitles(workspace), ['Quote Q-1001 to Dana Whitlock']);
});

test('a job that stopped after the mail body started is reported as uncertain and not repeated', async () => {
  const workspace = await createWorkspace();
  const id = await createSentQuote(workspace);
  const job = (await workspace.list('jobs')).find(({ type }) => type === 'sales.deliverDocument');
  await workspace.seed({ [`jobs/${job.id}`]: { ...job, mailBodyStarted: true } });

  await workspace.drainJobs();

  assert.equal((await workspace.get(`quotes/${id}`)).deliveries.contact.error.code, 'uncertain');
  assert.equal(smtp.mails.length, 0);
});

test('sending again before the first mail has left gives one mail', async () => {
  const workspace = await createWorkspace();
  const id = await createSentQuote(workspace);

  await workspace.run('sales', quoteCommands.send, { id, contactId: 'dana' });
  await workspace.drainJobs();

  assert.equal(smtp.mails.length, 1);
});

test('a quote withdrawn before its mail has left is not mailed', async () => {
  const workspace = await createWorkspace();
  const id = await createSentQuote(workspace);

  await workspace.run('sales', quoteCommands.withdraw, { id });
  await workspace.drainJobs();

  assert.equal(smtp.mails.length, 0);
});

test('a revision is a new draft with the same lines', async () => {
  const workspace = await createWorkspace();
  const id = await createSentQuote(workspace);

  await workspace.run('sales', quoteCommands.revise, { id, revisionId: 'revision' });

  const { status, number, total, revisesId } = await workspace.get('quotes/revision');
  assert.deepEqual([status, number, total, revisesId], ['draft', 1002, '330.00', id]);
});

test('a decision given by phone names who recorded it and alerts the author', async () => {
  const workspace = await createWorkspace();
  const id = await createSentQuote(workspace);

  await workspace.run('admin', quoteCommands.recordDecision, { id, status: 'accepted', name: 'Dana' });

  assert.equal((await workspace.get(`quotes/${id}`)).decision.recordedById, workspace.members.admin.id);
  assert.deepEqual(await listAlertTitles(workspace), ['Quote Q-1001 was accepted']);
});

test('the sweep expires a quote after its last valid day', async () => {
  const workspace = await createWorkspace();
  const id = await createSentQuote(workspace);

  await workspace.sweep(Date.now() + 32 * DAY_MS);

  const { status, timeline } = await workspace.get(`quotes/${id}`);
  assert.equal(status, 'expired');
  assert.deepEqual(
    timeline.map(({ type }) => type),
    ['created', 'sent', 'expired'],
  );
});

test('a PDF of 200 lines keeps every line and repeats the table header', async () => {
  const workspace = await createWorkspace();
  const lines = Array.from({ length: 200 }, (_, index) => buildLine({ desc: `Part${index}end` }));
  const id = await createSentQuote(workspace, { lines });

  const { text, totalPages } = await readPdf(
    (await workspace.run('sales', quoteCommands.getPdf, { id })).base64,
  );

  assert.deepEqual(
    lines.filter(({ desc }) => !text.includes(desc)),
    [],
  );
  assert.ok(text.includes(`Page ${totalPages} of ${totalPages}`));
  assert.ok(text.match(/UNIT PRICE/g).length >= totalPages - 1);
});

test('a PDF keeps accented, Greek and Cyrillic names', async () => {
  const names = { clientName: 'Οδοντιατρείο Αθηνών', contactName: 'Дарья Щербакова' };
  const workspace = await createWorkspace(names);
  const id = await createSentQuote(workspace, { title: 'Łódź Nguyễn café' });

  const { text } = await readPdf((await workspace.run('sales', quoteCommands.getPdf, { id })).base64);

  for (const name of [...Object.values(names), 'Łódź Nguyễn café']) assert.ok(text.includes(name), name);
});

test("a quote's PDF states the day on which it was first sent", async () => {
  const workspace = await createWorkspace();
  const id = await createSentQuote(
    workspace,
    { validUntil: '2031-03-31' },
    { now: Date.UTC(2031, 2, 3, 12) },
  );

  const { text } = await readPdf((await workspace.run('sales', quoteCommands.getPdf, { id })).base64);

  assert.match(text, /ISSUED[^]*\b3 March 2031/);
});
