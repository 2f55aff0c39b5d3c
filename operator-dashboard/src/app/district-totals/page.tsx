export { DistrictTotalsScreen as default } from '../../screens/statements/district-totals-screen';
