import { buildInboundRequest } from '../inboundRequest.js';
import { APP_URL, DEMO_WORKSPACE_ID } from '../settings.js';
import { processMailFiles } from './mailFiles.js';

async function postMail(bytes) {
  const { url, ...options } = buildInboundRequest(DEMO_WORKSPACE_ID, bytes);
  try {
    return await fetch(url, options);
  } catch (error) {
    throw new Error(`No answer from ${url}. Start Rovedesk with "npm run dev" first.`, { cause: error });
  }
}

async function deliverMail(bytes, filePath) {
  const response = await postMail(bytes);
  // The platform answers in HTML when it refuses a request before the function runs.
  const isJson = response.headers.get('content-type')?.includes('json');
  const { error, outcome, ticketId, ticketNumber } = isJson ? await response.json() : {};
  if (!response.ok)
    throw new Error(`Refused with status ${response.status}: ${error ?? response.statusText}`);
  if (outcome === 'loop') return `${filePath}: dropped, because this desk sent it`;
  const action = outcome === 'repeat' ? 'already on' : 'stored on';
  return `${filePath}: ${action} ticket #${ticketNumber}, ${APP_URL}/tickets/${ticketId}`;
}

await processMailFiles('mail:deliver', deliverMail);
