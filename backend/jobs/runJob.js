import * as logger from 'firebase-functions/logger';
import { MINUTE_MS } from '../domain/dates.js';
import { queryOldestJobInQueue } from '../domain/queries/jobs.js';
import { PermanentJobError } from '../services/jobQueue.js';
import { jobHandlers } from './index.js';

// Longer than the timeout of any function that runs jobs, so a lease never expires under a live run.
export const JOB_LEASE_MS = 6 * MINUTE_MS;
export const MAX_JOB_ATTEMPTS = 8;

function leaseJob(scope, jobId) {
  return scope.transact(async ({ store, now }) => {
    const job = await store.get(`jobs/${jobId}`);
    if (!job || job.runAt > now) return null;
    const lease = { runAt: now + JOB_LEASE_MS, attemptCount: job.attemptCount + 1 };
    store.update(`jobs/${jobId}`, lease);
    return { ...job, ...lease };
  });
}

async function handleJobError(scope, job, error) {
  const isFinal = error instanceof PermanentJobError || job.attemptCount >= MAX_JOB_ATTEMPTS;
  const log = isFinal ? logger.error : logger.warn;
  log(`Job ${job.type} (${job.id}) failed on attempt ${job.attemptCount}: ${error.stack}`);

  await scope.transact(async (context) => {
    const path = `jobs/${job.id}`;
    if (isFinal) {
      await jobHandlers[job.type]?.onFailure?.(context, job.payload, error);
      context.store.delete(path);
    } else {
      context.store.update(path, { runAt: context.now + 2 ** (job.attemptCount - 1) * MINUTE_MS });
    }
  });
}

/** Returns false when the job is gone, leased elsewhere or waiting for a retry. */
async function attemptJob(scope, jobId) {
  const job = await leaseJob(scope, jobId);
  if (!job) return false;
  try {
    // A run that crashes or times out throws nothing, and would otherwise block its queue for ever.
    if (job.attemptCount > MAX_JOB_ATTEMPTS && !job.mailBodyStarted)
      throw new Error(`The lease expired on attempt ${job.attemptCount - 1}`);
    await jobHandlers[job.type].run({ ...scope, job }, job.payload);
    await scope.transact(({ store }) => store.delete(`jobs/${jobId}`));
  } catch (error) {
    await handleJobError(scope, job, error);
  }
  return true;
}

/** Runs `job`, or drains its queue in order when it has a `queueKey`. Safe to call repeatedly. */
export async function runJob(scope, job) {
  if (!job.queueKey) {
    await attemptJob(scope, job.id);
    return;
  }
  const [oldestJob] = await scope.store.find(queryOldestJobInQueue({ queueKey: job.queueKey }));
  if (oldestJob && (await attemptJob(scope, oldestJob.id))) await runJob(scope, job);
}
