import { AxeBuilder } from '@axe-core/playwright';
import { readFile } from 'node:fs/promises';
import { buildInboundRequest } from '../../dev/inboundRequest.js';
import { buildRawMail } from '../support/buildMail.js';
import { deliverMail } from '../support/deliverMail.js';
import { BACKUP_REPORT_MAIL, buildLongChat, buildLongThread } from '../support/sampleMails.js';
import { expect, getVisibleText, test } from './fixtures.js';
import { getButton } from './locators.js';

const REMOTE_IMAGE_HTML = `<div style="background:url(http://images.example/background.png)">See the offer.
<img src="http://images.example/banner.png" srcset="http://images.example/banner-2x.png 2x" alt="Banner"></div>`;
const TEXT_COLORS_BY_SCHEME = { dark: 'rgb(242, 242, 242)', light: 'rgb(26, 39, 68)' };

const listImageRequests = (network) => network.externalUrls.filter((url) => url.includes('images.example'));

async function readDownload(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return readFile(await download.path(), 'utf8');
}

function scrollUpTo(page, text) {
  return expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(page.getByText(text)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
}

async function showEarlierMessages(page, oldestText) {
  await page.getByRole('button', { name: 'Show earlier messages' }).click();
  await scrollUpTo(page, oldestText);
}

test('acceptance 03: a remote image is a placeholder until "Load images" is tapped', async ({
  workspace,
  openApp,
}) => {
  const { url, ...options } = buildInboundRequest(
    workspace.id,
    await buildRawMail({ html: REMOTE_IMAGE_HTML }),
  );
  const { ticketId } = await (await fetch(url, options)).json();
  const { page, network } = await openApp('tech', `/tickets/${ticketId}`);
  const placeholder = page.getByRole('img', { name: 'Image blocked: Banner' });
  await expect(placeholder).toBeVisible();
  expect(listImageRequests(network)).toEqual([]);

  await page.getByRole('button', { name: 'Load images' }).click();

  await expect(placeholder).toBeHidden();
  await expect
    .poll(() => [...new Set(listImageRequests(network))])
    .toEqual(['http://images.example/banner.png']);
});

test('"Always for this sender" loads the images of their next mail', async ({ workspace, openApp }) => {
  const first = await deliverMail(workspace, { html: REMOTE_IMAGE_HTML });
  const second = await deliverMail(workspace, { html: 'Again <img src="http://images.example/next.png">' });
  const { page, network } = await openApp('tech', `/tickets/${first.ticketId}`);
  const getSenders = async () =>
    (await workspace.get(`members/${workspace.members.tech.id}`)).prefs.imageSenders;

  await page.getByRole('button', { name: 'Always for this sender' }).click();
  await expect.poll(getSenders).toEqual(['dana@alder.example']);
  await page.goto(`/tickets/${second.ticketId}`);

  await expect.poll(() => listImageRequests(network)).toContain('http://images.example/next.png');
});

test('a reply arrives live with its history folded, and its file opens', async ({ workspace, openApp }) => {
  const { ticketId } = await deliverMail(workspace, { messageId: 'first@alder.example' });
  const { page } = await openApp('tech', `/tickets/${ticketId}`);
  await expect(getVisibleText(page, 'The scanner at reception is offline.')).toBeVisible();

  await deliverMail(workspace, {
    inReplyTo: 'first@alder.example',
    text: 'Here is the log.\n\nOn 5 Jan 2027 at 09:00, Desk <desk@msp.example> wrote:\n> Please restart it.',
    attachments: [{ filename: 'scanner.log', content: 'E-142' }],
  });

  await expect(getVisibleText(page, 'Here is the log.')).toBeVisible();
  await expect(page.getByText('Please restart it.')).toBeHidden();
  await page.getByRole('button', { name: 'Show quoted' }).click();
  await expect(page.getByText('Please restart it.')).toBeVisible();
  expect(await readDownload(page, page.getByRole('button', { name: 'scanner.log' }))).toBe('E-142');
});

test('a table-layout mail is readable in light and dark, and its wide table scrolls', async ({
  workspace,
  openApp,
}) => {
  const { ticketId } = await deliverMail(workspace, BACKUP_REPORT_MAIL);
  const { page } = await openApp('tech', `/tickets/${ticketId}`);
  await expect(page.getByAltText('Vendor logo')).toBeVisible();

  for (const [colorScheme, textColor] of Object.entries(TEXT_COLORS_BY_SCHEME)) {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByText('One job needs attention.')).toHaveCSS('color', textColor);
    const { violations, passes } = await new AxeBuilder({ page }).withRules('color-contrast').analyze();
    expect(violations, colorScheme).toEqual([]);
    // axe reports text in its background's own colour as incomplete, and not as a violation.
    const readableHtml = passes[0].nodes.map(({ html }) => html).join('');
    for (const text of ['Backup summary', 'One job needs attention.']) expect(readableHtml).toContain(text);
  }

  const lastCell = page.getByText('Snapshot timed out', { exact: true });
  await expect(lastCell).not.toBeInViewport();
  await page.getByRole('group', { name: 'Table' }).hover();
  await page.mouse.wheel(2000, 0);
  await expect(lastCell).toBeInViewport();
});

test('a long thread and its chat open at their newest entry and page back', async ({
  workspace,
  openApp,
}) => {
  await workspace.seed({
    ...buildLongThread('long', 100),
    ...buildLongChat('long', 70, workspace.members.tech),
  });
  const { page } = await openApp('tech', '/tickets/long');
  await expect(page.getByText('Desk 100 is patched.')).toBeInViewport();

  await showEarlierMessages(page, 'Update 71.');
  await showEarlierMessages(page, 'Update 41.');
  await page.getByText('Update 41.').click();

  await expect(page.getByText('Desk 41 is patched.')).toBeInViewport();

  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(page.getByText('Checked port 0.')).toBeInViewport();
  await page.getByText('Checked port 0.').hover();
  await scrollUpTo(page, 'Checked port 69.');
});

test('my reply to a long mail scrolls into view', async ({ workspace, openApp }) => {
  const { ticketId } = await deliverMail(workspace, { text: `The log follows.${'\nAn entry'.repeat(150)}` });
  const { page } = await openApp('tech', `/tickets/${ticketId}`);
  await expect(page.getByText('The log follows.')).toBeVisible();

  await getButton(page, 'Reply').last().click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Thanks for the log.');
  await getButton(page, 'Send').click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeHidden();
  await expect(getVisibleText(page, 'Thanks for the log.')).toBeInViewport();
});

test('a mail too long for one document can be read whole and downloaded', async ({ workspace, openApp }) => {
  const rawMail = await buildRawMail({
    html: `<p>See below.</p><p>On 5 Jan 2027, Lee wrote:</p><blockquote>${'<p>Older words</p>'.repeat(8000)}</blockquote>`,
  });
  const { ticketId } = await deliverMail(workspace, rawMail);
  const { page } = await openApp('viewer', `/tickets/${ticketId}`);

  await page.getByRole('button', { name: 'Read it all' }).click();

  await expect(getVisibleText(page, 'Older words').first()).toBeVisible();
  const original = await readDownload(page, page.getByRole('button', { name: 'Download original' }));
  expect(original === rawMail.toString()).toBe(true);
});
