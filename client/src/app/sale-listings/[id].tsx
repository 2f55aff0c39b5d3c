export { SaleListingScreen as default } from '../../screens/sales/sale-listing-screen';
