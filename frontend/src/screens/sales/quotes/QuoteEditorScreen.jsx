import { DEFAULT_VALIDITY_DAYS } from '@rovedesk/backend/domain/quotes.js';
import { PricedDraftEditor } from '../editor/PricedDraftEditor';

export function QuoteEditorScreen() {
  return <PricedDraftEditor type="quote" dateField="validUntil" defaultDayCount={DEFAULT_VALIDITY_DAYS} />;
}
