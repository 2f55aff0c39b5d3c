export { ClothesAssignmentScreen as default } from '../../../../screens/clothes/clothes-assignment-screen';
