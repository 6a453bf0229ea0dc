import { expect, getVisibleText, test } from './fixtures.js';
import { getButton, getButtonContaining } from './locators.js';

test('leave picked as 10 March in Los Angeles is approved as 10 March in Auckland', async ({
  workspace,
  openApp,
}) => {
  const year = new Date().getFullYear() + 1;
  await workspace.seed({
    'absences/a1': { memberId: workspace.members.tech2.id, from: `${year}-03-09`, to: `${year}-03-11` },
  });
  const { page } = await openApp('tech', '/hr?tab=timeOff', { timezoneId: 'America/Los_Angeles' });
  await getButtonContaining(page, 'Request time off').click();
  await getButton(page, /^First day/).click();
  await getButtonContaining(page, 'Type in date').click();
  await page.getByRole('dialog').getByRole('textbox').fill(`03/10/${year}`);
  await getButtonContaining(page, 'Save').click();
  await getButtonContaining(page, 'Send request').click();
  await expect(getButtonContaining(page, `Mar 10, ${year} Requested`)).toBeVisible();

  const { page: adminPage } = await openApp('admin', '/hr?tab=approvals', { timezoneId: 'Pacific/Auckland' });
  await getButtonContaining(adminPage, `Tess Turner Requested Mar 10, ${year}`).click();
  await expect(getVisibleText(adminPage, 'Tom Tanaka')).toBeVisible();
  await getButton(adminPage, /^Approve$/).click();
  await getButtonContaining(adminPage, 'Approve time off').click();

  await expect(getButtonContaining(page, `Mar 10, ${year} Approved`)).toBeVisible();
  expect(await workspace.list('timeOff')).toMatchObject([{ from: `${year}-03-10`, to: `${year}-03-10` }]);
});

test('a double tap on Clock in with no connection saves one open shift', async ({ workspace, openApp }) => {
  const { page, goOffline, goOnline } = await openApp('tech', '/hr');
  await expect(page.getByText('No shifts yet')).toBeVisible();
  await goOffline();

  await getButtonContaining(page, 'Clock in').dblclick({ delay: 50 });
  await expect(page.getByText('You are clocked in')).toBeVisible();
  await goOnline();

  await expect
    .poll(() => workspace.list('shifts'))
    .toMatchObject([{ memberId: workspace.members.tech.id, end: null }]);
});

test('a review is readable by its subject and not by a lead', async ({ workspace, openApp }) => {
  const { page: adminPage } = await openApp('admin', `/person/${workspace.members.tech.id}`);
  await getButtonContaining(adminPage, 'Write review').click();
  await adminPage.getByLabel('Period').fill('Annual review');
  await adminPage.getByLabel('Summary').fill('Ready to lead projects.');
  await getButtonContaining(adminPage, 'Save').click();
  await expect.poll(() => workspace.list('reviews')).toHaveLength(1);
  const [review] = await workspace.list('reviews');

  const subject = await openApp('tech', `/reviews/${review.id}`);
  const lead = await openApp('lead', `/reviews/${review.id}`);

  await expect(subject.page.getByText('Ready to lead projects.')).toBeVisible();
  await expect(lead.page.getByText('Not available for your role')).toBeVisible();
});
