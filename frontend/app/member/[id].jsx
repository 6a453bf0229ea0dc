export { MemberScreen as default } from '../../src/screens/members/MemberScreen';
