export { ConfirmationScreen as default } from '../../../screens/orders/confirmation-screen';
