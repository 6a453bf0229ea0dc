import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { noteSchema, personNameSchema } from '../domain/commands/salesDocuments.js';
import { renderPage, SECURITY_HEADERS } from '../services/clientPages/layout.js';
import {
  applyLinkAction,
  buildDocumentPage,
  findLinkOutcome,
} from '../services/clientPages/linkedDocument.js';
import { buildOutcomePage } from '../services/clientPages/sections.js';
import { resolveClientLink } from '../services/sales/clientLinks.js';
import { renderDocumentPdf } from '../services/sales/documentPdf.js';
import { formatDocumentName } from '../services/sales/format.js';

const ALLOWED_METHODS = ['GET', 'HEAD', 'POST'];

const UNKNOWN_LINK = {
  heading: 'This link does not work',
  message: 'Check that you opened the whole link from the latest email, or ask the sender for a new one.',
};
const SERVER_FAULT = {
  heading: 'Something went wrong',
  message: 'Open the link from your email again in a minute. It will show whether your answer was saved.',
};

const postSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('view') }),
  z.object({ action: z.enum(['accept', 'decline']), name: personNameSchema, note: noteSchema }),
]);

function sendErrorPage(response, statusCode, outcome) {
  response.status(statusCode).send(renderPage('Rovedesk', buildOutcomePage(outcome)));
}

async function respondToLink({ scope, link, record, token }, request, response) {
  const sendPage = (statusCode, page) =>
    response.status(statusCode).send(renderPage(scope.workspace.name, page));
  const outcome = findLinkOutcome(scope, link, record);

  if (request.query.format === 'pdf' && (!outcome || outcome.hasPdf)) {
    const { fileName, content } = await renderDocumentPdf(scope, link.documentType, record);
    return response.attachment(fileName).send(content);
  }
  if (outcome) {
    return sendPage(
      outcome.isGone ? 410 : 200,
      buildOutcomePage(outcome, formatDocumentName(link.documentType, record)),
    );
  }
  if (request.method !== 'POST') return sendPage(200, buildDocumentPage(link, record));

  const { data: post, error } = postSchema.safeParse(request.body);
  if (error) {
    const rejectedPost = { values: request.body, errors: z.flattenError(error).fieldErrors };
    return sendPage(422, buildDocumentPage(link, record, rejectedPost));
  }
  await applyLinkAction(scope, link, post);
  // Relative, because the function does not know the path prefix under which it is served.
  return response.redirect(303, `./${token}`);
}

/** Serves `/{workspaceId}/{token}`. Only a POST changes anything. */
export async function handleClientPage(services, request, response) {
  response.set(SECURITY_HEADERS);
  if (!ALLOWED_METHODS.includes(request.method)) {
    response.set('Allow', ALLOWED_METHODS.join(', ')).sendStatus(405);
    return;
  }
  try {
    const linkedDocument = await resolveClientLink(services, request.path);
    if (linkedDocument) await respondToLink(linkedDocument, request, response);
    else sendErrorPage(response, 404, UNKNOWN_LINK);
  } catch (error) {
    logger.error('Client page request failed', error);
    sendErrorPage(response, 500, SERVER_FAULT);
  }
}
