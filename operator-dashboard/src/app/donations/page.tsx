export { DonationsScreen as default } from '../../screens/donations/donations-screen';
