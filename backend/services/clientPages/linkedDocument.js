import { getLinkedRecord } from '../sales/clientLinks.js';
import { formatDocumentName } from '../sales/format.js';
import { agreementPage } from './agreementPage.js';
import { quotePage } from './quotePage.js';
import { PDF_LINK, renderDecisionForm, renderSummary, renderViewForm } from './sections.js';

const PAGES_BY_TYPE = { quote: quotePage, agreement: agreementPage };

/** Returns why `link` takes no decision any more, for buildOutcomePage, or `null` while it does. */
export function findLinkOutcome({ workspace, now }, { documentType, recipientId, expiresAt }, record) {
  const isLinkExpired = now >= expiresAt;
  const outcome = PAGES_BY_TYPE[documentType].findOutcome(record, { workspace, recipientId, isLinkExpired });
  return outcome && { ...outcome, hasPdf: !outcome.isGone && !isLinkExpired };
}

/** The page of a link that is open. `rejectedPost` is the `{ values, errors }` of an invalid decision. */
export function buildDocumentPage({ documentType, recipientId }, record, rejectedPost) {
  const page = PAGES_BY_TYPE[documentType];
  const documentName = formatDocumentName(documentType, record);
  const summary = { documentName, title: record.title, facts: page.listFacts(record, recipientId) };
  if (!rejectedPost && !page.isViewed(record, recipientId)) {
    return {
      title: documentName,
      content: renderSummary({ ...summary, footer: renderViewForm(page.viewLabel) }),
    };
  }
  const content = [
    renderSummary({ ...summary, footer: PDF_LINK }),
    page.renderBody(record),
    renderDecisionForm(page.decisionLabels, rejectedPost ?? {}),
  ];
  return { title: documentName, content };
}

/** Applies a posted `action` if the link is still open when the transaction runs, so the first decision stands. */
export function applyLinkAction(scope, link, { action, name, note }) {
  const { documentType, recipientId } = link;
  const page = PAGES_BY_TYPE[documentType];
  return scope.transact(async (context) => {
    const record = await getLinkedRecord(context.store, link);
    if (!record || findLinkOutcome(context, link, record)) return;
    if (action === 'view') page.markViewed(context, record, recipientId);
    else await page.decide(context, record, { recipientId, isAccepted: action === 'accept', name, note });
  });
}
