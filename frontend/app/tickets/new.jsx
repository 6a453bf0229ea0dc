export { NewTicketScreen as default } from '../../src/screens/newTicket/NewTicketScreen';
