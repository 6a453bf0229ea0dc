import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `condition` until it is truthy, and returns its value. */
export async function waitUntil(condition, { timeoutMs = 20_000, intervalMs = 5 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await condition();
    if (value) return value;
    await sleep(intervalMs);
  }
  throw new Error(`Condition was still false after ${timeoutMs} ms: ${condition}`);
}
