import { expect, test } from '@playwright/test';
import { hasDemoWorkspace, seedDemoWorkspace } from '../../dev/demo/index.js';
import { createLocalServices } from '../../dev/localServices.js';
import { runWithoutTriggers } from '../../dev/stack/emulators.js';

// Runs before every other browser test, because it switches the emulator's triggers off meanwhile.
test('the demo workspace seeds completely', async () => {
  const services = createLocalServices();

  if (!(await hasDemoWorkspace(services))) await runWithoutTriggers(() => seedDemoWorkspace(services));

  expect(await hasDemoWorkspace(services)).toBe(true);
});
