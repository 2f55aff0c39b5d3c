export { DonationScreen as default } from '../../screens/donations/donation-screen';
