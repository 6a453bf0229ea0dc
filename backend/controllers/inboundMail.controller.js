import { receiveMail } from '../services/inbound/receiveMail.js';
import { InvalidMailError } from '../services/mailReader/InvalidMailError.js';
import { authenticateEndpointRequest } from '../services/secrets.js';

export const MAX_MAIL_BYTES = 30 * 1024 * 1024;

function sendError(response, status, error) {
  response.status(status).json({ error });
}

/** Takes one raw RFC 5322 message from a relay. A 4xx status is final; a relay should retry on a 5xx. */
export async function handleInboundMail(services, request, response) {
  if (request.method !== 'POST') {
    return sendError(response.set('Allow', 'POST'), 405, `Expected method POST, got ${request.method}`);
  }
  const rawBytes = request.rawBody ?? Buffer.alloc(0);
  if (rawBytes.length > MAX_MAIL_BYTES) {
    return sendError(
      response,
      413,
      `The mail has ${rawBytes.length} bytes; the limit is 30 MB (${MAX_MAIL_BYTES})`,
    );
  }
  const scope = await authenticateEndpointRequest(services, request, 'inboundMail');
  if (!scope) return sendError(response, 401, 'Unknown workspace parameter or wrong secret');
  if (request.is('multipart/form-data')) {
    return sendError(response, 415, 'Expected the raw mail as the request body, got multipart/form-data');
  }

  try {
    return response.json(await receiveMail(scope, rawBytes));
  } catch (error) {
    if (error instanceof InvalidMailError) return sendError(response, 400, error.message);
    throw error;
  }
}
