import { DEFAULT_PAYMENT_DAYS } from '@rovedesk/backend/domain/invoices.js';
import { PricedDraftEditor } from '../editor/PricedDraftEditor';

export function InvoiceEditorScreen() {
  return <PricedDraftEditor type="invoice" dateField="dueDate" defaultDayCount={DEFAULT_PAYMENT_DAYS} />;
}
