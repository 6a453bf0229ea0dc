import { getMonthsRange } from '@rovedesk/backend/domain/periods.js';
import { queryWarrantiesEnding } from '@rovedesk/backend/domain/queries/assets.js';
import { queryContractsRenewing, queryRenewals } from '@rovedesk/backend/domain/queries/contracts.js';
import { usePermission } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { combineResults } from '../../utils/combineResults';

function toContractItem({ id, title, clientName, renewalDate, valueCents }) {
  return {
    id: `contract-${id}`,
    type: 'contract',
    title,
    clientName,
    date: renewalDate,
    valueCents,
    path: `/contracts/${id}`,
  };
}

// Roles outside sales read a copy of the contract that has no value, and cannot open the contract itself.
function toRenewalItem({ id, title, clientId, clientName, date }) {
  return {
    id: `contract-${id}`,
    type: 'contract',
    title,
    clientName,
    date,
    valueCents: null,
    path: `/client/${clientId}`,
  };
}

function toWarrantyItem({ id, name, clientName, warrantyEnd }) {
  return {
    id: `warranty-${id}`,
    type: 'warranty',
    title: name,
    clientName,
    date: warrantyEnd,
    valueCents: null,
    path: `/asset/${id}`,
  };
}

/** Returns a query result whose `records` are the contract renewals and warranty ends of `month`, by date. */
export function useRenewalItems(month) {
  const canReadContracts = usePermission('sales.work');
  const { from, to } = getMonthsRange(month);
  const range = { fromDate: from, toDate: to };
  const contracts = useQuery(canReadContracts ? queryContractsRenewing(range) : queryRenewals(range));
  const warranties = useQuery(queryWarrantiesEnding(range));
  const items = [
    ...contracts.records.map(canReadContracts ? toContractItem : toRenewalItem),
    ...warranties.records.map(toWarrantyItem),
  ];

  items.sort((left, right) => left.date.localeCompare(right.date));
  return combineResults(contracts, warranties, items);
}
