export { SaleListingsScreen as default } from '../../screens/trades/sale-listings-screen';
