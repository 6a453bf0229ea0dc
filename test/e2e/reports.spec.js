import { readFile } from 'node:fs/promises';
import { buildAsset } from '../../backend/domain/assets.js';
import { buildClient } from '../../backend/domain/clients.js';
import { DAY_MS, getZonedDate } from '../../backend/domain/dates.js';
import { addMonths, getMonth } from '../../backend/domain/periods.js';
import { buildTicket } from '../../backend/domain/tickets.js';
import { readPdf } from '../support/sales.js';
import { expect, getVisibleText, test } from './fixtures.js';
import { getButton, getButtonContaining } from './locators.js';

const ALDER = { clientId: 'alder', clientName: 'Alder Dental' };

test.beforeEach(async ({ workspace }) => {
  const openedAt = Date.now() - 4 * DAY_MS;
  const nextMonth = addMonths(getMonth(getZonedDate(Date.now(), 'UTC')), 1);
  const contract = { ...ALDER, title: 'Managed support' };
  const asset = { clientId: 'alder', name: 'Imaging server', warrantyEnd: `${nextMonth}-20` };
  await workspace.seed({
    'clients/alder': buildClient({ name: ALDER.clientName }),
    'tickets/t1': buildTicket({ ...ALDER, number: 1, subject: 'Scanner offline' }, openedAt),
    'tickets/t2': buildTicket({ number: 2, subject: 'Unfiled question' }, openedAt),
    'assets/a1': buildAsset(asset, { name: ALDER.clientName }),
    'contracts/c1': { ...contract, status: 'active', renewalDate: `${nextMonth}-10`, valueCents: 1_200_000 },
    'renewals/c1': { ...contract, contractId: 'c1', date: `${nextMonth}-10` },
  });
});

test('a dashboard leads to the QBR of its client, which can be shared', async ({ openApp }) => {
  const { page } = await openApp('lead', '/dashboards');
  await expect(getButtonContaining(page, 'Opened 2')).toBeVisible();
  await getButtonContaining(page, 'All clients').click();
  await page.getByRole('radio', { name: 'Alder Dental' }).click();
  await expect(getButtonContaining(page, 'Opened 1')).toBeVisible();

  await getButtonContaining(page, 'New report').click();
  await getButton(page, /^Kind/).click();
  await page.getByRole('radio', { name: /^Business review/ }).click();
  await getButtonContaining(page, 'Make report').click();
  const downloadEvent = page.waitForEvent('download');
  await getButtonContaining(page, 'Share').click();

  const download = await downloadEvent;
  const { text } = await readPdf(await readFile(await download.path(), 'base64'));
  expect(download.suggestedFilename()).toMatch(/^Alder Dental - Business review \(QBR\), Q\d \d{4}\.pdf$/);
  expect(text).toMatch(/Ageing assets.*Imaging server.*Coming renewals.*Managed support/s);
});

test('a figure opens the tickets behind it, and is refreshed on return', async ({ workspace, openApp }) => {
  const { page } = await openApp('lead', '/dashboards');

  await getButtonContaining(page, 'Opened 2').click();
  await expect(getVisibleText(page, 'Scanner offline')).toBeVisible();
  await workspace.seed({
    'tickets/t3': buildTicket({ number: 3, subject: 'New arrival' }, Date.now() - DAY_MS),
  });
  await expect(getVisibleText(page, 'New arrival')).toBeVisible();
  await getButton(page, /^Back$/).click();

  await expect(getButtonContaining(page, 'Opened 3')).toBeVisible();
});

test('the renewals calendar shows contract values to sales, and filters by day', async ({ openApp }) => {
  const { page } = await openApp('sales', '/renewals');

  await getButtonContaining(page, 'Next month').click();
  await expect(getButton(page, /^Managed support.*\$12,000\.00/)).toBeVisible();
  await page.getByRole('checkbox', { name: / 20, 1 due$/ }).click();

  await expect(getButton(page, /^Imaging server/)).toBeVisible();
  await expect(getButton(page, /^Managed support/)).toBeHidden();
});

test('the renewals calendar shows a technician no values', async ({ openApp }) => {
  const { page } = await openApp('tech', '/renewals');

  await getButtonContaining(page, 'Next month').click();

  await expect(getButton(page, /^Managed support/)).toBeVisible();
  await expect(page.getByText('$')).toHaveCount(0);
});
