export { NewDonationScreen as default } from '../../screens/donations/new-donation-screen';
