import { agreementCommands } from '@rovedesk/backend/domain/commands/agreements.js';
import { contractCommands } from '@rovedesk/backend/domain/commands/contracts.js';
import { invoiceCommands } from '@rovedesk/backend/domain/commands/invoices.js';
import { quoteCommands } from '@rovedesk/backend/domain/commands/quotes.js';
import { getTermEnd } from '@rovedesk/backend/domain/contracts.js';
import { DAY_MS, getZonedDate } from '@rovedesk/backend/domain/dates.js';
import { decideQuote, markQuoteViewed } from '@rovedesk/backend/services/sales/quoteDecisions.js';
import { recordSignerDecision } from '@rovedesk/backend/services/sales/signatures.js';
import { readFileSync } from 'node:fs';

// A line is [desc, qty, unitPrice]. `age` is the number of days since the record was written.
const SALES = JSON.parse(readFileSync(new URL('sales.json', import.meta.url), 'utf8'));
const TAX_PERCENT = 8;

const atAge = (age) => ({ now: Date.now() - Math.round(age * DAY_MS) });
const getDateAtAge = (age) => getZonedDate(atAge(age).now, 'UTC');

function buildPricedInput({ id, clientId, title, lines }) {
  const pricedLines = lines.map(([desc, qty, unitPrice]) => ({ desc, qty, unitPrice, taxPct: TAX_PERCENT }));
  return { id, clientId, contactId: `${clientId}-1`, title, lines: pricedLines };
}

/** Runs `operation(context, record)` as a client page would. */
function actAsClient(demo, path, age, operation) {
  return demo.transact(async (context) => operation(context, await context.store.get(path)), atAge(age));
}

async function seedContract(demo, { age, ...contract }) {
  const start = getDateAtAge(age);
  const end = getTermEnd(start, 12);
  await demo.run('sales', contractCommands.create, { ...contract, start, end, renewalDate: end }, atAge(age));
}

async function seedQuote(demo, { age, status, note, ...quote }) {
  const input = { ...buildPricedInput(quote), validUntil: getDateAtAge(age - 30), terms: SALES.quoteTerms };
  await demo.run('sales', quoteCommands.create, input, atAge(age + 0.01));
  if (status === 'draft') return;
  await demo.run('sales', quoteCommands.send, input, atAge(age));
  if (status === 'sent') return;
  await actAsClient(demo, `quotes/${quote.id}`, age * 0.9, markQuoteViewed);
  if (status === 'viewed') return;
  await actAsClient(demo, `quotes/${quote.id}`, age * 0.7, (context, record) =>
    decideQuote(context, record, { status, name: record.contactName, note }),
  );
}

async function seedInvoice(demo, { age, paidAge, ...invoice }) {
  const input = {
    ...buildPricedInput(invoice),
    dueDate: getDateAtAge(age - 30),
    terms: SALES.paymentDetails,
  };
  await demo.run('sales', invoiceCommands.create, input, atAge(age + 0.01));
  await demo.run('sales', invoiceCommands.send, input, atAge(age));
  if (paidAge)
    await demo.run(
      'admin',
      invoiceCommands.setPaid,
      { id: invoice.id, paidOn: getDateAtAge(paidAge) },
      atAge(paidAge),
    );
}

async function seedAgreement(demo, { age, signedCount, paragraphs, ...agreement }) {
  const signers = [demo.members.owner, await demo.get(`contacts/${agreement.clientId}-1`)];
  const input = { ...agreement, text: paragraphs.join('\n\n'), signers };
  await demo.run('sales', agreementCommands.create, input, atAge(age + 0.01));
  await demo.run('sales', agreementCommands.send, input, atAge(age));
  for (const [index, { name }] of signers.slice(0, signedCount).entries()) {
    await actAsClient(demo, `agreements/${agreement.id}`, age - 0.1 - index, (context, record) =>
      recordSignerDecision(context, record, record.signers[index].id, { status: 'signed', name }),
    );
  }
}

export async function seedSales(demo) {
  for (const contract of SALES.contracts) await seedContract(demo, contract);
  for (const invoice of SALES.invoices) await seedInvoice(demo, invoice);
  for (const quote of SALES.quotes) await seedQuote(demo, quote);
  for (const agreement of SALES.agreements) await seedAgreement(demo, agreement);
}
