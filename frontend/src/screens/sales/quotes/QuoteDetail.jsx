import { invoiceCommands } from '@rovedesk/backend/domain/commands/invoices.js';
import { quoteCommands } from '@rovedesk/backend/domain/commands/quotes.js';
import { canRecordDecision, canReviseQuote, isQuoteOpen } from '@rovedesk/backend/domain/quotes.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../../services/ids';
import { DocumentScreen } from '../document/DocumentScreen';
import { LineTable } from '../document/LineTable';
import { SendSheet } from '../document/SendSheet';
import { TextSection } from '../TextSection';
import { useOnlineAction } from '../useOnlineAction';
import { DecisionSheet } from './DecisionSheet';

export function QuoteDetail({ record: quote, onDeleted }) {
  const { t } = useTranslation();
  const { isRunning, runCommand } = useOnlineAction();
  const [openSheet, setOpenSheet] = useState(null);
  const openSendSheet = () => setOpenSheet('send');
  const closeSheet = () => setOpenSheet(null);
  const isOpen = isQuoteOpen(quote);

  function reviseQuote() {
    const revisionId = createId();
    runCommand(
      quoteCommands.revise,
      { id: quote.id, revisionId },
      {
        promptKey: isOpen ? 'reviseQuote' : null,
        onSuccess: () => router.push(`/quotes/${revisionId}`),
      },
    );
  }

  function withdrawQuote() {
    runCommand(quoteCommands.withdraw, { id: quote.id }, { promptKey: 'withdrawQuote' });
  }

  function createInvoice() {
    const id = createId();
    runCommand(
      invoiceCommands.createFromQuote,
      { id, quoteId: quote.id },
      { onSuccess: () => router.push(`/invoices/${id}`) },
    );
  }

  return (
    <DocumentScreen
      type="quote"
      record={quote}
      isBusy={isRunning}
      links={[
        { type: 'invoice', id: quote.invoiceId, label: t('sales.invoice.name') },
        { type: 'quote', id: quote.revisionId, label: t('sales.quote.revision') },
        { type: 'quote', id: quote.revisesId, label: t('sales.quote.earlierVersion') },
        { type: 'contract', id: quote.contractId, label: t('sales.quote.renewedContract') },
      ]}
      buttons={[
        canReviseQuote(quote) && { label: t('sales.quote.revise'), onPress: reviseQuote },
        canRecordDecision(quote) && {
          label: t('sales.quote.recordDecision'),
          onPress: () => setOpenSheet('decision'),
        },
        quote.status === 'accepted' &&
          !quote.invoiceId && { label: t('sales.quote.createInvoice'), onPress: createInvoice },
      ]}
      menuActions={[
        isOpen && {
          label: t('sales.document.sendAgain'),
          icon: 'paper-plane-outline',
          onPress: openSendSheet,
        },
        isOpen && {
          label: t('sales.quote.withdraw'),
          icon: 'ban-outline',
          tone: 'red',
          onPress: withdrawQuote,
        },
      ]}
      onSend={openSendSheet}
      onDeleted={onDeleted}
    >
      <LineTable record={quote} />
      <TextSection title={t('sales.quote.terms')} text={quote.terms} />
      {openSheet === 'send' && <SendSheet type="quote" record={quote} onClose={closeSheet} />}
      {openSheet === 'decision' && <DecisionSheet quote={quote} onClose={closeSheet} />}
    </DocumentScreen>
  );
}
