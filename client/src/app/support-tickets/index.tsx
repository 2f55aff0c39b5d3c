export { TicketListScreen as default } from '../../screens/support/ticket-list-screen';
