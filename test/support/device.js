import which from 'which';
import { APP_URL } from '../../dev/settings.js';
import { startNetworkProxy } from './networkProxy.js';

export const VIEWPORTS = {
  smallPhone: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
};

// What the browser and the Firebase SDK log when a test cuts the network or the server refuses a command.
const EXPECTED_CONSOLE_ERRORS =
  /Failed to load resource|Could not reach Cloud Firestore|WebSocket connection/;

export function getLaunchOptions() {
  const commands = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'].filter(
    Boolean,
  );
  const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is missing: install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}

/** Navigates inside the running app, as the browser's history does, which is much quicker than a launch. */
export function openPath(page, path) {
  return page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, path);
}

/** A browser context that stands for one phone, with its own storage and its own network. */
export async function createDevice(browser, contextOptions = {}) {
  const network = await startNetworkProxy();
  const context = await browser.newContext({
    baseURL: APP_URL,
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    timezoneId: 'UTC',
    proxy: { server: network.url },
    ...contextOptions,
  });
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_CONSOLE_ERRORS.test(message.text()))
      errors.push(message.text());
  });

  async function signIn({ email, password }) {
    await page.getByLabel('Work email').fill(email, { timeout: 60_000 });
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  }

  // A phone has the app installed, so its files must load while the browser is offline.
  async function serveAppFile(route) {
    const response = await fetch(route.request().url(), {
      headers: { accept: route.request().headers().accept ?? '*/*' },
    });
    await route.fulfill({
      contentType: response.headers.get('content-type'),
      body: Buffer.from(await response.arrayBuffer()),
    });
  }

  async function goOffline() {
    await context.route(`${APP_URL}/**`, serveAppFile);
    network.setConditions({ isCut: true });
    await context.setOffline(true);
  }

  async function goOnline() {
    network.setConditions({ isCut: false });
    await context.setOffline(false);
  }

  async function close() {
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    // Unloading the page ends its Firestore listeners, which would otherwise slow the emulator down.
    await goOnline();
    await page.goto('about:blank');
    await context.close();
    network.stop();
  }

  return { page, context, network, errors, signIn, goOffline, goOnline, close };
}
