export { TicketsScreen as default } from '../../screens/support/tickets-screen';
