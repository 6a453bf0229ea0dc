import { test as base, expect } from '@playwright/test';
import { createLocalServices } from '../../dev/localServices.js';
import { MAILBOX_URL } from '../../dev/settings.js';
import { createDevice } from '../support/device.js';
import { createTestWorkspace } from '../support/testWorkspace.js';

const services = createLocalServices();

export const test = base.extend({
  /** The driver of an empty workspace that only this test uses. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter
  workspace: async ({}, provide) => provide(await createTestWorkspace(services)),

  /** `openDevice(contextOptions)` returns a signed-out device. The test fails if the app logs an error. */
  openDevice: async ({ browser }, provide, testInfo) => {
    const devices = [];
    await provide(async (contextOptions) => {
      const device = await createDevice(browser, contextOptions);
      devices.push(device);
      return device;
    });
    const errors = devices.flatMap((device) => device.errors);
    for (const [index, device] of devices.entries()) {
      if (testInfo.status !== 'passed')
        await device.page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
      await device.close();
    }
    expect(errors, 'console errors').toEqual([]);
  },

  /** `openApp(memberKey, path, contextOptions)` returns a device signed in as that member, at `path`. */
  openApp: async ({ workspace, openDevice }, provide) => {
    const logins = {};
    await provide(async (memberKey, path = '/', contextOptions = {}) => {
      await (logins[memberKey] ??= workspace.createLogin(memberKey));
      const device = await openDevice(contextOptions);
      await device.page.goto(path);
      await device.signIn(workspace.members[memberKey]);
      await expect(device.page.getByLabel('Work email')).toBeHidden();
      return device;
    });
  },
});

/** Returns the mails that the local SMTP server caught for `address`, once there are `count` of them. */
export async function waitForMails(address, count = 1) {
  const fetchMails = async () =>
    (await fetch(`${MAILBOX_URL}/mails?${new URLSearchParams({ to: address })}`)).json();
  await expect.poll(fetchMails, { timeout: 45_000 }).toHaveLength(count);
  return fetchMails();
}

/** Locates `text` on the current screen. Screens lower in the stack stay in the page, hidden. */
export function getVisibleText(page, text, options) {
  return page
    .getByText(text, options)
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export { expect };
