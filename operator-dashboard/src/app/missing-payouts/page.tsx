export { MissingPayoutsScreen as default } from '../../screens/payouts/missing-payouts-screen';
