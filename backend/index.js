import { buildFunctions } from './buildFunctions.js';

// Vendor integration point: pass a MediaStore, PushService and BillingService here. See docs/deploy.md.
const vendors = { media: null, push: null, billing: null };

export const { api, vault, unregisterDevice, inboundMail, radarWebhook, clientPages, jobRunner, sweep } =
  buildFunctions(vendors);
