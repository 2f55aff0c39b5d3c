export { NewTicketScreen as default } from '../../screens/support/new-ticket-screen';
