import { invoiceCommands } from '@rovedesk/backend/domain/commands/invoices.js';
import { isInvoiceUnpaid } from '@rovedesk/backend/domain/invoices.js';
import { getReference } from '@rovedesk/backend/domain/salesDocuments.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePicker } from '../../../components';
import { useToaster } from '../../../context/ToastProvider';
import { useCommands } from '../../../hooks/useCommands';
import { useToday } from '../../../hooks/useToday';
import { buildUndoAction } from '../../../utils/prompts';
import { DocumentScreen } from '../document/DocumentScreen';
import { LineTable } from '../document/LineTable';
import { SendSheet } from '../document/SendSheet';
import { TextSection } from '../TextSection';
import { useOnlineAction } from '../useOnlineAction';

export function InvoiceDetail({ record: invoice, onDeleted }) {
  const { t } = useTranslation();
  const toaster = useToaster();
  const today = useToday();
  const { submit } = useCommands();
  const { isRunning, runCommand } = useOnlineAction();
  const [openSheet, setOpenSheet] = useState(null);
  const openSendSheet = () => setOpenSheet('send');
  const closeSheet = () => setOpenSheet(null);
  const isUnpaid = isInvoiceUnpaid(invoice);
  const isPaid = invoice.status === 'paid';

  function setPaidOn(paidOn) {
    const summaryKey = paidOn ? 'sales.invoice.paidSummary' : 'sales.invoice.unpaidSummary';
    const summary = t(summaryKey, { reference: getReference('invoice', invoice) });
    return submit(invoiceCommands.setPaid, { id: invoice.id, paidOn }, { summary });
  }

  async function markPaid() {
    if (!(await setPaidOn(today)).ok) return;
    const undoAction = buildUndoAction(() => setPaidOn(null));
    toaster.show({ message: t('sales.invoice.markedPaid'), actions: [undoAction] });
  }

  function voidInvoice() {
    runCommand(invoiceCommands.void, { id: invoice.id }, { promptKey: 'voidInvoice' });
  }

  return (
    <DocumentScreen
      type="invoice"
      record={invoice}
      isBusy={isRunning}
      links={[{ type: 'quote', id: invoice.quoteId, label: t('sales.invoice.sourceQuote') }]}
      buttons={[
        isUnpaid && { label: t('sales.document.sendAgain'), onPress: openSendSheet },
        isUnpaid && { label: t('sales.invoice.markPaid'), icon: 'checkmark', onPress: markPaid },
      ]}
      menuActions={[
        isPaid && {
          label: t('sales.document.sendAgain'),
          icon: 'paper-plane-outline',
          onPress: openSendSheet,
        },
        isPaid && {
          label: t('sales.invoice.changePaidOn'),
          icon: 'calendar-outline',
          onPress: () => setOpenSheet('paidOn'),
        },
        isPaid && {
          label: t('sales.invoice.markUnpaid'),
          icon: 'arrow-undo-outline',
          onPress: () => setPaidOn(null),
        },
        isUnpaid && {
          label: t('sales.invoice.void'),
          icon: 'ban-outline',
          tone: 'red',
          onPress: voidInvoice,
        },
      ]}
      onSend={openSendSheet}
      onDeleted={onDeleted}
    >
      <LineTable record={invoice} />
      <TextSection title={t('sales.invoice.terms')} text={invoice.terms} />
      {openSheet === 'send' && <SendSheet type="invoice" record={invoice} onClose={closeSheet} />}
      {openSheet === 'paidOn' && (
        <DatePicker
          title={t('sales.invoice.changePaidOn')}
          value={invoice.paidOn}
          maxDate={today}
          onSelect={setPaidOn}
          onClose={closeSheet}
        />
      )}
    </DocumentScreen>
  );
}
