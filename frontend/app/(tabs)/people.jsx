export { PeopleScreen as default } from '../../src/screens/people/PeopleScreen';
