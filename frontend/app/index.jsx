export { StartRedirect as default } from '../src/screens/shell/StartRedirect';
