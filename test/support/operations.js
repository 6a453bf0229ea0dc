import { DEMO_ENDPOINT_SECRET, FUNCTIONS_URL } from '../../dev/settings.js';

export const LEAVER_TEMPLATE = {
  title: 'Leaver',
  steps: [{ text: 'Block sign-in' }, { text: 'Collect the laptop' }],
};

/** Returns the `url` and fetch options that post `body` to the workspace's radar webhook. */
export function buildRadarRequest(workspace, body, options = {}) {
  const { functionUrl = `${FUNCTIONS_URL}/radarWebhook`, secret = DEMO_ENDPOINT_SECRET } = options;
  return {
    url: `${functionUrl}?workspace=${workspace.id}`,
    method: 'POST',
    headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
}
