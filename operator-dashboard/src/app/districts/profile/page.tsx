export { DistrictScreen as default } from '../../../screens/districts/district-screen';
