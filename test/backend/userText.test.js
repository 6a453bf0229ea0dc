import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { agreementCommands } from '../../backend/domain/commands/agreements.js';
import { assetCommands } from '../../backend/domain/commands/assets.js';
import { clientCommands } from '../../backend/domain/commands/clients.js';
import { importCommands } from '../../backend/domain/commands/imports.js';
import { searchCommands } from '../../backend/domain/commands/search.js';
import { workspaceCommands } from '../../backend/domain/commands/workspace.js';
import { formatCsv } from '../../backend/services/csv.js';
import { createSentAgreement, createSentQuote, getMailedLink, postForm, readPdf } from '../support/sales.js';
import { startSalesBackend } from '../support/salesBackend.js';

const { smtp, createWorkspace } = await startSalesBackend();

const HEADER_TEXT = 'Dana", <kim@birch.example>\r\nX-Injected: yes';
const MARKUP_TEXT = '"><em>x</em>';
const PDF_TEXT = ') Tj \\( 3x9 -> <b>';

const listHeaderKeys = (mail) => mail.headers.map(({ key }) => key);

test('a line break in the desk name adds no mail header', async () => {
  const workspace = await createWorkspace({ deskName: HEADER_TEXT });
  await workspace.run('admin', workspaceCommands.sendTestMail, {});

  await workspace.drainJobs();

  assert.ok(!listHeaderKeys(smtp.mails[0]).includes('x-injected'));
});

test("a contact's name adds no mail header or recipient", async () => {
  const workspace = await createWorkspace({ contactName: HEADER_TEXT });
  await createSentQuote(workspace);

  await workspace.drainJobs();

  assert.ok(!listHeaderKeys(smtp.mails[0]).includes('x-injected'));
  assert.deepEqual(smtp.mails[0].recipients, [(await workspace.get('contacts/dana')).email]);
});

test('markup in an agreement is escaped in its mails and on its pages', async () => {
  const workspace = await createWorkspace();
  const signers = [{ name: MARKUP_TEXT, email: 'dana@alder.example' }];
  await createSentAgreement(workspace, { title: MARKUP_TEXT, text: MARKUP_TEXT, signers });
  await workspace.drainJobs();
  const link = getMailedLink(smtp.mails[0]);

  const pages = [];
  for (const post of [{ action: 'view' }, { action: 'accept', name: MARKUP_TEXT }]) {
    pages.push(await (await postForm(link, post)).text());
  }
  await workspace.drainJobs();

  for (const html of [...pages, ...smtp.mails.map((mail) => mail.html)]) {
    assert.ok(html.includes('&lt;em&gt;') && !html.includes('<em>'));
  }
});

test("an agreement's text is literal in its PDF", async () => {
  const workspace = await createWorkspace();
  const id = await createSentAgreement(workspace, { text: PDF_TEXT });

  const { base64 } = await workspace.run('sales', agreementCommands.getPdf, { id });

  assert.ok((await readPdf(base64)).text.includes(PDF_TEXT));
});

test("an asset's name is literal on its printed label", async () => {
  const workspace = await createWorkspace();
  await workspace.run('tech', assetCommands.create, { id: 'asset', clientId: 'alder', name: PDF_TEXT });

  const { base64 } = await workspace.run('tech', assetCommands.renderLabels, { paper: 'a4' });

  const { text } = await readPdf(base64);
  assert.ok(text.includes(PDF_TEXT), text);
});

for (const name of ['C++ (EU) [a-z]*', 'terms.oak `it` __name__', 'constructor']) {
  test(`the client "${name}" is found by that text`, async () => {
    const workspace = await createWorkspace();
    await workspace.run('tech', clientCommands.create, { id: 'match', name });
    await workspace.run('tech', clientCommands.create, { id: 'other', name: 'Birch' });
    await workspace.drainJobs();

    const { groups } = await workspace.run('tech', searchCommands.query, { text: name });

    assert.deepEqual(
      groups.flatMap(({ results }) => results.map(({ record }) => record.id)),
      ['match'],
    );
  });
}

for (const cell of ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1,"a"\n=2']) {
  test(`the CSV cell ${JSON.stringify(cell)} stays one text cell`, async () => {
    const { data } = Papa.parse(await formatCsv(['Name', 'Tier'], [[cell, 'Gold']]));

    assert.deepEqual(data[1], [`'${cell}`, 'Gold']);
  });
}

test('a client name that looks like a formula is exported as text', async () => {
  const workspace = await createWorkspace({ clientName: '=1+1' });

  const { text } = await workspace.run('admin', importCommands.export, { type: 'clients' });

  assert.equal(Papa.parse(text).data[1][0], "'=1+1");
});
