import assert from 'node:assert/strict';
import { buildTicket } from '../../backend/domain/tickets.js';
import { JOB_LEASE_MS, runJob } from '../../backend/jobs/runJob.js';
import { createRandom, pickRandom } from '../support/random.js';
import { createTestWorkspace } from '../support/testWorkspace.js';
import { waitUntil } from '../support/waitUntil.js';
import { assertOutcome } from './assertOutcome.js';
import { generateOperation } from './operations.js';
import { startSimulatedDevice } from './simulatedDevice.js';

const MEMBER_KEYS = ['lead', 'tech', 'tech2'];
const MAX_QUEUE_LENGTH = 8;
const CUT_RATE = 0.04;
const WAIT_OPTIONS = { timeoutMs: 300_000, intervalMs: 100 };

const listTicketIds = (memberKey) => Array.from({ length: 6 }, (_, index) => `${memberKey}-ticket-${index}`);

function waitForQueueLength(device, maxLength) {
  return waitUntil(async () => {
    const items = await device.listUnsentItems();
    assert.deepEqual(
      items.filter(({ state }) => state === 'failed'),
      [],
    );
    return items.length <= maxLength;
  }, WAIT_OPTIONS);
}

async function driveDevice({ workspace, device, random, commandCount, countFault }) {
  const operations = [];
  for (let index = 0; index < commandCount; index += 1) {
    if (random() < CUT_RATE) device.cutConnections();
    const ticketId = pickRandom(random, listTicketIds(device.memberKey));
    const operation = generateOperation({
      workspace,
      random,
      ticketId,
      marker: `${device.memberKey}-${index}`,
    });
    if (operation.smtpFault) countFault(`smtp:${operation.smtpFault}`);
    const commandId = await device.submit(operation.command, operation.input);
    operations.push({ ...operation, commandId, memberId: device.memberId });
    await waitForQueueLength(device, MAX_QUEUE_LENGTH);
  }
  await waitForQueueLength(device, 0);
  return operations;
}

/** Runs a share of the jobs a second time, as a repeated trigger would. Returns a function that stops. */
function repeatTriggers(workspace, random, countFault) {
  const runs = [];
  const unsubscribe = workspace.services.db
    .collection(`workspaces/${workspace.id}/jobs`)
    .onSnapshot((snapshot) => {
      for (const { doc } of snapshot.docChanges().filter(({ type }) => type === 'added' && random() < 0.25)) {
        countFault('repeatedTrigger');
        runs.push(workspace.openScope().then((scope) => runJob(scope, { ...doc.data(), id: doc.id })));
      }
    });
  return () => Promise.all([unsubscribe(), ...runs]);
}

// Skips the backoff of deferred jobs. A job that is further from due than that holds a live lease.
async function runDeferredJobs(workspace) {
  const jobs = await workspace.list('jobs');
  const isDeferred = (job) => job?.runAt > 0 && job.runAt < Date.now() + JOB_LEASE_MS / 2;
  for (const { id } of jobs.filter(isDeferred)) {
    await workspace.transact(async ({ store }) => {
      if (isDeferred(await store.get(`jobs/${id}`))) store.update(`jobs/${id}`, { runAt: 0 });
    });
  }
  const scope = await workspace.openScope();
  // The emulator fires triggers one at a time, so each hung mail would otherwise delay every other ticket.
  const jobsByQueue = new Map(jobs.map((job) => [job.queueKey, job]));
  await Promise.all([...jobsByQueue.values()].map((job) => runJob(scope, job)));
  return jobs.length;
}

/** Drives at least `commandCount` commands under faults, asserts the outcome, and returns the fault counts. */
export async function runFaults(services, { commandCount, seed }) {
  const faultCounts = {};
  const countFault = (fault) => (faultCounts[fault] = (faultCounts[fault] ?? 0) + 1);
  const workspace = await createTestWorkspace(services);
  const tickets = MEMBER_KEYS.flatMap(listTicketIds).map((id, number) => [
    `tickets/${id}`,
    buildTicket({ number, subject: id, threadToken: id }, Date.now()),
  ]);
  await workspace.seed(Object.fromEntries(tickets));

  const stopRepeating = repeatTriggers(workspace, createRandom(`${seed}:triggers`), countFault);
  const devices = await Promise.all(
    MEMBER_KEYS.map((memberKey) =>
      startSimulatedDevice({
        workspace,
        memberKey,
        countFault,
        random: createRandom(`${seed}:network:${memberKey}`),
      }),
    ),
  );
  try {
    const options = { workspace, countFault, commandCount: Math.ceil(commandCount / devices.length) };
    const operations = await Promise.all(
      devices.map((device) =>
        driveDevice({ ...options, device, random: createRandom(`${seed}:${device.memberKey}`) }),
      ),
    );
    await waitUntil(async () => (await runDeferredJobs(workspace)) === 0, {
      timeoutMs: 1_200_000,
      intervalMs: 500,
    });
    await assertOutcome(workspace, operations.flat());
    assert.equal(faultCounts.unexpectedSignOut, undefined);
    return faultCounts;
  } finally {
    await Promise.all([stopRepeating(), ...devices.map((device) => device.stop())]);
  }
}
