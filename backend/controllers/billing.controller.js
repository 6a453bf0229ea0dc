import { CommandError } from '../domain/errors.js';
import { enqueueJob } from '../services/jobQueue.js';

/** Takes no input: the server asks its own BillingService and never trusts the device's. */
export function refreshEntitlements({ store, services }) {
  if (!services.billing) throw new CommandError('no-billing', 'This workspace has no plan to update.');
  enqueueJob(store, 'billing.fetchEntitlements', {});
}
