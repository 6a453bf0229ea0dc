export { ScheduleScreen as default } from '../../src/screens/workspace/ScheduleScreen';
