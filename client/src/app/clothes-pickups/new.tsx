export { NewClothesPickupScreen as default } from '../../screens/clothes/new-clothes-pickup-screen';
