import { FILES_URL } from '../settings.js';
import { createBillingStandIn } from '../standIns/billing.js';
import { createFileServerStore } from '../standIns/fileServerStore.js';
import { createServerPushStandIn } from '../standIns/serverPush.js';

export function createServerStandIns() {
  return {
    media: createFileServerStore(FILES_URL),
    push: createServerPushStandIn(),
    billing: createBillingStandIn(),
  };
}
