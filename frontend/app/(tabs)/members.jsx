export { MembersScreen as default } from '../../src/screens/members/MembersScreen';
