import { sweep } from '@rovedesk/backend/jobs/sweep.js';
import { addCleanup } from './lifecycle.js';

const SWEEP_INTERVAL_MS = 60_000;

/** Stands in for Cloud Scheduler, which the emulator lacks. */
export function startSweepTicker(services) {
  const runSweep = () => sweep(services, Date.now()).catch(console.error);
  const intervalId = setInterval(runSweep, SWEEP_INTERVAL_MS);
  addCleanup(() => clearInterval(intervalId));
  return runSweep();
}
