export { DisputesScreen as default } from '../../screens/carry-out/claims-screen';
