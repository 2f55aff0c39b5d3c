export { DistrictsScreen as default } from '../../screens/districts/districts-screen';
