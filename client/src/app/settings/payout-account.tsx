export { PayoutAccountScreen as default } from '../../screens/account/payout-account-screen';
