import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { agreementCommands } from '../../backend/domain/commands/agreements.js';
import { DAY_MS } from '../../backend/domain/dates.js';
import { listAlertTitles } from '../support/alerts.js';
import {
  buildAgreementInput,
  createSentAgreement,
  getMailedLink,
  postForm,
  readPdf,
} from '../support/sales.js';
import { startSalesBackend } from '../support/salesBackend.js';

const { smtp, pageClock, createWorkspace } = await startSalesBackend();

const { signers: SIGNERS, text: TEXT } = buildAgreementInput();
const TEXT_HASH = createHash('sha256').update(TEXT).digest('hex');

const postSignature = (link, name) => postForm(link, { action: 'accept', name });

/** Returns the signers' `links` in order, and empties the mailbox. */
async function mailAgreement() {
  const workspace = await createWorkspace();
  const id = await createSentAgreement(workspace);
  await workspace.drainJobs();
  const mails = smtp.mails.splice(0);
  const links = SIGNERS.map(({ email }) =>
    getMailedLink(mails.find(({ recipients }) => recipients.includes(email))),
  );
  return { workspace, id, links, getAgreement: () => workspace.get(`agreements/${id}`) };
}

for (const [description, fields, field] of [
  ['no signers', { signers: [] }, 'signers'],
  ['11 signers', { signers: Array(11).fill(SIGNERS[0]) }, 'signers'],
  ['a repeated address', { signers: [SIGNERS[0], SIGNERS[0]] }, 'signers.1.email'],
  ['an unknown contract', { contractId: 'missing' }, 'contractId'],
]) {
  test(`an agreement with ${description} is refused on ${field}`, async () => {
    const workspace = await createWorkspace();
    await assert.rejects(workspace.run('sales', agreementCommands.create, buildAgreementInput(fields)), {
      field,
    });
  });
}

test('the text is frozen once sent', async () => {
  const { workspace, id } = await mailAgreement();
  const edit = buildAgreementInput({ id, text: 'Changed' });
  await assert.rejects(workspace.run('sales', agreementCommands.update, edit), { code: 'not-draft' });
});

test("a signature keeps name, time and the text's hash, for its own signer only", async () => {
  const { links, getAgreement } = await mailAgreement();
  pageClock.now = Date.now();

  await postSignature(links[1], 'O. Haddad');

  const { status, signers } = await getAgreement();
  assert.deepEqual([status, signers[0].status, signers[1].status], ['out', 'pending', 'signed']);
  assert.deepEqual(
    [signers[1].signedName, signers[1].at, signers[1].textHash],
    ['O. Haddad', pageClock.now, TEXT_HASH],
  );
});

test('two signers at the same moment are both recorded, with one notice', async () => {
  const { workspace, links, getAgreement } = await mailAgreement();

  await Promise.all([postSignature(links[0], 'Dana'), postSignature(links[1], 'Omar')]);

  const { status, signers } = await getAgreement();
  assert.deepEqual([status, ...signers.map(({ signedName }) => signedName)], ['complete', 'Dana', 'Omar']);
  assert.deepEqual(await listAlertTitles(workspace), ['Agreement A-1001 was signed']);
});

test('on completion the signers and the author get the record of signatures', async () => {
  const { workspace, links } = await mailAgreement();
  await postSignature(links[0], 'Δανάη Λευκού');
  await postSignature(links[1], 'Омар Хаддад');

  await workspace.drainJobs();

  const expectedAddresses = [...SIGNERS, workspace.members.sales].map(({ email }) => email);
  assert.deepEqual(smtp.mails.flatMap(({ recipients }) => recipients).sort(), expectedAddresses);
  const { text } = await readPdf(smtp.mails[0].attachments[0].content);
  for (const expected of [TEXT, 'Δανάη Λευκού', 'Омар Хаддад', TEXT_HASH])
    assert.ok(text.includes(expected), expected);
});

test('a name that every PDF font lacks stays exact in the signed copy', async () => {
  const { workspace, links } = await mailAgreement();
  await postSignature(links[0], 'አበበ');
  await postSignature(links[1], 'Omar');

  await workspace.drainJobs();

  const [mail] = smtp.mails;
  assert.match(mail.text, /Signed as: አበበ; Omar/);
  assert.match((await readPdf(mail.attachments[0].content)).text, /U\+12A0\s+U\+1260\s+U\+1260/);
});

test('one decline voids the agreement for everyone', async () => {
  const { workspace, links, getAgreement } = await mailAgreement();

  await postForm(links[0], { action: 'decline', name: 'Dana' });

  assert.equal((await postSignature(links[1], 'Omar')).status, 410);
  assert.equal((await getAgreement()).status, 'void');
  assert.deepEqual(await listAlertTitles(workspace), ['Agreement A-1001 was declined']);
});

test('a signer cannot decline after signing', async () => {
  const { links, getAgreement } = await mailAgreement();
  await postSignature(links[0], 'Dana');

  await postForm(links[0], { action: 'decline', name: 'Dana' });

  assert.equal((await getAgreement()).signers[0].status, 'signed');
});

test('a reminder goes only to those who have not signed', async () => {
  const { workspace, id, links } = await mailAgreement();
  await postSignature(links[0], 'Dana');

  await workspace.run('sales', agreementCommands.resend, { id, recipientIds: ['signer0', 'signer1'] });
  await workspace.drainJobs();

  assert.deepEqual(
    smtp.mails.map(({ recipients, subject }) => [...recipients, subject]),
    [['omar@alder.example', 'Reminder to sign: Service agreement']],
  );
});

test('a voided agreement cannot be signed', async () => {
  const { workspace, id, links } = await mailAgreement();

  await workspace.run('sales', agreementCommands.void, { id });

  assert.match(await (await postSignature(links[0], 'Dana')).text(), /This agreement is void/);
});

test('a signing link expires after 30 days', async () => {
  const { links } = await mailAgreement();
  pageClock.now = Date.now() + 30 * DAY_MS;

  assert.match(await (await postSignature(links[0], 'Dana')).text(), /This link has expired/);
});
