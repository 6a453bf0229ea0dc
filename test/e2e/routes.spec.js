import { AxeBuilder } from '@axe-core/playwright';
import { hasPermission, ROLES } from '../../backend/domain/roles.js';
import { DEMO_LOGINS } from '../../dev/demo/index.js';
import { SECTIONS } from '../../frontend/src/config/sections.js';
import { openPath, VIEWPORTS } from '../support/device.js';
import { expect, getVisibleText, test } from './fixtures.js';
import { listRoutes, resolveDemoPath } from './routePaths.js';

const ROUTES_PER_TEST = 13;

async function waitForScreen(page) {
  await expect(page.getByRole('heading').or(page.getByRole('tab')).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
}

async function listSeriousViolations(page, runOnly) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'], ...(runOnly && { runOnly }) })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '')}`);
}

const routes = listRoutes();
for (let index = 0; index < routes.length; index += ROUTES_PER_TEST) {
  const batch = routes.slice(index, index + ROUTES_PER_TEST);

  test(`axe finds nothing serious from ${batch[0]} to ${batch.at(-1)}`, async ({ workspace, openDevice }) => {
    const { page, signIn } = await openDevice({ viewport: VIEWPORTS.smallPhone });
    await page.goto('/outbox');
    await signIn(DEMO_LOGINS.find(({ role }) => role === 'owner'));
    await expect(page.getByText('Everything is sent')).toBeVisible();

    for (const route of batch) {
      await page.goto(await resolveDemoPath(workspace.services.db, route));
      await waitForScreen(page);
      await page.emulateMedia({ colorScheme: 'light' });
      expect.soft(await listSeriousViolations(page), route).toEqual([]);
      await page.emulateMedia({ colorScheme: 'dark' });
      expect.soft(await listSeriousViolations(page, ['color-contrast']), `${route}, dark`).toEqual([]);
    }
  });
}

for (const role of ROLES) {
  test(`in an empty workspace, the ${role} role opens exactly its sections`, async ({ openApp }) => {
    const { page } = await openApp(role, '/more');
    await waitForScreen(page);

    for (const { path, permission } of SECTIONS) {
      await openPath(page, path);
      await waitForScreen(page);
      const refusal = getVisibleText(page, 'Not available for your role');
      await expect(refusal, path).toHaveCount(hasPermission(role, permission) ? 0 : 1);
      await expect.soft(page.getByText('Could not load this'), path).toBeHidden();
    }
  });
}
