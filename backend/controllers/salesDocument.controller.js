import { renderDocumentPdf } from '../services/sales/documentPdf.js';
import { getDocument } from '../services/sales/documents.js';

export function createPdfController(documentType) {
  return async function getDocumentPdf(context, { id }) {
    const record = await getDocument(context.store, documentType, id);
    const { fileName, content } = await renderDocumentPdf(context, documentType, record);
    return { fileName, base64: content.toString('base64') };
  };
}
