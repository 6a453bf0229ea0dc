import {
  createContract,
  renewContract,
  setContractStatus,
  updateContract,
} from '../controllers/contract.controller.js';
import { contractCommands } from '../domain/commands/contracts.js';
import { defineRoute } from './defineRoute.js';

export const contractRoutes = [
  defineRoute(contractCommands.create, 'sales.work', createContract),
  defineRoute(contractCommands.update, 'sales.work', updateContract),
  defineRoute(contractCommands.renew, 'sales.work', renewContract),
  defineRoute(contractCommands.setStatus, 'sales.work', setContractStatus),
];
