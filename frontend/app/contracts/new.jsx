export { ContractEditorScreen as default } from '../../src/screens/sales/contracts/ContractEditorScreen';
