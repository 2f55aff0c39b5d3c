export { PriceClaimScreen as default } from '../../../screens/carry-out/request/price-claim-screen';
