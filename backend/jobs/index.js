import { alertJobs } from './alert.jobs.js';
import { assetJobs } from './asset.jobs.js';
import { clientJobs } from './client.jobs.js';
import { hrJobs } from './hr.jobs.js';
import { memberJobs } from './member.jobs.js';
import { messageJobs } from './message.jobs.js';
import { radarJobs } from './radar.jobs.js';
import { reportJobs } from './report.jobs.js';
import { salesJobs } from './sales.jobs.js';
import { searchJobs } from './search.jobs.js';
import { ticketJobs } from './ticket.jobs.js';
import { timeJobs } from './time.jobs.js';
import { workspaceJobs } from './workspace.jobs.js';

const jobModules = [
  alertJobs,
  assetJobs,
  clientJobs,
  hrJobs,
  memberJobs,
  messageJobs,
  radarJobs,
  reportJobs,
  salesJobs,
  searchJobs,
  ticketJobs,
  timeJobs,
  workspaceJobs,
];

/** Maps a job type to `{ run(scope, payload), onFailure(context, payload, error) }`. */
export const jobHandlers = Object.assign({}, ...jobModules.map((module) => module.handlers));

/** Async functions of a workspace scope, run once a minute. Each must be idempotent. */
export const sweepTasks = jobModules.flatMap((module) => module.sweepTasks);
