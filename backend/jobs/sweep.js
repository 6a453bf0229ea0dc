import { queryDueJobs } from '../domain/queries/jobs.js';
import { openWorkspaceScope } from '../services/workspaceScope.js';
import { sweepTasks } from './index.js';
import { runJob } from './runJob.js';

/** Runs the jobs whose trigger was missed, whose lease expired or whose retry is due. */
export async function runDueJobs(scope) {
  for (const job of await scope.store.find(queryDueJobs({ now: scope.now }))) await runJob(scope, job);
}

// One failure must not stop the remaining operations, so errors are thrown together at the end.
async function runAll(operations, description) {
  const errors = [];
  for (const operation of operations) await operation().catch((error) => errors.push(error));
  if (errors.length > 0) {
    throw new AggregateError(errors, `${description} failed: ${errors.map(String).join('; ')}`);
  }
}

export function sweepWorkspace(scope) {
  const operations = [...sweepTasks, runDueJobs].map((task) => () => task(scope));
  return runAll(operations, `Sweep of workspace ${scope.workspace.id}`);
}

/** Runs every time-based task that is due at `now`. Overlapping runs are safe. */
export async function sweep(services, now) {
  const { docs } = await services.db.collection('workspaces').select().get();
  const operations = docs.map(({ id }) => async () => {
    const scope = await openWorkspaceScope(services, id, now);
    if (scope) await sweepWorkspace(scope);
  });
  await runAll(operations, 'Sweep');
}
