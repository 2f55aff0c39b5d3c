export { EarningsScreen as default } from '../../screens/partners/earnings-screen';
