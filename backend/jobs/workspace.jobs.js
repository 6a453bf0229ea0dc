import { HOUR_MS } from '../domain/dates.js';
import { ENTITLEMENTS_PATH, TEST_MAIL_PATH } from '../domain/workspace.js';
import { PermanentJobError } from '../services/jobQueue.js';
import { renderBrandedMail } from '../services/mailLayout.js';
import { sendJobMail } from '../services/sendJobMail.js';

async function fetchEntitlements({ services, workspace, transact, now }) {
  const { plan, seats } = await services.billing.getEntitlements(workspace.id);
  await transact(({ store }) => store.set(ENTITLEMENTS_PATH, { plan, seats, checkedAt: now }));
}

async function fetchStaleEntitlements(scope) {
  if (!scope.services.billing) return;
  const entitlements = await scope.store.get(ENTITLEMENTS_PATH);
  if (!entitlements || entitlements.checkedAt <= scope.now - HOUR_MS) await fetchEntitlements(scope);
}

async function sendTestMail(scope, { address }) {
  const { workspace } = scope;
  const heading = 'Your desk can send mail';
  const paragraphs = [
    `This test came from ${workspace.deskAddress}. Reply to it to check that incoming mail becomes a ticket.`,
  ];
  try {
    await sendJobMail(scope, {
      to: { name: '', address },
      subject: heading,
      ...renderBrandedMail({ workspace, heading, paragraphs }),
    });
  } catch (error) {
    // The admin is waiting for a diagnosis, so even a temporary failure is reported and not retried.
    throw new PermanentJobError('failed', error.message, { cause: error });
  }
  await scope.transact(({ store }) => store.update(TEST_MAIL_PATH, { state: 'sent' }));
}

function recordTestMailFailure({ store }, payload, error) {
  store.update(TEST_MAIL_PATH, { state: 'failed', reason: error.message });
}

export const workspaceJobs = {
  handlers: {
    'billing.fetchEntitlements': { run: fetchEntitlements },
    'workspace.sendTestMail': { run: sendTestMail, onFailure: recordTestMailFailure },
  },
  sweepTasks: [fetchStaleEntitlements],
};
