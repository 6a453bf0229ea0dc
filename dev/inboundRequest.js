import { DEMO_ENDPOINT_SECRET, FUNCTIONS_URL } from './settings.js';

/** Returns the `url` and fetch options that post `rawMail` to a local workspace, as a relay would. */
export function buildInboundRequest(workspaceId, rawMail, functionUrl = `${FUNCTIONS_URL}/inboundMail`) {
  return {
    url: `${functionUrl}?workspace=${workspaceId}`,
    method: 'POST',
    headers: { authorization: `Bearer ${DEMO_ENDPOINT_SECRET}`, 'content-type': 'message/rfc822' },
    body: rawMail,
  };
}
