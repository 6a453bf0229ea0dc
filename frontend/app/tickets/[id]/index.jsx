export { TicketScreen as default } from '../../../src/screens/ticket/TicketScreen';
