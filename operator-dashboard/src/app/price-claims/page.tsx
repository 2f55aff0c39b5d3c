export { PriceClaimsScreen as default } from '../../screens/carry-out/claims-screen';
