export { TicketScreen as default } from '../../screens/support/ticket-screen';
