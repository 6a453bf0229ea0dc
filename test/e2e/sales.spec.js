import { AxeBuilder } from '@axe-core/playwright';
import { quoteCommands } from '../../backend/domain/commands/quotes.js';
import {
  buildLine,
  buildQuoteInput,
  buildUnbilledEntry,
  createSentQuote,
  getMailedLink,
  seedSalesClient,
} from '../support/sales.js';
import { expect, getVisibleText, test, waitForMails } from './fixtures.js';
import { getButton } from './locators.js';

const LINE_LABELS = ['Product or service', 'Quantity', 'Unit price', 'Tax %'];

const getLine = (page, number) => page.getByRole('group', { name: `Line ${number}`, exact: true });
const expectText = (page, text) =>
  expect(getVisibleText(page, text, { exact: true }).first()).toBeVisible({ timeout: 30_000 });

async function chooseOption(page, fieldLabel, optionName) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

async function startRecord(page, buttonName, title) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await chooseOption(page, 'Client', 'Alder Dental');
  await page.getByLabel('Title').fill(title);
}

async function fillLine(page, number, values) {
  for (const [index, value] of values.entries())
    await getLine(page, number).getByLabel(LINE_LABELS[index]).fill(value);
}

test('acceptance 11: a quote of 380.00 is sent, and its acceptance shows in the app', async ({
  workspace,
  openApp,
  openDevice,
}) => {
  const contactAddress = await seedSalesClient(workspace);
  const { page } = await openApp('sales', '/sales');
  await startRecord(page, 'New quote', 'Wi-Fi refresh');
  await fillLine(page, 1, ['Access point', '3', '100', '10']);
  await getButton(page, 'Add line').click();
  await fillLine(page, 2, ['Setup', '1', '50', '0']);
  await expectText(page, '$380.00');

  await getButton(page, 'Save draft').click();
  await getButton(page, 'Send quote').click();
  await chooseOption(page, 'To', 'Dana Whitlock');
  await getButton(page, 'Send').click();

  const [mail] = await waitForMails(contactAddress);
  const { page: clientPage } = await openDevice({ javaScriptEnabled: false });
  await clientPage.goto(getMailedLink(mail));
  await getButton(clientPage, 'View the quote').click();
  await expect(clientPage.getByRole('row', { name: 'Total $380.00' })).toBeVisible();
  await expectText(page, 'Viewed');
  await clientPage.getByLabel('Your full name').fill('Dana Whitlock');
  await getButton(clientPage, 'Accept the quote').click();

  await expect(clientPage.getByRole('heading', { name: 'This quote was accepted' })).toBeVisible();
  await expectText(page, 'Accepted');
  await expectText(page, 'Accepted by Dana Whitlock');
});

test('acceptance 12: a viewer who opens a Sales link is told it is not for their role', async ({
  openApp,
}) => {
  const { page } = await openApp('viewer', '/sales');
  await expectText(page, 'Not available for your role');

  await page.goto('/quotes/new');
  await expectText(page, 'Not available for your role');
});

test('the editor reads decimal commas, rounds once and marks bad amounts without losing them', async ({
  workspace,
  openApp,
}) => {
  await seedSalesClient(workspace);
  const lines = [buildLine({ desc: 'Patch lead', unitPrice: '10.10', taxPct: 5 })];
  await workspace.run('sales', quoteCommands.create, buildQuoteInput({ lines }));
  const { page } = await openApp('sales', '/quotes/new');

  await fillLine(page, 1, ['Cable', '1,5', '12,90']);
  await expectText(page, '$19.35');

  await fillLine(page, 1, ['Cable', '0', '-5', '1,2,3']);
  await getButton(page, 'Save draft').click();
  await expect(getLine(page, 1).getByRole('alert')).toHaveText([
    'Must be above zero.',
    'Cannot be negative.',
    'Enter a number.',
  ]);
  await expect(getLine(page, 1).getByLabel('Tax %')).toHaveValue('1,2,3');

  await getButton(page, 'Remove Line 1').click();
  await expectText(page, 'Add at least one line.');

  for (const number of [1, 2, 3]) {
    await getButton(page, 'Add line').click();
    await getButton(getLine(page, number), 'Patch lead · $10.10').click();
  }
  await expectText(page, '$31.82');
});

test('a quote written offline survives a restart and is numbered on reconnect', async ({
  workspace,
  openApp,
}) => {
  await seedSalesClient(workspace);
  const { page, goOffline, goOnline } = await openApp('sales', '/sales');
  await startRecord(page, 'New quote', 'Written offline');
  await goOffline();
  await fillLine(page, 1, ['Access point', '2', '123.45']);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('123.45');

  await page.reload();
  await expectText(page, '$246.90');
  await getButton(page, 'Save draft').click();
  await expect(page.getByRole('button', { name: 'Send quote' })).toBeDisabled();
  await goOnline();

  await expectText(page, 'Quote Q-1001');
  await expect(page.getByRole('button', { name: 'Send quote' })).toBeEnabled();
  await page.goto('/quotes/new');
  await expectText(page, 'Access point · $123.45');
  await expect(page.getByLabel('Title')).toBeEmpty();
});

test('a full quote takes no more lines, and edits made while it is sent become a new draft', async ({
  workspace,
  openApp,
}) => {
  await seedSalesClient(workspace);
  const input = buildQuoteInput({ lines: Array(200).fill(buildLine()) });
  await workspace.run('sales', quoteCommands.create, input);
  const { page } = await openApp('sales', `/quotes/${input.id}/edit`);
  await page.getByLabel('Title').fill('Late change');
  await getButton(page, 'Add line').click();
  await expectText(page, 'Use at most 200 lines.');

  await workspace.run('admin', quoteCommands.send, { id: input.id, contactId: 'dana' });
  await expectText(page, /has been sent and cannot be changed/);
  await getButton(page, 'Save as a copy').click();

  await expectText(page, 'Quote Q-1002');
  await expectText(page, 'Late change');
  await expectText(page, '$66,000.00');
});

test('a quote accepted by phone is invoiced, sent and marked paid', async ({ workspace, openApp }) => {
  await seedSalesClient(workspace);
  const { page } = await openApp('sales', `/quotes/${await createSentQuote(workspace)}`);

  await getButton(page, 'Record decision').click();
  await chooseOption(page, 'Decision', 'Accepted');
  await getButton(page, 'Save').click();
  await getButton(page, 'Create invoice').click();
  await getButton(page, 'Send invoice').click();
  await getButton(page, 'Send').click();
  await expectText(page, 'Invoice INV-1001');
  await getButton(page, 'Mark paid').click();

  await expectText(page, 'Paid');
  await expect.poll(() => workspace.list('invoices')).toMatchObject([{ status: 'paid', total: '330.00' }]);
});

test("a client's unbilled time becomes a draft invoice", async ({ workspace, openApp }) => {
  await seedSalesClient(workspace);
  await workspace.seed({
    'timeEntries/rated': buildUnbilledEntry(),
    'timeEntries/unrated': buildUnbilledEntry({ rate: null }),
  });
  const { page } = await openApp('sales', '/sales?tab=invoices');

  await page.getByRole('button', { name: 'New invoice' }).first().click();
  await getButton(page, /From unbilled time/).click();
  await chooseOption(page, 'Client', 'Alder Dental');
  await expectText(page, '1 entry has no rate and is left out.');
  await getButton(page, 'Create draft').click();

  await expectText(page, '0.5 × $90.00 · 0% tax');
});

test('two signers sign on accessible pages, and the app follows each of them', async ({
  workspace,
  openApp,
  openDevice,
}) => {
  const addresses = [await seedSalesClient(workspace), `omar@${workspace.id}.example`];
  const { page } = await openApp('sales', '/sales?tab=agreements');
  await startRecord(page, 'New agreement', 'Service agreement');
  await page.getByLabel('Text to sign').fill('We look after your network.');
  await getButton(page, 'Dana Whitlock').click();
  await getButton(page, 'Add signer').click();
  const secondSigner = page.getByRole('group', { name: 'Signer 2' });
  await secondSigner.getByLabel('Name').fill('Omar Haddad');
  await secondSigner.getByLabel('Email').fill(addresses[1]);
  await getButton(page, 'Save draft').click();
  await getButton(page, 'Send to sign').click();
  await getButton(page, 'Send').click();

  const { page: signerPage } = await openDevice();
  for (const [index, address] of addresses.entries()) {
    const [mail] = await waitForMails(address);
    await signerPage.goto(getMailedLink(mail));
    await getButton(signerPage, 'Read the agreement').click();
    await signerPage.getByLabel('Your full name').fill(`Signer ${index}`);
    // Enter must not sign: the button below would be gone.
    await signerPage.keyboard.press('Enter');
    expect((await new AxeBuilder({ page: signerPage }).analyze()).violations).toEqual([]);
    await getButton(signerPage, 'Sign the agreement').click();
    await expect(signerPage.getByRole('heading', { name: 'You have signed' })).toBeVisible();
    await expectText(page, `${index + 1} of 2 signed`);
  }

  await expectText(page, 'Complete');
  const mails = await waitForMails(addresses[0], 2);
  expect(mails.map(({ subject }) => subject)).toContain('Signed by everyone: Service agreement');
});

test('a new contract is listed under Renewals, quoted in one tap and renewed', async ({
  workspace,
  openApp,
}) => {
  await seedSalesClient(workspace);
  const { page } = await openApp('sales', '/sales?tab=contracts');
  await startRecord(page, 'New contract', 'Managed IT');
  await page.getByLabel('Value (USD)').fill('12000');
  await getButton(page, 'Save').click();
  await expectText(page, 'Total $12,000.00');
  await expect.poll(() => workspace.list('contracts')).toHaveLength(1);

  await page.getByRole('tablist', { name: 'Sales' }).getByRole('tab', { name: 'Renewals' }).click();
  await page.getByRole('tab', { name: '12 months' }).click();
  await getButton(page, 'Quote renewal').click();
  await expectText(page, /^Renewal of Managed IT/);

  await getButton(page, /^Contract to renew/).click();
  await getButton(page, 'Renew').click();
  await getButton(page, 'Renew contract').click();
  await expectText(page, 'Earlier terms');
});
