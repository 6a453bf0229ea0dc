import { countSignatures } from '@rovedesk/backend/domain/agreements.js';
import { calculateLineAmount } from '@rovedesk/backend/domain/lines.js';
import { t } from 'i18next';
import { formatDate, formatMoney, formatNumber } from '../../utils/format';

export function formatTerm({ start, end }) {
  return t('sales.contract.term', { start: formatDate(start), end: formatDate(end) });
}

function describeQuote({ total, currency, status, validUntil, decision }) {
  const caption = decision
    ? t(`sales.quote.decidedOn.${status}`, { date: formatDate(decision.at) })
    : t('sales.quote.validUntil', { date: formatDate(validUntil) });
  return { figure: formatMoney(total, currency), caption };
}

function describeInvoice({ total, currency, dueDate, paidOn }) {
  const caption = t(paidOn ? 'sales.invoice.paidOn' : 'sales.invoice.dueOn', {
    date: formatDate(paidOn ?? dueDate),
  });
  return { figure: formatMoney(total, currency), caption };
}

function describeAgreement(agreement) {
  const counts = { signedCount: countSignatures(agreement), signerCount: agreement.signers.length };
  return {
    figure: t('sales.agreement.progress', counts),
    caption: t('sales.agreement.updatedOn', { date: formatDate(agreement.updatedAt) }),
  };
}

function describeContract(contract, { currency }) {
  return { figure: formatMoney(contract.value, currency), caption: formatTerm(contract) };
}

const DESCRIBERS_BY_TYPE = {
  quote: describeQuote,
  invoice: describeInvoice,
  agreement: describeAgreement,
  contract: describeContract,
};

/** Returns the `figure` and `caption` that a record shows in its row and on its screen. */
export function describeRecord(type, record, workspace) {
  return DESCRIBERS_BY_TYPE[type](record, workspace);
}

/** Returns the `hint` and `value` of a line's ListRow. */
export function describeLine(line, currency) {
  const [qty, taxPct] = [line.qty, line.taxPct].map((number) => formatNumber(number));
  return {
    hint: t('sales.lines.summary', { qty, unitPrice: formatMoney(line.unitPrice, currency), taxPct }),
    value: formatMoney(calculateLineAmount(line), currency),
  };
}
