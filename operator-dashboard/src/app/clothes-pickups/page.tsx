export { ClothesPickupsScreen as default } from '../../screens/trades/clothes-pickups-screen';
