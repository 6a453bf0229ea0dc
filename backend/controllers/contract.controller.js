import {
  buildContract,
  getContractChanges,
  getRenewalChanges,
  getRenewalPatch,
} from '../domain/contracts.js';
import { CommandError } from '../domain/errors.js';
import { getParties } from '../services/sales/documents.js';
import { getContract } from '../services/sales/getContract.js';

function changeContract(store, contract, changes) {
  store.update(`contracts/${contract.id}`, changes);
  store.applyPatches([getRenewalPatch({ ...contract, ...changes })]);
}

export async function createContract(context, input) {
  const { store } = context;
  const contract = buildContract(input, { ...context, ...(await getParties(store, input)) });
  store.create(`contracts/${input.id}`, contract);
  store.applyPatches([getRenewalPatch({ ...contract, id: input.id })]);
}

export async function updateContract({ store }, input) {
  const contract = await getContract(store, input.id);
  changeContract(store, contract, getContractChanges(contract, input));
}

export async function renewContract({ store }, input) {
  const contract = await getContract(store, input.id);
  // Also stops the second of two members who renew the same term.
  if (input.start <= contract.start) {
    throw new CommandError('invalid', 'The new term must start after the current one started.', 'start');
  }
  changeContract(store, contract, getRenewalChanges(contract, input));
}

export async function setContractStatus({ store }, { id, status }) {
  changeContract(store, await getContract(store, id), { status });
}
