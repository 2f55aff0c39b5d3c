export { RefundsScreen as default } from '../../screens/payments/refunds-screen';
