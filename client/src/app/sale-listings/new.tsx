export { NewSaleListingScreen as default } from '../../screens/sales/new-sale-listing-screen';
