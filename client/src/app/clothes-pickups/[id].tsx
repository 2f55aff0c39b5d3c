export { ClothesPickupScreen as default } from '../../screens/clothes/clothes-pickup-screen';
