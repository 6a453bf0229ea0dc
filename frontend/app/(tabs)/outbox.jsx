export { OutboxScreen as default } from '../../src/screens/outbox/OutboxScreen';
