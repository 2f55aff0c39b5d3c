export { DistrictTotalsScreen as default } from '../../screens/orders/district-totals-screen';
