export { AgreementEditorScreen as default } from '../../../src/screens/sales/agreements/AgreementEditorScreen';
